import { graphql } from '@debris/client/api/graphql';
import type { ResultOf } from 'gql.tada';

const ShareFields = graphql(`
  fragment ShareFields on Share {
    kind
    key
    tickets
    quantity
    ticketsToday
    quantityToday
  }
`);

export const ReadOverview = graphql(
  `
    query Overview($projectId: UUID!) {
      overview(projectId: $projectId) {
        today
        debrisTypes {
          ...ShareFields
        }
        sites {
          ...ShareFields
        }
        contractors {
          ...ShareFields
        }
        days {
          day
          kind
          debrisTypeId
          quantity
        }
        balances {
          siteId
          inCy
          inTons
          outCy
          outTons
          groundCy
          burnedCy
        }
        quietPhones {
          deviceId
          memberId
          syncedAt
          unsent
        }
      }
    }
  `,
  [ShareFields],
);
export type Overview = ResultOf<typeof ReadOverview>['overview'];
export type Share = ResultOf<typeof ShareFields>;

/** The shares of one kind, added up. */
export function totalOf(kind: Share['kind'], shares: readonly Share[]): Share {
  const total = { kind, key: kind, tickets: 0, quantity: 0, ticketsToday: 0, quantityToday: 0 };
  for (const share of shares.filter((each) => each.kind === kind)) {
    for (const figure of ['tickets', 'quantity', 'ticketsToday', 'quantityToday'] as const) {
      total[figure] += share[figure];
    }
  }
  return total;
}
