import { isPayable, type Ticket } from '@debris/core/tickets/ticket';
import { recordIdOfTicket } from '@debris/core/tickets/ticket-id';
import { tripTime } from '@debris/core/tickets/trips';
import type { Truck } from '@debris/core/trucks/truck';
import { sql } from 'kysely';
import type { Tables } from '../database/tables';
import type { ProjectWrite } from './project-write';

function truckRow(truck: Truck, seq: number) {
  const { truckNumber, plate, contractor, capacityCy, expiresAt } = truck.current;
  const { projectId, id, version } = truck;
  const certified = { truckNumber, plate, contractor, capacityCy, expiresAt: new Date(expiresAt) };
  return { projectId, id, seq, ...certified, version, data: truck };
}
export type TruckRow = ReturnType<typeof truckRow>;

function ticketRow(ticket: Ticket, seq: number) {
  return {
    projectId: ticket.projectId,
    id: ticket.id,
    seq,
    recordId: recordIdOfTicket(ticket.id),
    ticketNo: ticket.ticketNo,
    kind: ticket.kind,
    status: ticket.status,
    at: new Date(ticket.at),
    tripAt: new Date(tripTime(ticket)),
    truckId: ticket.truckId,
    contractor: ticket.contractor,
    debrisTypeId: ticket.debrisTypeId,
    loadSiteId: ticket.loadSiteId,
    loadBy: ticket.loadBy,
    disposalSiteId: ticket.disposalSiteId,
    closeBy: ticket.closeBy,
    backEmptyAfter: ticket.backEmptyAfter,
    percentFull: ticket.measure?.by === 'volume' ? ticket.measure.percentFull : null,
    quantity: ticket.quantity,
    payable: isPayable(ticket),
    held: ticket.held,
    findings: ticket.findings,
    version: ticket.version,
    data: ticket,
  };
}
export type TicketRow = ReturnType<typeof ticketRow>;

const snakeCase = (name: string) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

/** Sends any number of rows as one JSON parameter, so that the statement can be prepared. */
async function insertRows<T extends 'facts' | 'trucks' | 'tickets'>(
  { trx }: ProjectWrite,
  table: T,
  rows: Tables[T][],
): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).map(snakeCase);
  const named = rows.map((row) => {
    const record: Record<string, unknown> = {};
    Object.values(row).forEach((value, index) => (record[columns[index] ?? ''] = value));
    return record;
  });
  const replace = columns.map((column) => `${column} = excluded.${column}`).join();
  const conflict = table === 'facts' ? '' : `on conflict (project_id, id) do update set ${replace}`;
  await sql`-- prepare: save ${sql.raw(table)}
    insert into ${sql.table(table)}
    select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(named)})
    ${sql.raw(conflict)}`.execute(trx);
}

export const appendFacts = (write: ProjectWrite, rows: Tables['facts'][]) =>
  insertRows(write, 'facts', rows);

export function saveTrucks(write: ProjectWrite, trucks: Truck[]): Promise<void> {
  const rows = trucks.map((truck) => truckRow(truck, write.nextSeq()));
  return insertRows(write, 'trucks', rows);
}

export function saveTickets(write: ProjectWrite, tickets: Ticket[]): Promise<void> {
  for (const { id } of tickets) write.changedTicketIds.push(id);
  const rows = tickets.map((ticket) => ticketRow(ticket, write.nextSeq()));
  return insertRows(write, 'tickets', rows);
}
