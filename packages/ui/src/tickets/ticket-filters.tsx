import { KINDS, kindsInUse } from '@debris/core/tickets/work';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useState, type ReactNode } from 'react';
import { useSetup } from '../app/use-data';
import { Button } from '../kit/button';
import type { Option } from '../kit/choice';
import { Row } from '../kit/layout';
import { Select } from '../kit/select';
import { NO_FILTER, type TicketFilter } from './ticket-groups';

interface Props {
  dayPicker: ReactNode;
  filter: TicketFilter;
  onChange(filter: TicketFilter): void;
}

function orAll<Value>(label: string, options: Option<Value>[]): Option<Value | null>[] {
  return [{ value: null, label }, ...options.sort((a, b) => a.label.localeCompare(b.label))];
}

function Choices({ filter, onChange }: Omit<Props, 'dayPicker'>) {
  const setup = useSetup();
  const sites = [...setup.sites.values()];
  const types = [...setup.debrisTypes.values()].map(({ id, label }) => ({ value: id, label }));
  const places = sites.map(({ id, name }) => ({ value: id, label: name }));
  const kinds = kindsInUse(setup.project.work, sites).map((value) => ({ ...KINDS[value], value }));
  return (
    <Row>
      <Select
        compact
        label="Site"
        options={orAll('All sites', places)}
        value={filter.siteId}
        onChange={(siteId) => onChange({ ...filter, siteId })}
      />
      <Select
        compact
        label="Debris type"
        options={orAll('All debris', types)}
        value={filter.debrisTypeId}
        onChange={(debrisTypeId) => onChange({ ...filter, debrisTypeId })}
      />
      {kinds.length > 1 && (
        <Select
          compact
          label="Kind"
          options={orAll('All kinds', kinds)}
          value={filter.kind}
          onChange={(kind) => onChange({ ...filter, kind })}
        />
      )}
      {Object.values(filter).some(Boolean) && (
        <Button grow kind="quiet" label="Clear filters" onPress={() => onChange(NO_FILTER)} />
      )}
    </Row>
  );
}

/** Folded away until wanted, which leaves a small phone room for the list. */
export function TicketFilters({ dayPicker, ...choices }: Props) {
  const [open, setOpen] = useState(false);
  const count = Object.values(choices.filter).filter(Boolean).length;
  return (
    <>
      <Row>
        {dayPicker}
        <Button
          label={open ? 'Hide filters' : count > 0 ? `Filters · ${count}` : 'Filters'}
          icon={ListFilter}
          onPress={() => setOpen(!open)}
        />
      </Row>
      {open && <Choices {...choices} />}
    </>
  );
}
