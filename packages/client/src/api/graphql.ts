import type { Fact } from '@debris/core/facts/fact';
import type { Changes } from '@debris/core/sync/wire';
import type { Ticket } from '@debris/core/tickets/ticket';
import { initGraphQLTada } from 'gql.tada';
import type { introspection } from './graphql-env';

/** Parses a document, and types it from the server's schema. */
export const graphql = initGraphQLTada<{
  introspection: introspection;
  disableMasking: true;
  scalars: {
    UUID: string;
    Instant: number;
    JSON: unknown;
    Changes: Changes;
    FactData: Fact;
    TicketData: Ticket;
  };
}>();
