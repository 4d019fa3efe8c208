import { graphql } from '@debris/client/api/graphql';
import { plainName } from '@debris/core/trucks/summary';
import { useQuery } from 'urql';
import { useProject, useTrucks } from '../app/use-data';
import type { Option } from '../kit/choice';
import { byLabel } from '../office/options';

const ReadContractors = graphql(`
  query BilledContractors($projectId: UUID!) {
    contractors(projectId: $projectId)
  }
`);

/** Lists contractors with trucks or tickets, deduplicated by normalized name. `selected` keeps its spelling. */
export function useContractors(selected?: string | null): Option<string>[] {
  const [{ data }] = useQuery({
    query: ReadContractors,
    variables: { projectId: useProject().id },
  });
  const truckContractors = useTrucks().map(({ current }) => current.contractor);
  const names = [
    ...(data?.contractors ?? []),
    ...truckContractors,
    ...(selected ? [selected] : []),
  ];
  const namesByKey = new Map(names.map((name) => [plainName(name), name]));
  return byLabel([...namesByKey.values()].map((name) => ({ value: name, label: name })));
}
