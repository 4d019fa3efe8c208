import { PNG } from 'pngjs';
import { describe, expect, test } from 'vitest';
import { readLabel } from '../../../../dev/stand-ins/printer/printed-label';
import { renderLabel, scanCodes } from '../../../../dev/stand-ins/printer/render';
import { createPaperwork } from '../../../../test/support/paperwork';
import { decodePaper } from '../codes/paper-code';
import { ALL_KINDS, isUnitWork, KINDS } from '../tickets/work';
import { summaryOf } from '../trucks/summary';
import { fieldData, printable, widthOf } from './lettering';
import { DEFAULT_PAPER, LABEL_WIDTHS, PRINTABLE_DOTS } from './paper';
import { placardLabel } from './placard-label';
import { testLabel } from './test-label';
import { buildPaperCode, ticketLabel } from './ticket-label';

function inkOf(png, fromRow = 0, toRow = png.height) {
  const ink = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (let y = fromRow; y < toRow; y++) {
    for (let x = 0; x < png.width; x++) {
      if (png.data[(y * png.width + x) * 4] > 127) continue;
      ink.left = Math.min(ink.left, x);
      ink.right = Math.max(ink.right, x);
      ink.top = Math.min(ink.top, y);
      ink.bottom = y;
    }
  }
  return ink;
}

/** Renders on larger paper with no width set, where ink that a printer would clip shows. */
async function printAndScan(zpl, { widthIn }, projectId) {
  const { widthDots, lengthDots } = readLabel(zpl);
  const larger = { widthDots: widthDots + 64, lengthDots: lengthDots + 64 };
  const image = await renderLabel(zpl.replace(/\^PW\d+/, ''), larger);
  const ink = inkOf(PNG.sync.read(image));
  expect(widthDots).toBe(PRINTABLE_DOTS[widthIn]);
  expect(Math.min(ink.left, ink.top)).toBeGreaterThan(4);
  expect(ink.right).toBeLessThan(widthDots - 4);
  expect(ink.bottom).toBeLessThan(lengthDots - 16);
  return scanCodes(image).map((text) => decodePaper(text, projectId));
}

async function expectWhole({ ticket: ticketOf, setup }, id, paper, summary) {
  const ticket = ticketOf(id);
  const zpl = ticketLabel(ticket, setup, paper, { reprint: true });
  expect(await printAndScan(zpl, paper, setup.project.id)).toEqual([
    { is: 'text', text: ticket.ticketNo },
    ...(summary ? [{ ...buildPaperCode(ticket), is: summary }] : []),
  ]);
}

describe.each(LABEL_WIDTHS)('on %i inches, with the longest values', (widthIn) => {
  const paper = { ...DEFAULT_PAPER, widthIn };
  const work = createPaperwork({ fill: 'W' });
  const truckId = work.certify();
  const projectId = work.setup.project.id;

  test.each(ALL_KINDS)('a %s ticket stays on the paper and scans', async (kind) => {
    const id = work.open(truckId, kind);
    if (isUnitWork(KINDS[kind].work)) {
      if (kind === 'stump') work.record({ type: 'voided', ticketId: id, reason: 'W'.repeat(300) });
      return expectWhole(work, id, paper, null);
    }
    const weighed = KINDS[kind].unit === 'ton';
    if (!weighed) await expectWhole(work, id, paper, 'loadCopy');
    work.close(id, { weighed });
    expect(work.ticket(id).kind).toBe(kind);
    await expectWhole(work, id, paper, 'finalCopy');
  });

  test('the placard and the test label stay on the paper and scan', async () => {
    const { current } = work.truck(truckId);
    expect(await printAndScan(placardLabel(current, work.setup, paper), paper, projectId)).toEqual([
      { is: 'placard', truck: summaryOf(current) },
    ]);
    expect(await printAndScan(testLabel(paper), paper, projectId)).toEqual([
      { is: 'text', text: 'TEST-LABEL' },
    ]);
  });
});

test.each(['', 'ễ', '🚚'])('a load copy filled with %j scans on 2 inches', async (fill) => {
  const work = createPaperwork({ fill });
  await expectWhole(work, work.open(work.certify()), DEFAULT_PAPER, 'loadCopy');
});

test('a name made of printer commands is printed as text, and travels whole in the code', async () => {
  const work = createPaperwork();
  const id = work.open(work.certify({ driverName: 'Peña ^XZ~JA', contractor: 'Nguyễn & Sons' }));
  const zpl = ticketLabel(work.ticket(id), work.setup, DEFAULT_PAPER, { reprint: false });
  expect(zpl).toContain('^FH^FDPe_C3_B1a _5EXZ_7EJA^FS');
  expect(zpl).toContain('^FDNguyen & Sons^FS');
  const [, summary] = await printAndScan(zpl, DEFAULT_PAPER, work.setup.project.id);
  expect(summary.truck).toMatchObject({ driverName: 'Peña ^XZ~JA', contractor: 'Nguyễn & Sons' });
});

test('every printable character is drawn, and no wider than the layout allows for', async () => {
  const lines = Array.from({ length: 256 }, (_, code) =>
    String.fromCharCode(code).repeat(10),
  ).filter((line) => printable(line) === line);
  const fields = lines.map((line, row) => `^FO0,${row * 40 + 10}${fieldData(line)}`);
  const size = { widthDots: 256, lengthDots: lines.length * 40 };
  const png = PNG.sync.read(await renderLabel(`^XA^CI28^CF0,24,24${fields.join('')}^XZ`, size));
  lines.forEach((line, row) => {
    const { right } = inkOf(png, row * 40, row * 40 + 40);
    expect(right, line).toBeGreaterThan(48);
    expect(right, line).toBeLessThanOrEqual(widthOf(line, 24));
  });
});
