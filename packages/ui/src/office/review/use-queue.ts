import { graphql } from '@debris/client/api/graphql';
import { holds, isKnown } from '@debris/core/findings/finding';
import { withCertifications, type Waiting } from '@debris/core/office/causes';
import { useProject, useTrucks } from '../../app/use-data';
import { counted } from '../../kit/counted';
import { useLiveQuery } from '../use-live-query';

const ReadQueue = graphql(`
  query ReviewQueue($projectId: UUID!) {
    reviewQueue(projectId: $projectId) {
      setAside
      causes {
        cause
        tickets
        more
      }
    }
  }
`);

/** What waits for review, holds first. */
export function useQueue() {
  const query = useLiveQuery({ query: ReadQueue, variables: { projectId: useProject().id } });
  const { causes = [], setAside = 0 } = query[0].data?.reviewQueue ?? {};
  const known = causes.flatMap(({ cause, ...size }) => (isKnown(cause) ? { cause, ...size } : []));
  const waiting = withCertifications(known, useTrucks());
  waiting.sort((a, b) => Number(holds(b.cause)) - Number(holds(a.cause)));
  return { query, waiting, setAside };
}

export function waitingText({ tickets, more, certifications }: Partial<Waiting>): string {
  return [
    tickets && `${more ? 'Over ' : ''}${counted(tickets, 'ticket')}`,
    certifications && counted(certifications, 'certification'),
  ]
    .filter(Boolean)
    .join(' and ');
}
