import { FINDING_CODES, FINDINGS } from '@debris/core/findings/table';
import {
  daySchema,
  STANDING_LABELS,
  STATUS_LABELS,
  type TicketFilter,
} from '@debris/core/office/ticket-filter';
import { ALL_KINDS, kindsInUse, type Kind } from '@debris/core/tickets/work';
import { useSetup, useTickets, useTrucks } from '../../app/use-data';
import { useToday } from '../../app/use-now';
import { optionsOf, type Option } from '../../kit/choice';
import { DayPicker } from '../../kit/day-picker';
import { Select } from '../../kit/select';
import { buildContractorOptions, usePayableContractors } from '../contractor-options';
import {
  byLabel,
  debrisOptions,
  kindOptions,
  monitorOptions,
  siteOptions,
  truckOptions,
} from '../options';

/** A filter as the address bar holds it, which may not be a valid one. */
export type FilterParams = Partial<Record<keyof TicketFilter, string>>;

const FLAGS = [
  ...optionsOf(STANDING_LABELS),
  ...byLabel(FINDING_CODES.map((value) => ({ value, label: FINDINGS[value].title }))),
];

/** Returns one option for each contractor, however it is spelled. `selected` keeps its spelling. */
function useContractors(selected: string | undefined): Option<string>[] {
  const cachedRecords = [...useTrucks().map(({ current }) => current), ...useTickets()];
  const cachedNames = new Set(cachedRecords.flatMap(({ contractor }) => contractor ?? []));
  return buildContractorOptions([...cachedNames, ...usePayableContractors()], selected);
}

/** Returns the project's kinds, plus any disabled kind that a cached ticket or the filter has. */
function useKinds(selectedKind: string | undefined): Kind[] {
  const { project, sites } = useSetup();
  const ticketKinds = useTickets().map(({ kind }) => kind);
  const usedKinds = new Set([...kindsInUse(project.work, [...sites.values()]), ...ticketKinds]);
  return ALL_KINDS.filter((kind) => usedKinds.has(kind) || kind === selectedKind);
}

interface Props {
  params: FilterParams;
  onChange(changes: FilterParams): void;
}

/** Renders a control for each filter key except `number`. The parent must be a Row. */
export function FilterChoices({ params, onChange }: Props) {
  const setup = useSetup();
  const today = useToday();
  const trucks = useTrucks();
  const contractors = useContractors(params.contractor);
  const kinds = useKinds(params.kind);

  const renderDayPicker = (name: 'from' | 'to', label: string) => (
    <DayPicker
      compact
      label={label}
      placeholder={label}
      today={today}
      value={daySchema.safeParse(params[name]).data ?? null}
      onChange={(value) => onChange({ [name]: value })}
      onClear={() => onChange({ [name]: undefined })}
    />
  );
  const renderSelect = (
    name: keyof FilterParams,
    label: string,
    emptyLabel: string,
    options: Option<string>[],
  ) => (
    <Select
      compact
      label={label}
      placeholder={label}
      options={[{ value: null, label: emptyLabel }, ...options]}
      value={params[name] ?? null}
      onChange={(value) => onChange({ [name]: value ?? undefined })}
    />
  );
  return (
    <>
      {renderDayPicker('from', 'First day')}
      {renderDayPicker('to', 'Last day')}
      {renderSelect('status', 'Status', 'Any status', optionsOf(STATUS_LABELS))}
      {renderSelect('flag', 'Flag', 'Flagged or not', FLAGS)}
      {renderSelect('truckId', 'Truck', 'All trucks', truckOptions(trucks))}
      {renderSelect('contractor', 'Contractor', 'All contractors', contractors)}
      {renderSelect('monitorId', 'Monitor', 'All monitors', monitorOptions(setup))}
      {renderSelect('siteId', 'Site', 'All sites', siteOptions(setup))}
      {renderSelect('debrisTypeId', 'Debris type', 'All debris', debrisOptions(setup))}
      {kinds.length > 1 && renderSelect('kind', 'Kind', 'All kinds', kindOptions(kinds))}
    </>
  );
}
