import { isPayable, type Ticket } from '@debris/core/tickets/ticket';
import { recordIdOfTicket } from '@debris/core/tickets/ticket-id';
import { tripTime } from '@debris/core/tickets/trips';
import type { Truck } from '@debris/core/trucks/truck';
import { bindColumns, type ColumnType } from '../database/bulk-insert';
import { defineStatement } from '../database/statement';
import type { Tables } from '../database/tables';
import type { ProjectWrite } from './project-write';

function truckRow(truck: Truck, seq: number) {
  const { truckNumber, plate, contractor, capacityCy, expiresAt } = truck.current;
  const { projectId, id, version } = truck;
  const certified = { truckNumber, plate, contractor, capacityCy, expiresAt: new Date(expiresAt) };
  return { projectId, id, seq, ...certified, version, data: truck };
}
export type TruckRow = ReturnType<typeof truckRow>;

export function createTicketRow(ticket: Ticket, seq: number) {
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
export type TicketRow = ReturnType<typeof createTicketRow>;

/** Every column but `project_id`, which is the same for all rows of a statement. */
type ColumnTypes<Row> = Record<Exclude<keyof Row, 'projectId'>, ColumnType>;

export const FACT_COLUMN_TYPES: ColumnTypes<Tables['facts']> = {
  recordId: 'uuid',
  position: 'integer',
  id: 'uuid',
  receivedAt: 'timestamptz',
  uploaderId: 'uuid',
  body: 'json',
};

export const TICKET_COLUMN_TYPES: ColumnTypes<TicketRow> = {
  id: 'uuid',
  seq: 'bigint',
  recordId: 'uuid',
  ticketNo: 'text',
  kind: 'text',
  status: 'text',
  at: 'timestamptz',
  tripAt: 'timestamptz',
  truckId: 'uuid',
  contractor: 'text',
  debrisTypeId: 'uuid',
  loadSiteId: 'uuid',
  loadBy: 'uuid',
  disposalSiteId: 'uuid',
  closeBy: 'uuid',
  backEmptyAfter: 'uuid',
  percentFull: 'integer',
  quantity: 'integer',
  payable: 'boolean',
  held: 'boolean',
  findings: 'text[]',
  version: 'integer',
  data: 'json',
};

const TRUCK_COLUMN_TYPES: ColumnTypes<TruckRow> = {
  id: 'uuid',
  seq: 'bigint',
  truckNumber: 'text',
  plate: 'text',
  contractor: 'text',
  capacityCy: 'integer',
  expiresAt: 'timestamptz',
  version: 'integer',
  data: 'json',
};

const createSaveTrucksQuery = defineStatement<{ projectId: string; rows: TruckRow[] }>(
  'save trucks',
  (bind) => {
    const { names, values, assignments } = bindColumns(
      bind,
      TRUCK_COLUMN_TYPES,
      ({ rows }) => rows,
    );
    return `
    insert into trucks (project_id, ${names})
    select ${bind(({ projectId }) => projectId)}::uuid, ${values}
    on conflict (project_id, id) do update set ${assignments}`;
  },
);

export async function saveTrucks(write: ProjectWrite, trucks: Truck[]): Promise<void> {
  if (trucks.length === 0) return;
  const rows = trucks.map((truck) => truckRow(truck, write.nextSeq()));
  await write.trx.executeQuery(createSaveTrucksQuery({ projectId: write.projectId, rows }));
}
