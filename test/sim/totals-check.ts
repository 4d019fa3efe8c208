import { readTotals } from '@debris/server/ledger/totals';
import { isDeepStrictEqual } from 'node:util';
import type { Day } from './day';

type TotalsByKind = Record<string, { tickets: number; quantity: number }>;

/** Compares the server's `totals` table with the sum of the jobs that are neither void nor held. */
export async function checkTotals({ world, crew, jobs }: Day): Promise<string[]> {
  const heldTickets = (await crew.tickets()).filter(({ held }) => held);
  const expected: TotalsByKind = {};
  for (const { address, kind, quantity, voided } of jobs) {
    if (voided || heldTickets.some((ticket) => ticket.address === address)) continue;
    const total = (expected[kind] ??= { tickets: 0, quantity: 0 });
    total.tickets += 1;
    total.quantity += quantity;
  }

  const actual: TotalsByKind = {};
  for (const { kind, tickets, quantity } of await readTotals(world.server.db, crew.projectId, [])) {
    actual[kind] = { tickets, quantity };
  }

  if (isDeepStrictEqual(actual, expected)) return [];
  return [`the totals are ${JSON.stringify(actual)}, expected ${JSON.stringify(expected)}`];
}
