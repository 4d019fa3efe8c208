import { ticketNoOf } from '@debris/core/tickets/ticket-id';
import { HOUR, MINUTE } from '@debris/core/time';
import { randomUUID } from 'node:crypto';
import { createCrew, type Crew } from './crew';
import { bedOf } from './facts';
import type { TestServer } from './server';

const DEFAULT_RATE = {
  kind: 'load',
  debrisTypeId: null,
  contractor: null,
  perStump: false,
  bands: [
    { upTo: 150, cents: 885 },
    { upTo: 300, cents: 995 },
  ],
};

let lastTruckNumber = 100;

/**
 * Creates a 4.7 mile ticket for a new 48 CY truck, worth $318.60 at the default rate.
 * `percentFull: null` leaves the ticket open.
 */
export async function createTicket(
  crew: Crew,
  { percentFull = 75 as number | null, contractor = 'Gulf Hauling', load = {}, ageMs = HOUR } = {},
) {
  const at = Date.now() - ageMs;
  const truckNumber = String(++lastTruckNumber);
  const truck = crew.certifier.facts.certified({
    bed: bedOf(27, 8, 6),
    contractor,
    truckNumber,
    plate: `P${truckNumber}`,
    at: at - HOUR,
  });
  const opened = crew.loader.facts.opened(truck, { at, ...load });
  await crew.certifier.push(truck);
  await crew.loader.push(opened);
  if (percentFull !== null) {
    await crew.tower.push(crew.tower.facts.closed(opened, percentFull, { at: at + 30 * MINUTE }));
  }
  const { ticketId } = opened;
  return { ticketId, ticketNo: ticketNoOf(crew.shortCode, ticketId), truckNumber };
}
type TestTicket = Awaited<ReturnType<typeof createTicket>>;

export const voidTicket = (
  { admin }: Crew,
  { ticketId }: TestTicket,
  reason = 'Private property',
) => admin.push(admin.facts.any({ type: 'voided', ticketId, reason }));

export const correctTicket = ({ admin }: Crew, { ticketId }: TestTicket, changes: object) =>
  admin.push(
    admin.facts.any({ type: 'corrected', ticketId, changes, reason: 'Seen on the photo' }),
  );

export const buildInvoiceCsv = (tickets: TestTicket[], amount = '318.60') =>
  ['Ticket,Amount', ...tickets.map(({ ticketNo }) => `${ticketNo},${amount}`)].join('\n');

/** GraphQL types of the arguments that are not UUIDs. */
const ARGUMENT_TYPES: Record<string, string> = {
  baseVersion: 'Int',
  afterRow: 'Int',
  values: 'JSON',
  verdict: 'Verdict',
  fingerprint: 'String',
  reason: 'String',
};

/** An HTTP client for the billing API of the crew's project, authenticated as `member`. */
export function createBillingClient(
  server: { url: string },
  { projectId }: Crew,
  member: Crew['admin'],
) {
  async function executeOperation(operation: string, field: string, args: object, selection = '') {
    const names = ['projectId', ...Object.keys(args)];
    const definitions = names.map((name) => `$${name}: ${ARGUMENT_TYPES[name] ?? 'UUID'}!`);
    const bindings = names.map((name) => `${name}: $${name}`);
    const document = `${operation} (${definitions}) { ${field}(${bindings}) ${selection && `{ ${selection} }`} }`;
    return (await member.ask(document, { projectId, ...args }))[field];
  }
  const queryField = (field: string, args: object, selection: string) =>
    executeOperation('query', field, args, selection);
  const submitDecision = (field: string, args: object) =>
    executeOperation(
      'mutation',
      field,
      { id: randomUUID(), ...args },
      'status approval { id amountCents }',
    );
  const checkInvoice = (invoiceId: string) =>
    queryField(
      'invoiceCheck',
      { invoiceId },
      'billedCents approvedCents fingerprint groups { verdict rows lines { row ticketNo notes approvedCents } }',
    );

  async function fetchText(path: string, init?: RequestInit) {
    const url = `${server.url}/projects/${projectId}/invoices/${path}`;
    const response = await fetch(url, { ...init, headers: member.headers });
    const body = await response.text();
    if (response.ok) return body;
    const [error] = JSON.parse(body).errors;
    throw new Error(`${error.extensions.code}: ${error.message}`);
  }

  return {
    queryField,
    submitDecision,
    fetchText,
    checkInvoice,
    async saveRate(overrides: object = {}, id = randomUUID(), baseVersion = 0) {
      await executeOperation('mutation', 'saveRate', {
        id,
        baseVersion,
        values: { ...DEFAULT_RATE, ...overrides },
      });
      return id;
    },
    removeRate: (id: string, baseVersion: number) =>
      executeOperation('mutation', 'removeRate', { id, baseVersion }),
    async importInvoice(
      body: string | Uint8Array<ArrayBuffer>,
      header: object = {},
      id = randomUUID(),
    ) {
      const query = new URLSearchParams({
        number: id.slice(0, 8),
        contractor: 'Gulf Hauling',
        fileName: 'invoice.csv',
        ...header,
      });
      await fetchText(`${id}?${query}`, { method: 'PUT', body });
      return id;
    },
    async approveInvoice(invoiceId: string) {
      const { fingerprint } = await checkInvoice(invoiceId);
      return (await submitDecision('approveInvoice', { invoiceId, fingerprint })).approval;
    },
  };
}

/** Creates a project with the default rate, and a billing client for its admin. */
export async function createBillingProject(server: TestServer) {
  const crew = await createCrew(server);
  const admin = createBillingClient(server, crew, crew.admin);
  return { crew, admin, rateId: await admin.saveRate() };
}
