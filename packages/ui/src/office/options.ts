import { ROLE_LABELS } from '@debris/core/permissions';
import type { Setup, Site } from '@debris/core/setup/rows';
import { KINDS, type Kind } from '@debris/core/tickets/work';
import type { Truck } from '@debris/core/trucks/truck';
import type { Option } from '../kit/choice';

// These lists keep deactivated rows, because old tickets name them.

export const byLabel = <Value>(options: Option<Value>[]) =>
  options.sort((a, b) => a.label.localeCompare(b.label));

export const siteOptions = ({ sites }: Setup, fits: (site: Site) => boolean = () => true) =>
  byLabel([...sites.values()].filter(fits).map(({ id, name }) => ({ value: id, label: name })));

export const debrisOptions = ({ debrisTypes }: Setup) =>
  byLabel([...debrisTypes.values()].map(({ id, label }) => ({ value: id, label })));

export const monitorOptions = ({ members }: Setup) =>
  byLabel(
    [...members.values()].map(({ id, displayName, role }) => ({
      value: id,
      label: displayName,
      hint: ROLE_LABELS[role],
    })),
  );

export const truckOptions = (trucks: readonly Truck[]): Option<string>[] =>
  trucks.map(({ id, current }) => ({
    value: id,
    label: `Truck ${current.truckNumber}`,
    hint: `${current.plate} · ${current.contractor}`,
  }));

export const kindOptions = <Value extends Kind>(kinds: readonly Value[]): Option<Value>[] =>
  kinds.map((value) => ({ value, label: KINDS[value].label }));
