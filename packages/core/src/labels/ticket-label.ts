import type { PaperCode } from '../codes/code';
import { encodePaper } from '../codes/paper-code';
import { formatDecimal } from '../input/decimal';
import type { Setup } from '../setup/rows';
import { quantityText, type Ticket } from '../tickets/ticket';
import { ownerPrefix } from '../tickets/ticket-id';
import { getEndPoint } from '../tickets/trip-end';
import { isUnitWork, KINDS, UNIT_RULES } from '../tickets/work';
import { formatDateTime } from '../time';
import { layOut, type LabelContent, type Row } from './layout';
import type { Paper } from './paper';
import { haulerRows, nameIn, projectRows, reductionRows } from './paperwork';

export type Copy = 'load' | 'final';

export const copyOf = (ticket: Ticket): Copy => (ticket.closeAt === null ? 'load' : 'final');

/** What the next monitor can learn from this copy. Void paper and unit work carry nothing on. */
export function buildPaperCode(ticket: Ticket): PaperCode | null {
  const {
    id: ticketId,
    truckId,
    truck,
    loadAt,
    closeAt,
    debrisTypeId,
    loadSiteId,
    loadBy,
  } = ticket;
  const { work } = KINDS[ticket.kind];
  if (ticket.status === 'void' || isUnitWork(work) || !truckId) return null;
  // A stray close, made on another truck's ticket, proves nothing about either truck.
  if (ownerPrefix(truckId) !== ownerPrefix(ticketId)) return null;
  if (closeAt !== null) return { is: 'finalCopy', truckId, ticketId, loadAt, closeAt };
  if (!truck || !debrisTypeId || !loadSiteId || !loadBy || loadAt === null) return null;
  const load = {
    work,
    debrisTypeId,
    siteId: loadSiteId,
    at: loadAt,
    monitorId: loadBy,
    point: getEndPoint(ticket, 'load'),
    outOfBoundary: ticket.outOfBoundaryLoad,
    address: ticket.address,
  };
  return { is: 'loadCopy', truck, ticketId, load };
}

function measureRows({ measure, kind }: Ticket): Row[] {
  if (!measure) return [];
  const pounds = (weight: number) => `${formatDecimal(weight, 0)} lb`;
  switch (measure.by) {
    case 'volume':
      return [['Load call', `${measure.percentFull}% full`]];
    case 'weight':
      return [
        ['Gross', pounds(measure.grossLb)],
        ['Tare', pounds(measure.tareLb)],
        ['Net', pounds(measure.grossLb - measure.tareLb)],
        ['Receipt no.', measure.receiptNo],
      ];
    case 'unit': {
      const { work } = KINDS[kind];
      const rule = isUnitWork(work) ? UNIT_RULES[work] : null;
      return [
        ['Size', rule?.size && `${measure.sizeIn} in (${rule.size.label.toLowerCase()})`],
        ['Count', rule?.count && `${measure.count} (${rule.count.label.toLowerCase()})`],
      ];
    }
  }
}

function figuresOf(ticket: Ticket): LabelContent['figures'] {
  const { truck, crew } = ticket;
  const quantity = quantityText(ticket) ?? 'Pending';
  if (crew !== null) return [['Quantity', quantity]];
  return [
    ['Truck', truck?.truckNumber ?? 'Pending'],
    truck && copyOf(ticket) === 'load'
      ? ['Capacity', `${truck.capacityCy} CY`]
      : ['Quantity', quantity],
  ];
}

function sectionsOf(ticket: Ticket, { project, sites, debrisTypes, members }: Setup): Row[][] {
  const { truck, crew, distance } = ticket;
  const time = (at: number | null) => (at === null ? null : formatDateTime(at, project.timeZone));
  const site = (id: string | null): Row => ['Site', nameIn(sites, id, ({ name }) => name)];
  const monitor = (id: string | null): Row => [
    'Monitor',
    nameIn(members, id, ({ displayName }) => displayName),
  ];
  const position = (lat: number | null, lng: number | null, outside: boolean): Row[] => [
    ['GPS', lat === null || lng === null ? null : `${lat.toFixed(5)}, ${lng.toFixed(5)}`],
    ['', outside ? 'OUTSIDE BOUNDARY' : null],
  ];
  const route = ticket.distanceCorrected ? '' : ' straight line';
  return [
    [
      ['Debris', nameIn(debrisTypes, ticket.debrisTypeId, (t) => `${t.label} (${t.code})`)],
      ['Capacity', truck && copyOf(ticket) === 'final' ? `${truck.capacityCy} CY` : null],
      // A scale weighs what is there, so no reduction applies.
      ...(truck && ticket.measure?.by !== 'weight' ? reductionRows(truck) : []),
      ...measureRows(ticket),
      ['', truck || crew ? null : 'The quantity follows from the certified capacity on record.'],
    ],
    truck
      ? haulerRows(truck)
      : [
          ['Contractor', ticket.contractor],
          ['Crew', crew],
        ],
    [
      [crew === null ? 'LOADED' : 'COMPLETED', time(ticket.loadAt) ?? 'See the load copy'],
      site(ticket.loadSiteId),
      ['Address', ticket.address],
      ...position(ticket.loadLat, ticket.loadLng, ticket.outOfBoundaryLoad),
      monitor(ticket.loadBy),
    ],
    ticket.closeId === null
      ? []
      : [
          ['DISPOSED', time(ticket.closeAt)],
          site(ticket.disposalSiteId),
          ['Distance', distance === null ? null : `${formatDecimal(distance, 1)} mi${route}`],
          ...position(ticket.closeLat, ticket.closeLng, ticket.outOfBoundaryClose),
          monitor(ticket.closeBy),
        ],
    [['Void reason', ticket.voidReason]],
    projectRows(project),
  ];
}

const CAPTIONS: Record<Copy, string> = {
  load: 'Show this code at the tower',
  final: 'Show this code at the next load',
};

/** The ZPL of a ticket of any kind: its load copy until it is closed, then its final copy. */
export function ticketLabel(
  ticket: Ticket,
  setup: Setup,
  paper: Paper,
  { reprint }: { reprint: boolean },
): string {
  const copy = copyOf(ticket);
  const code = buildPaperCode(ticket);
  const kind = ticket.kind === 'load' ? 'Ticket' : KINDS[ticket.kind].label;
  return layOut(
    {
      title: `${kind} / ${copy} copy`.toUpperCase(),
      marks: [...(ticket.status === 'void' ? ['VOID'] : []), ...(reprint ? ['REPRINT'] : [])],
      headline: ticket.ticketNo,
      readFromAfar: false,
      figures: figuresOf(ticket),
      number: ticket.ticketNo,
      sections: sectionsOf(ticket, setup),
      summary: code && { code: encodePaper(code, ticket.projectId), caption: CAPTIONS[copy] },
    },
    paper,
  );
}
