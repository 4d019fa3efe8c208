import { graphql } from '@debris/client/api/graphql';
import { FINDING_CODES, FINDINGS } from '@debris/core/findings/table';
import {
  daySchema,
  STANDING_LABELS,
  STATUS_LABELS,
  type TicketFilter,
} from '@debris/core/office/ticket-filter';
import { ALL_KINDS } from '@debris/core/tickets/work';
import { useQuery } from 'urql';
import { useSetup, useTickets, useTrucks } from '../../app/use-data';
import { useToday } from '../../app/use-now';
import { optionsOf, type Option } from '../../kit/choice';
import { DayPicker } from '../../kit/day-picker';
import { Select } from '../../kit/select';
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

const ListContractors = graphql(`
  query Contractors($projectId: UUID!) {
    contractors(projectId: $projectId)
  }
`);

const FLAGS = [
  ...optionsOf(STANDING_LABELS),
  ...byLabel(FINDING_CODES.map((value) => ({ value, label: FINDINGS[value].title }))),
];

function useContractors(projectId: string): Option<string>[] {
  const [{ data }] = useQuery({ query: ListContractors, variables: { projectId } });
  const here = [...useTrucks().map(({ current }) => current), ...useTickets()];
  const names = new Set([
    ...here.flatMap((each) => each.contractor ?? []),
    ...(data?.contractors ?? []),
  ]);
  return byLabel([...names].map((name) => ({ value: name, label: name })));
}

interface Props {
  params: FilterParams;
  onChange(changes: FilterParams): void;
}

/** Every part of the filter but the number. They go in a Row. */
export function FilterChoices({ params, onChange }: Props) {
  const setup = useSetup();
  const today = useToday();
  const trucks = useTrucks();
  const contractors = useContractors(setup.project.id);

  const day = (name: 'from' | 'to', label: string) => (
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
  const choice = (
    name: keyof FilterParams,
    label: string,
    all: string,
    options: Option<string>[],
  ) => (
    <Select
      compact
      label={label}
      placeholder={label}
      options={[{ value: null, label: all }, ...options]}
      value={params[name] ?? null}
      onChange={(value) => onChange({ [name]: value ?? undefined })}
    />
  );
  return (
    <>
      {day('from', 'First day')}
      {day('to', 'Last day')}
      {choice('status', 'Status', 'Any status', optionsOf(STATUS_LABELS))}
      {choice('flag', 'Flag', 'Flagged or not', FLAGS)}
      {choice('truckId', 'Truck', 'All trucks', truckOptions(trucks))}
      {choice('contractor', 'Contractor', 'All contractors', contractors)}
      {choice('monitorId', 'Monitor', 'All monitors', monitorOptions(setup))}
      {choice('siteId', 'Site', 'All sites', siteOptions(setup))}
      {choice('debrisTypeId', 'Debris type', 'All debris', debrisOptions(setup))}
      {choice('kind', 'Kind', 'All kinds', kindOptions(ALL_KINDS))}
    </>
  );
}
