import { formatInteger } from '@debris/core/input/decimal';
import { isUnitWork, KINDS } from '@debris/core/tickets/work';
import type { Day } from '@debris/core/time';
import { createReportLayout } from '../../pdf/report-layout';
import { drawTable, type Column } from '../../pdf/table';
import { drawCells, drawSignatures } from '../../pdf/title-block';
import { readSnapshot, type SnapshotSource } from '../snapshot';
import { readDailySummary, type TotalRow } from './daily-summary';
import { formatLongDay, formatKindQuantity, PAYABLE_RULE_NOTE } from './formatting';

const defineNumberColumn = <Row>(
  title: string,
  getText: (row: Row) => string,
  span = 1,
): Column<Row> => ({
  title,
  getText,
  span,
  align: 'right',
});

const TOTAL_COLUMNS: Column<TotalRow>[] = [
  defineNumberColumn('Tickets this day', ({ ofDay }) => formatInteger(ofDay.tickets)),
  defineNumberColumn(
    'Quantity this day',
    ({ kind, ofDay }) => formatKindQuantity(kind, ofDay.quantity),
    1.2,
  ),
  defineNumberColumn('Tickets to date', ({ toDate }) => formatInteger(toDate.tickets)),
  defineNumberColumn(
    'Quantity to date',
    ({ kind, toDate }) => formatKindQuantity(kind, toDate.quantity),
    1.2,
  ),
];

const defineKindColumn = (span: number): Column<Pick<TotalRow, 'kind'>> => ({
  title: 'Kind of work',
  getText: ({ kind }) => KINDS[kind].label,
  span,
});

export async function renderDailyReport(source: SnapshotSource, day: Day): Promise<Buffer> {
  const summary = await readSnapshot(source, (snapshot) => readDailySummary(snapshot, day));
  const { kinds, trucks, monitors, statusCounts } = summary;
  const layout = createReportLayout({
    title: 'Daily report',
    subject: formatLongDay(day),
    project: summary.setup.project,
    generatedAt: source.now,
  });

  const buildCountCell = (label: string, value: number) => ({
    label,
    value: formatInteger(value),
    large: true,
  });
  drawCells(layout, [
    [
      buildCountCell('Trucks at work', new Set(trucks.map(({ truckId }) => truckId)).size),
      buildCountCell('Monitors at work', monitors.length),
      buildCountCell('Open, not counted', statusCounts.open),
      {
        ...buildCountCell('Held, not counted', statusCounts.held),
        tone: statusCounts.held > 0 && 'amber',
      },
      buildCountCell('Void, not counted', statusCounts.voided),
    ],
  ]);

  layout.setHeading('Totals');
  await drawTable(layout, [defineKindColumn(3.4), ...TOTAL_COLUMNS], kinds, () => 'total');
  if (kinds.length === 0) layout.drawNote('No ticket counts on or before this day.');
  const flagged = `Counted on this day but flagged and not yet reviewed: ${formatInteger(statusCounts.flagged)}.`;
  layout.drawNote(statusCounts.flagged > 0 ? `${PAYABLE_RULE_NOTE} ${flagged}` : PAYABLE_RULE_NOTE);

  async function drawBreakdown(title: string, subtotals: TotalRow[]) {
    if (subtotals.length === 0) return;
    const rows = kinds.flatMap((total) => {
      const parts = subtotals.filter(({ kind }) => kind === total.kind);
      return parts.length > 1 ? [...parts, total] : parts;
    });
    layout.setHeading(`By ${title}`);
    await drawTable<TotalRow>(
      layout,
      [
        defineKindColumn(1.25),
        { title, getText: ({ name }) => name ?? 'Total', span: 2.15 },
        ...TOTAL_COLUMNS,
      ],
      rows,
      ({ name }) => (name === null ? 'total' : 'plain'),
    );
  }
  await drawBreakdown('debris type', summary.debrisTypes);
  await drawBreakdown('loading site', summary.loadSites);
  await drawBreakdown(
    'disposal site',
    summary.disposalSites.filter(({ kind }) => !isUnitWork(KINDS[kind].work)),
  );
  await drawBreakdown('contractor', summary.contractors);

  if (trucks.length > 0) layout.setHeading('Trucks at work');
  await drawTable<(typeof trucks)[number]>(
    layout,
    [
      {
        title: 'Truck',
        getText: ({ truckNumber }) => truckNumber ?? 'Not on record',
        span: 1.25,
        shrinkToFit: true,
      },
      { title: 'Contractor', getText: ({ contractor }) => contractor, span: 2.5 },
      defineKindColumn(1.25),
      defineNumberColumn('Tickets', ({ tickets }) => formatInteger(tickets), 0.8),
      defineNumberColumn('Counted', ({ counted }) => formatInteger(counted), 0.8),
      defineNumberColumn(
        'Quantity',
        ({ kind, quantity }) => formatKindQuantity(kind, quantity),
        1.2,
      ),
    ],
    trucks,
  );

  if (monitors.length > 0) layout.setHeading('Monitors at work');
  await drawTable<(typeof monitors)[number]>(
    layout,
    [
      { title: 'Monitor', getText: ({ name }) => name, span: 4.2 },
      defineNumberColumn('Loads opened', ({ loaded }) => formatInteger(loaded), 1.2),
      defineNumberColumn('Loads closed', ({ closed }) => formatInteger(closed), 1.2),
      defineNumberColumn('Unit tickets', ({ units }) => formatInteger(units), 1.2),
    ],
    monitors,
  );
  drawSignatures(layout, ['Supervisor']);
  return layout.finish();
}
