import { graphql } from '@debris/client/api/graphql';
import { getNameKey } from '@debris/core/trucks/summary';
import { useQuery } from 'urql';
import { useProject } from '../app/use-data';
import type { Option } from '../kit/choice';
import { byLabel } from './options';

const ListContractors = graphql(`
  query Contractors($projectId: UUID!) {
    contractors(projectId: $projectId)
  }
`);

/** Returns the contractors that have payable tickets; none until the server responds. */
export function usePayableContractors(): string[] {
  const [{ data }] = useQuery({
    query: ListContractors,
    variables: { projectId: useProject().id },
  });
  return data?.contractors ?? [];
}

/** Returns one option per contractor, spelled as `selected` or else as its last entry in `names`. */
export function buildContractorOptions(
  names: string[],
  selected?: string | null,
): Option<string>[] {
  const allNames = selected ? [...names, selected] : names;
  const namesByKey = new Map(allNames.map((name) => [getNameKey(name), name]));
  return byLabel([...namesByKey.values()].map((name) => ({ value: name, label: name })));
}
