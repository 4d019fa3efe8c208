import { bindColumns } from '../database/bulk-insert';
import { CHANNEL, encodeNotification } from '../database/notifications';
import { defineStatement, type Bind } from '../database/statement';
import type { Tables } from '../database/tables';
import { getNotifiedTicketIds, type ProjectWrite } from './project-write';
import { createTicketRow, FACT_COLUMN_TYPES, TICKET_COLUMN_TYPES, type TicketRow } from './rows';
import { buildTotalsAdjustment, getTotalDeltas, type Revision, type TotalDelta } from './totals';

/** The rows that one batch of facts writes. */
export interface Changes {
  write: ProjectWrite;
  factRows: Tables['facts'][];
  ticketRows: TicketRow[];
  totalDeltas: TotalDelta[];
}

/** Numbers the revised tickets from the counter of `write`. Stores nothing. */
export function createChanges(
  write: ProjectWrite,
  factRows: Tables['facts'][],
  revisions: Revision[],
  timeZone: string,
): Changes {
  const ticketRows = revisions.map(({ after }) => createTicketRow(after, write.nextSeq()));
  for (const { id } of ticketRows) write.changedTicketIds.push(id);
  // Optimistic commits detect concurrent writes by the counter, so every new fact must advance it.
  if (factRows.length > 0 && ticketRows.length === 0) write.nextSeq();
  return { write, factRows, ticketRows, totalDeltas: getTotalDeltas(revisions, timeZone) };
}

/** Returns CTEs that write the changes only if a preceding CTE, `project`, has a row. */
function buildInserts(bind: Bind<Changes>): string {
  const facts = bindColumns(bind, FACT_COLUMN_TYPES, ({ factRows }) => factRows);
  const tickets = bindColumns(bind, TICKET_COLUMN_TYPES, ({ ticketRows }) => ticketRows);
  return `
    inserted_facts as (
      insert into facts (project_id, ${facts.names}) select project_id, ${facts.values} from project
    ), upserted_tickets as (
      insert into tickets (project_id, ${tickets.names})
      select project_id, ${tickets.values} from project
      on conflict (project_id, id) do update set ${tickets.assignments}
    ), adjusted_totals as (${buildTotalsAdjustment(bind, ({ totalDeltas }) => totalDeltas)})`;
}

const createSaveQuery = defineStatement<Changes>(
  'save changes',
  (bind) => `
    with project as (select ${bind(({ write }) => write.projectId)}::uuid as project_id),
    ${buildInserts(bind)}
    select from project`,
);

/** Stores `changes` within their transaction, which must hold the project's lock. */
export async function saveChanges(changes: Changes): Promise<void> {
  await changes.write.trx.executeQuery(createSaveQuery(changes));
}

/**
 * One statement that locks the counter, stores the changes, notifies and commits. If the counter
 * no longer has the epoch and `initialSeq` of the write, it stores nothing and returns no row.
 */
export const createConditionalCommitQuery = defineStatement<Changes>('commit changes', (bind) => {
  const initialSeq = bind(({ write }) => write.initialSeq);
  const payload = bind(({ write }) =>
    encodeNotification(`project:${write.projectId}`, getNotifiedTicketIds(write)),
  );
  return `
    with project as (
      update project_counters set seq = ${bind(({ write }) => write.counter.seq)}
      where project_id = ${bind(({ write }) => write.projectId)}
        and epoch = ${bind(({ write }) => write.counter.epoch)} and seq = ${initialSeq}
      returning project_id, seq
    ), ${buildInserts(bind)}
    select case when seq > ${initialSeq} then pg_notify('${CHANNEL}', ${payload}) end from project`;
});
