import { NO_RATE, sizeOf, type Price, type Priced } from '@debris/core/billing/price';
import { formatFindings, formatTicketStatus } from '@debris/core/reports/ticket-labels';
import { debrisName, memberName, siteName } from '@debris/core/setup/row-names';
import type { Setup } from '@debris/core/setup/rows';
import { findingsAt, isPayable, type Ticket } from '@debris/core/tickets/ticket';
import { UNITS } from '@debris/core/tickets/units';
import { KINDS } from '@debris/core/tickets/work';
import { REDUCTIONS, type Reducible } from '@debris/core/trucks/reductions';
import type { ContractorNames } from '../../ledger/contractor-names';
import { createLocalTimeConverter } from './local-time';
import { defineColumn, formatBoolean, type Column, type CellValue } from './table';

export type PricedTicket = Ticket & { price: Price };

const defineField = defineColumn<PricedTicket>;
const divideOrNull = (value: number | null, divisor: number) =>
  value === null ? null : value / divisor;
const formatUtc = (at: number | null) => (at === null ? null : new Date(at).toISOString());
const getWeightMeasure = ({ measure }: Ticket) => (measure?.by === 'weight' ? measure : null);

const selectPrice =
  (getValue: (price: Priced) => CellValue, noRateValue?: string) =>
  ({ price }: PricedTicket) => {
    if (price.is === 'priced') return getValue(price);
    return price.is === 'noRate' ? noRateValue : null;
  };

/** Quantity = capacity × each factor × load call. Factors do not apply to weighed loads. */
const defineFactorField = (name: keyof Reducible) =>
  defineField(`${REDUCTIONS[name].label} factor`, ({ truck, measure }) => {
    if (!truck || measure?.by === 'weight') return null;
    return truck[name] ? REDUCTIONS[name].percent / 100 : 1;
  });

/** The ticket columns shared by all export formats. */
export function buildTicketColumns(
  setup: Setup,
  { getDisplayName }: ContractorNames,
  now: number,
): Column<PricedTicket>[] {
  const { project } = setup;
  const toLocalTime = createLocalTimeConverter(project.timeZone);
  return [
    defineField('Ticket', (ticket) => ticket.ticketNo, 20),
    defineField('Status', formatTicketStatus, 8),
    defineField('Payable', (ticket) => formatBoolean(isPayable(ticket))),
    defineField('Day', (ticket) => toLocalTime(ticket.at)?.toISOString().slice(0, 10), 11),
    defineField('Kind', (ticket) => KINDS[ticket.kind].label, 16),
    defineField(
      'Debris type',
      (ticket) => ticket.debrisTypeId && debrisName(setup, ticket.debrisTypeId),
      24,
    ),
    defineField('Contractor', ({ contractor }) => contractor && getDisplayName(contractor), 24),
    defineField('Truck', (ticket) => ticket.truck?.truckNumber, 10),
    defineField('Crew', (ticket) => ticket.crew, 10),
    defineField('Payable quantity', (ticket) =>
      isPayable(ticket) ? divideOrNull(ticket.quantity, 100) : null,
    ),
    defineField('Unit', (ticket) => UNITS[KINDS[ticket.kind].unit].one),
    defineField(
      'Rate ($)',
      selectPrice((price) => price.rateCents / 100, NO_RATE),
    ),
    defineField(
      'Rate per',
      selectPrice((price) => price.per),
    ),
    defineField(
      'Rate band',
      selectPrice((price) => price.band),
      20,
    ),
    defineField(
      'Amount ($)',
      selectPrice((price) => price.amountCents / 100, NO_RATE),
    ),

    defineField('Capacity (CY)', (ticket) => ticket.truck?.capacityCy),
    defineFactorField('noTailgate'),
    defineFactorField('handLoaded'),
    defineField('Load call (%)', (ticket) =>
      ticket.measure?.by === 'volume' ? ticket.measure.percentFull : null,
    ),
    defineField('Gross (lb)', (ticket) => getWeightMeasure(ticket)?.grossLb),
    defineField('Tare (lb)', (ticket) => getWeightMeasure(ticket)?.tareLb),
    defineField('Scale receipt', (ticket) => getWeightMeasure(ticket)?.receiptNo),
    defineField('Size (in)', sizeOf),
    defineField('Count', (ticket) => (ticket.measure?.by === 'unit' ? ticket.measure.count : null)),
    defineField('Measured quantity', (ticket) => divideOrNull(ticket.quantity, 100)),
    defineField('Distance (mi)', (ticket) => divideOrNull(ticket.distance, 10)),
    defineField('Distance basis', ({ distance, distanceCorrected }) =>
      distance === null ? null : distanceCorrected ? 'Corrected' : 'Straight line',
    ),

    defineField('Loaded', (ticket) => toLocalTime(ticket.loadAt), 19),
    defineField(
      'Loading site',
      (ticket) => ticket.loadSiteId && siteName(setup, ticket.loadSiteId),
      22,
    ),
    defineField('Address', (ticket) => ticket.address, 26),
    defineField(
      'Loading monitor',
      (ticket) => ticket.loadBy && memberName(setup, ticket.loadBy),
      20,
    ),
    defineField('Load latitude', (ticket) => ticket.loadLat),
    defineField('Load longitude', (ticket) => ticket.loadLng),
    defineField('Load accuracy (m)', (ticket) => ticket.loadAccuracyM),
    defineField('Load outside boundary', (ticket) =>
      ticket.loadLat === null ? null : formatBoolean(ticket.outOfBoundaryLoad),
    ),
    defineField('Closed', (ticket) => toLocalTime(ticket.closeAt), 19),
    defineField(
      'Disposal site',
      (ticket) => ticket.disposalSiteId && siteName(setup, ticket.disposalSiteId),
      22,
    ),
    defineField(
      'Closing monitor',
      (ticket) => ticket.closeBy && memberName(setup, ticket.closeBy),
      20,
    ),
    defineField('Close latitude', (ticket) => ticket.closeLat),
    defineField('Close longitude', (ticket) => ticket.closeLng),
    defineField('Close accuracy (m)', (ticket) => ticket.closeAccuracyM),
    defineField('Close outside boundary', (ticket) =>
      ticket.closeLat === null ? null : formatBoolean(ticket.outOfBoundaryClose),
    ),

    defineField('Waiting for review', (ticket) => formatFindings(findingsAt(ticket, now)), 30),
    defineField('Accepted on review', (ticket) => formatFindings(ticket.accepted), 30),
    defineField('Void reason', (ticket) => ticket.voidReason, 30),
    defineField('Notes', (ticket) => ticket.notes, 30),
    defineField('Plate', (ticket) => ticket.truck?.plate, 10),
    defineField('Driver', (ticket) => ticket.truck?.driverName, 20),
    defineField('Applicant', () => project.applicant, 24),
    defineField('Disaster no.', () => project.disasterNo),
    defineField('Contract no.', () => project.contractNo),
    defineField('Print count', (ticket) => ticket.printCount),
    defineField('Photos', (ticket) => ticket.photos.length),
    defineField('Loaded (UTC)', (ticket) => formatUtc(ticket.loadAt), 24),
    defineField('Closed (UTC)', (ticket) => formatUtc(ticket.closeAt), 24),
    defineField('Certification id', (ticket) => ticket.truck?.certificationId, 36),
    defineField('Ticket id', (ticket) => ticket.id, 36),
  ];
}
