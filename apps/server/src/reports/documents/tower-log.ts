import { compareNames } from '@debris/core/compare-names';
import { formatDecimal } from '@debris/core/input/decimal';
import { formatTicketStatus } from '@debris/core/reports/ticket-labels';
import { debrisName, memberName, siteName } from '@debris/core/setup/row-names';
import { isPayable, quantityText, type Ticket } from '@debris/core/tickets/ticket';
import { measureText, ratingText } from '@debris/core/tickets/value-text';
import { KINDS } from '@debris/core/tickets/work';
import { DAY, dayRange, type Day } from '@debris/core/time';
import { readTotals } from '../../ledger/totals';
import { buildTicketCondition } from '../../office/ticket-condition';
import { createReportLayout } from '../../pdf/report-layout';
import { drawTable } from '../../pdf/table';
import { drawCells, drawSignatures } from '../../pdf/title-block';
import { readSnapshot, type Snapshot, type SnapshotSource } from '../snapshot';
import { compareKinds, formatLongDay, formatKindQuantity, PAYABLE_RULE_NOTE } from './formatting';

/** A longer list could overflow the page. Each row still names its monitor. */
const MAX_LISTED_MONITORS = 30;

async function readTowerLog({ db, projectId, setup, now }: Snapshot, siteId: string, day: Day) {
  const days = { from: day, to: day };
  const rows = await db
    .selectFrom('tickets')
    .select('data')
    .where(buildTicketCondition(setup.project, days, now))
    .where('disposalSiteId', '=', siteId)
    .orderBy('at')
    .orderBy('id')
    .execute();
  const totals = await readTotals(db, projectId, ['disposalSiteId'], days);
  return {
    setup,
    tickets: rows.map(({ data }) => data),
    totals: totals.filter(({ disposalSiteId }) => disposalSiteId === siteId).sort(compareKinds),
  };
}

export async function renderTowerLog(
  source: SnapshotSource,
  siteId: string,
  day: Day,
): Promise<Buffer> {
  const { setup, tickets, totals } = await readSnapshot(source, (snapshot) =>
    readTowerLog(snapshot, siteId, day),
  );
  const { project } = setup;
  const site = siteName(setup, siteId);
  const subject = `${site} · ${formatLongDay(day)}`;
  const layout = createReportLayout({
    title: 'Tower log',
    subject,
    project,
    generatedAt: source.now,
  });

  const getMonitorName = ({ closeBy }: Ticket) => memberName(setup, closeBy ?? '');
  const monitors = [...new Set(tickets.map(getMonitorName))].sort(compareNames);
  const unpayableCount = tickets.filter((ticket) => !isPayable(ticket)).length;
  drawCells(layout, [
    [
      { label: 'Disposal site', value: site, span: 2 },
      {
        label: 'Monitors',
        value: monitors.length > MAX_LISTED_MONITORS ? 'See each load' : monitors.join(', '),
        span: 3,
      },
    ],
  ]);

  layout.setHeading('Totals');
  await drawTable(
    layout,
    [
      { title: 'Kind of work', getText: ({ kind }) => KINDS[kind].label, span: 3 },
      {
        title: 'Tickets',
        getText: (row) => formatDecimal(row.tickets, 0),
        span: 1,
        align: 'right',
      },
      {
        title: 'Quantity',
        getText: (row) => formatKindQuantity(row.kind, row.quantity),
        span: 1,
        align: 'right',
      },
    ],
    totals,
    () => 'total',
  );
  if (tickets.length === 0) layout.drawNote('No load was closed at this site on this day.');
  const unpayableNote = `Listed below but not counted: ${formatDecimal(unpayableCount, 0)}.`;
  layout.drawNote(unpayableCount > 0 ? `${PAYABLE_RULE_NOTE} ${unpayableNote}` : PAYABLE_RULE_NOTE);

  // Local times are ambiguous on a daylight-saving transition day, so the zone name is added.
  const { from, to } = dayRange(day, project.timeZone);
  const timeFormat = new Intl.DateTimeFormat('en-US', {
    timeZone: project.timeZone,
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: to - from === DAY ? undefined : 'short',
  });
  if (tickets.length > 0) layout.setHeading('Loads');
  await drawTable(
    layout,
    [
      { title: 'Time', getText: ({ at }) => timeFormat.format(at), span: 45 },
      { title: 'Ticket', getText: ({ ticketNo }) => ticketNo, span: 98, shrinkToFit: true },
      {
        title: 'Truck',
        getText: ({ truck }) => truck && `${truck.truckNumber}\n${truck.contractor}`,
        span: 82,
      },
      {
        title: 'Debris',
        getText: (row) => row.debrisTypeId && debrisName(setup, row.debrisTypeId),
        span: 66,
      },
      { title: 'Monitor', getText: getMonitorName, span: 68 },
      {
        title: 'Capacity',
        getText: ({ truck }) => truck && ratingText(truck).replaceAll(', ', ',\n'),
        span: 66,
      },
      {
        title: 'Load call',
        getText: (row) => row.measure && measureText(row.measure, KINDS[row.kind].work),
        span: 62,
      },
      {
        title: 'Quantity',
        getText: (row) =>
          isPayable(row) ? quantityText(row) : formatTicketStatus(row).toUpperCase(),
        span: 52,
        align: 'right',
      },
    ],
    tickets,
    (ticket) => (isPayable(ticket) ? 'plain' : 'uncounted'),
  );
  drawSignatures(layout, ['Tower monitor', 'Supervisor']);
  return layout.finish();
}
