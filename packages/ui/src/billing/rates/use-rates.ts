import { graphql } from '@debris/client/api/graphql';
import { useProject } from '../../app/use-data';
import { useFocusedQuery } from '../use-focused-query';

const ReadRates = graphql(`
  query Rates($projectId: UUID!) {
    rates(projectId: $projectId) {
      id
      version
      kind
      debrisTypeId
      contractor
      perStump
      bands {
        upTo
        cents
      }
    }
  }
`);

/** Fetches rates without persisting them, because the next user of the device may be a monitor. */
export const useRates = () =>
  useFocusedQuery({ query: ReadRates, variables: { projectId: useProject().id } });
