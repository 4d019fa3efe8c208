import { haulerRows } from '@debris/core/labels/paperwork';
import { memberName } from '@debris/core/setup/row-names';
import { volumeQuantity } from '@debris/core/tickets/quantity';
import { formatQuantity } from '@debris/core/tickets/units';
import { ratingText } from '@debris/core/tickets/value-text';
import { formatDateTime } from '@debris/core/time';
import { buildArithmeticLines, type ArithmeticLine } from '@debris/core/trucks/capacity';
import { reductionsOf } from '@debris/core/trucks/reductions';
import { BODY_TYPES } from '@debris/core/trucks/summary';
import {
  revocationAt,
  truckStatus,
  type Certification,
  type Truck,
} from '@debris/core/trucks/truck';
import type { PageLayout } from '../../pdf/page-layout';
import { drawPhotos } from '../../pdf/photos';
import { createReportLayout } from '../../pdf/report-layout';
import { drawTable } from '../../pdf/table';
import { drawCells, drawSignatures, type Cell } from '../../pdf/title-block';
import { drawTimeline, buildFindingRows, type RecordContext } from './record-sections';

const STATUS_CELLS = {
  certified: { value: 'Certified' },
  expired: { value: 'Expired', tone: 'red' },
  revoked: { value: 'Revoked', tone: 'red' },
  other: { value: 'Not in force' },
} satisfies Record<string, Omit<Cell, 'label'>>;

async function drawCertification(
  layout: PageLayout,
  certification: Certification,
  status: keyof typeof STATUS_CELLS,
  { setup, readPhoto }: RecordContext,
): Promise<void> {
  const { bed, capacityCy, ratings, photoIds } = certification;
  const formatTime = (at: number) => formatDateTime(at, setup.project.timeZone);
  const fullLoad = formatQuantity(volumeQuantity(certification, 100), 'cy');
  const previousRatings = ratings.slice(0, -1).map(ratingText).join('; then ');
  drawCells(layout, [
    [
      { label: 'Status', ...STATUS_CELLS[status], large: true },
      { label: 'Truck', value: certification.truckNumber, large: true, span: 2 },
      { label: 'Certified capacity', value: `${capacityCy} CY`, large: true },
      { label: 'A full load counts', value: fullLoad, large: true },
    ],
    haulerRows(certification).map(([label, value], index) => ({
      label,
      value,
      span: index === 0 ? 1 : 2,
    })),
    [
      { label: 'Body', value: BODY_TYPES[certification.bodyType] },
      { label: 'Measured by', value: memberName(setup, certification.certifiedBy), span: 2 },
      { label: 'Measured', value: formatTime(certification.certifiedAt) },
      { label: 'Expires', value: formatTime(certification.expiresAt) },
    ],
    previousRatings
      ? [{ label: 'Before it was corrected (see the timeline)', value: previousRatings }]
      : [],
    ...buildFindingRows(certification.findings),
  ]);

  const arithmetic = buildArithmeticLines(bed);
  const factors = reductionsOf(certification).map(
    (reduction) => ` × ${reduction.percent}% (${reduction.label.toLowerCase()})`,
  );
  const working = `${capacityCy} CY${factors.join('')}`;
  const reduction = factors.length > 0 ? [{ name: 'Full load', working, result: fullLoad }] : [];
  const totalRows = [arithmetic.at(-1), ...reduction];
  layout.setHeading('Measurements');
  await drawTable<ArithmeticLine>(
    layout,
    [
      { title: 'Part', getText: (line) => line.name, span: 1 },
      { title: 'Length × width × height', getText: (line) => line.working, span: 3 },
      { title: 'Volume', getText: (line) => line.result, span: 1, align: 'right' },
    ],
    [...arithmetic, ...reduction],
    (line) => (totalRows.includes(line) ? 'total' : 'plain'),
  );
  layout.drawNote(
    `27 cubic feet make a cubic yard. Parts are added before rounding. Certification id: ${certification.certificationId}.`,
  );
  const photos = photoIds.map((id) => ({ id, of: 'truck' as const }));
  await drawPhotos(layout, photos, readPhoto);
}

/** Renders the current certification, then all others, because older tickets reference them. */
export async function renderTruckCertificate(
  truck: Truck,
  context: RecordContext,
): Promise<Buffer> {
  const { current } = truck;
  const { setup, now } = context;
  const layout = createReportLayout({
    title: 'Truck certificate',
    subject: `Truck ${current.truckNumber}`,
    project: setup.project,
    generatedAt: now,
  });
  const revocation = revocationAt(truck, Infinity);
  if (revocation) {
    const label = `Revoked ${formatDateTime(revocation.at, setup.project.timeZone)}`;
    drawCells(layout, [[{ label, value: revocation.reason, tone: 'red' }]]);
  }
  await drawCertification(layout, current, truckStatus(truck, now), context);
  drawSignatures(layout, ['Certifier', 'Driver']);
  for (const other of truck.certifications.toReversed()) {
    if (other.certificationId === current.certificationId) continue;
    layout.setHeading(
      other.certifiedAt < current.certifiedAt ? 'Earlier certification' : 'Later certification',
    );
    await drawCertification(layout, other, 'other', context);
  }
  await drawTimeline(layout, context);
  return layout.finish();
}
