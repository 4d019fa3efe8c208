import type { Fact } from '@debris/core/facts/fact';
import { id, instant } from '@debris/core/input/fields';
import { ROLES } from '@debris/core/permissions';
import type { Ticket } from '@debris/core/tickets/ticket';
import { ALL_KINDS } from '@debris/core/tickets/work';
import SchemaBuilder from '@pothos/core';
import { z } from 'zod';
import type { Caller } from '../accounts/caller';
import { checked } from '../errors';
import type { Services } from '../services';
import type { RowLoader } from '../tickets/row-loader';
import type { ResponseSerializer } from './response-serializer';

export interface Context {
  services: Services;
  /** Null without a valid sign-in. */
  caller: Caller | null;
  /** The client's IP address. */
  address: string;
  loadTruck: RowLoader<'trucks'>;
  loadTicket: RowLoader<'tickets'>;
  waitForAcceptBacklog(): Promise<void>;
  embedJson: ResponseSerializer['embedJson'];
}

interface Scalar<Output, Input = Output> {
  Input: Input;
  Output: Output;
}

export const builder = new SchemaBuilder<{
  Context: Context;
  DefaultFieldNullability: false;
  DefaultInputFieldRequiredness: true;
  Scalars: {
    UUID: Scalar<string>;
    Instant: Scalar<number>;
    JSON: Scalar<unknown>;
    /** Resolves to a placeholder from `Context.embedJson`. */
    Changes: Scalar<string, never>;
    FactData: Scalar<Fact, never>;
    TicketData: Scalar<Ticket, never>;
  };
}>({ defaultFieldNullability: false, defaultInputFieldRequiredness: true });

builder.queryType();
builder.mutationType();
builder.subscriptionType();

const compiledId = z.compile(id);
const compiledInstant = z.compile(instant);
const serialize = (value: unknown) => value;

builder.scalarType('UUID', {
  description: 'A UUID in lower case.',
  serialize,
  parseValue: (value) => checked(compiledId, value),
});
builder.scalarType('Instant', {
  description: 'Milliseconds since 1970, UTC.',
  serialize,
  parseValue: (value) => checked(compiledInstant, value),
});
builder.scalarType('JSON', { description: 'Any JSON value.', serialize, parseValue: serialize });
builder.scalarType('Changes', {
  description: 'Changed set-up rows by entity, and the facts of each changed truck and ticket.',
  serialize,
});
builder.scalarType('FactData', { description: 'A fact with its receipt, as JSON.', serialize });
builder.scalarType('TicketData', { description: 'A whole ticket, as JSON.', serialize });

export const RoleType = builder.enumType('Role', { values: ROLES });
export const KindType = builder.enumType('Kind', { values: ALL_KINDS });
