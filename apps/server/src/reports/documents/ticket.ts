import { formatDecimal } from '@debris/core/input/decimal';
import { haulerRows } from '@debris/core/labels/paperwork';
import { formatTicketStatus } from '@debris/core/reports/ticket-labels';
import { debrisName, memberName, siteName } from '@debris/core/setup/row-names';
import type { Setup } from '@debris/core/setup/rows';
import { findingsAt, isPayable, quantityText, type Ticket } from '@debris/core/tickets/ticket';
import { getTripEnd, type TripEndName } from '@debris/core/tickets/trip-end';
import { measureText, positionText, ratingText } from '@debris/core/tickets/value-text';
import { KINDS } from '@debris/core/tickets/work';
import { formatDate, formatDateTime } from '@debris/core/time';
import { drawPhotos } from '../../pdf/photos';
import { createReportLayout } from '../../pdf/report-layout';
import { drawCells, type Cell } from '../../pdf/title-block';
import { drawTimeline, buildFindingRows, type RecordContext } from './record-sections';

function buildSummaryRows(ticket: Ticket, setup: Setup): Cell[][] {
  const { truck, measure, debrisTypeId, voidReason } = ticket;
  const formatLocalDate = (at: number) => formatDate(at, setup.project.timeZone);
  const tone = ticket.status === 'void' ? 'red' : ticket.held && 'amber';
  const quantityLabel = isPayable(ticket) ? 'Quantity' : 'Quantity, not counted';
  const capacity = measure?.by === 'volume' && truck ? ` of ${ratingText(truck)}` : '';
  return [
    [
      { label: 'Status', value: formatTicketStatus(ticket), large: true, tone },
      ticket.truckId
        ? { label: 'Truck', value: truck?.truckNumber, large: true, span: 2 }
        : { label: 'Crew', value: ticket.crew, large: true, span: 2 },
      { label: quantityLabel, value: quantityText(ticket), large: true, span: 2 },
    ],
    voidReason === null ? [] : [{ label: 'Void because', value: voidReason, tone }],
    [
      { label: 'Debris type', value: debrisTypeId && debrisName(setup, debrisTypeId) },
      {
        label: !measure || measure.by === 'volume' ? 'Load call' : 'Measured',
        value: measure && measureText(measure, KINDS[ticket.kind].work) + capacity,
        span: 2,
      },
      truck
        ? {
            label: 'Certification',
            value: `${ratingText(truck)}, ${formatLocalDate(truck.certifiedAt)} to ${formatLocalDate(truck.expiresAt)}`,
            span: 2,
          }
        : { label: 'Contractor', value: ticket.contractor, span: 2 },
    ],
    (truck ? haulerRows(truck) : []).map(([label, value], index) => ({
      label,
      value,
      span: index === 0 ? 1 : 2,
    })),
  ];
}

function buildTripEndRows(
  ticket: Ticket,
  setup: Setup,
  end: TripEndName,
  detailCell: Cell,
): Cell[][] {
  const { at, monitorId, siteId, point, accuracyM, isOutside } = getTripEnd(ticket, end);
  return [
    [
      { label: 'Time', value: at === null ? null : formatDateTime(at, setup.project.timeZone) },
      { label: 'Site', value: siteId && siteName(setup, siteId), span: 2 },
      { label: 'Monitor', value: monitorId && memberName(setup, monitorId), span: 2 },
    ],
    [
      { ...detailCell, span: 3 },
      {
        label: isOutside ? 'Position, outside the boundary' : 'Position',
        value: point && positionText(point, accuracyM),
        tone: isOutside && 'amber',
        span: 2,
      },
    ],
  ];
}

export async function renderTicket(ticket: Ticket, context: RecordContext): Promise<Buffer> {
  const { setup, now } = context;
  const { distance, notes } = ticket;
  const layout = createReportLayout({
    title: `${KINDS[ticket.kind].label} ticket`,
    subject: ticket.ticketNo,
    project: setup.project,
    generatedAt: now,
  });
  drawCells(layout, [
    ...buildSummaryRows(ticket, setup),
    ...buildFindingRows(findingsAt(ticket, now)),
  ]);

  layout.setHeading(ticket.truckId ? 'Loading' : 'Work');
  drawCells(layout, [
    ...buildTripEndRows(ticket, setup, 'load', { label: 'Address', value: ticket.address }),
    notes ? [{ label: 'Notes', value: notes }] : [],
  ]);
  if (ticket.truckId) {
    const label = ticket.distanceCorrected ? 'Distance, corrected' : 'Straight-line distance';
    const value = distance === null ? null : `${formatDecimal(distance, 1)} mi`;
    layout.setHeading('Disposal');
    drawCells(layout, buildTripEndRows(ticket, setup, 'close', { label, value }));
  }
  await drawPhotos(layout, ticket.photos, context.readPhoto);
  await drawTimeline(layout, context);
  return layout.finish();
}
