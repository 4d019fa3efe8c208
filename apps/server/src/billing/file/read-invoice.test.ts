import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { bytesOf, workbookOf } from '../../../../../test/support/import-files';
import { readInvoiceFile } from './read-invoice';

const [TICKET_A, TICKET_B] = ['LEE-7K2M-000012', 'LEE-7K2M-000013'];
const HEADER = 'Ticket number,Quantity,Rate,Amount';
const [FIRST_ROW, SECOND_ROW] = [`${TICKET_A},36.0,8.85,318.60`, `${TICKET_B},100,12.35,1234.50`];
const CANONICAL_CSV = `${HEADER}\n${FIRST_ROW}\n${SECOND_ROW}\n`;
const UNKNOWN_HEADER_CSV = CANONICAL_CSV.replace(HEADER, 'Ref,Size,Each,Owed');
const ABSENT_COLUMNS = { truck: '', distance: null };
const EXPECTED_ROWS = [
  { ticketNo: TICKET_A, ...ABSENT_COLUMNS, quantity: 3600, rateCents: 885, amountCents: 31_860 },
  {
    ticketNo: TICKET_B,
    ...ABSENT_COLUMNS,
    quantity: 10_000,
    rateCents: 1235,
    amountCents: 123_450,
  },
];

async function parseInvoice(content, columns?) {
  const { rows, errors } = await readInvoiceFile(bytesOf(content), { columns });
  return errors.length > 0 ? errors : rows.map(({ values }) => values);
}

test.each(
  Object.entries({
    'no variation': CANONICAL_CSV,
    'title rows': `Gulf Hauling\nInvoice,1042\nAmount due,"$1,553.10"\n\n${CANONICAL_CSV}`,
    'a totals row': `${CANONICAL_CSV}TOTAL,136,,1553.10`,
    'a total labelled in another column': `${CANONICAL_CSV},,Invoice total:,1553.10`,
    'totals with no label': `${HEADER}\n${FIRST_ROW}\n,,,318.60\n${SECOND_ROW}\n,,,1234.50\n,136,,1553.10`,
    'a closing remark': `${CANONICAL_CSV}\nPayable in 30 days`,
    semicolons: CANONICAL_CSV.replaceAll(',', ';'),
    'decimal commas': `Ticket;Qty;Rate;Amount\n${TICKET_A};36,0;8,85;318,60\n${TICKET_B};100;12,35;1.234,50`,
    'dollar signs': `${HEADER}\n${TICKET_A},36 CY,$8.85,$ 318.60\n${TICKET_B},100,$12.35/CY,"$1,234.50"`,
    'lower case': CANONICAL_CSV.toLowerCase(),
    'loosely typed numbers': CANONICAL_CSV.replace(TICKET_A, 'lee 7k2m 12').replace(
      TICKET_B,
      'LEE7K2M000013',
    ),
    'blank lines': `\n${HEADER}\n\n${FIRST_ROW}\n,,,\n\n${SECOND_ROW}\n\n`,
    'three decimals': CANONICAL_CSV.replace('36.0,8.85', '36.000,8.850'),
    'section labels that resemble ticket numbers': `${HEADER}\nWeek 1\n${FIRST_ROW}\nTotal week 1,,,318.60\nWeek 2\n${SECOND_ROW}`,
    'scientific notation': CANONICAL_CSV.replace('318.60', '3.186E+02'),
    // 0xF1 is ñ and 0x96 is an en dash.
    'Windows-1252 names, bands and remarks': Buffer.from(
      [
        'Pe\xf1a Hauling',
        `${HEADER},Driver,Miles`,
        `${FIRST_ROW},Pe\xf1a,0\x9615`,
        SECOND_ROW,
        'Total \x96 week 2,,,1553.10',
        'Remit to Pe\xf1a Hauling',
      ].join('\r\n'),
      'latin1',
    ),
    'header aliases': CANONICAL_CSV.replace(HEADER, 'Load Ticket #,CY,$/CY,Total ($)'),
    'formulas in a workbook': workbookOf({
      Invoice: [
        ['Gulf Hauling'],
        HEADER.split(','),
        [TICKET_A, 36, 8.85, 36 * 8.85],
        [TICKET_B, 100, 12.345, 1234.495],
        ['Total', 136, '', 1553.095],
      ],
    }),
  }),
)('an invoice with %s gives the clean rows', async (_, content) => {
  expect(await parseInvoice(content)).toEqual(EXPECTED_ROWS);
});

test('an unrecognized header reports the missing column', async () => {
  expect(await parseInvoice(UNKNOWN_HEADER_CSV)).toContainEqual({
    row: null,
    message: 'No column is headed “Ticket number”.',
  });
});

test('columns can be mapped manually', async () => {
  expect(
    await parseInvoice(UNKNOWN_HEADER_CSV, { ticketNo: 0, quantity: 1, rate: 2, amount: 3 }),
  ).toEqual(EXPECTED_ROWS);
});

test('every charge and credit is kept, even one that names no ticket', async () => {
  const rows = await parseInvoice(
    `Hauler,Ticket,Amount\nTotal Hauling,4471,10\nFuel,,250\nTotal Hauling,${TICKET_A},(318.60)\n,${TICKET_B},-$5`,
  );
  expect(rows.map((row) => [row.ticketNo, row.amountCents])).toEqual([
    ['4471', 1000],
    ['', 25_000],
    [TICKET_A, -31_860],
    [TICKET_B, -500],
  ]);
});

test('a row without a ticket number that equals the previous row is not a subtotal', async () => {
  expect(await parseInvoice(`${HEADER}\n${FIRST_ROW}\n,36.0,8.85,318.60`)).toHaveLength(2);
});

test('an undecodable truck name is rejected with the format to save in', async () => {
  const file = Buffer.from(`${HEADER},Truck\n${FIRST_ROW},Pe\xf1a 2`, 'latin1');
  expect(await parseInvoice(file)).toEqual([
    { row: 2, message: expect.stringContaining('CSV UTF-8') },
  ]);
});

test.each([
  [`${TICKET_A},,,lots`, 'Amount “lots” is not a number.'],
  [`${TICKET_A},,,`, 'Amount is empty.'],
  [`${TICKET_A},,,1.234`, 'could be thousands or decimals'],
  [`${TICKET_A},,,$1,234.50`, 'more cells than headings'],
  [`${TICKET_A},9999999999,9999999999,`, 'too large'],
])('the row %s is rejected with its cause', async (row, message) => {
  expect(await parseInvoice(`${HEADER}\n${row}`)).toEqual([
    { row: 2, message: expect.stringContaining(message) },
  ]);
});

test('the admin command previews an invoice with no database', () => {
  const directory = mkdtempSync(join(tmpdir(), 'invoice-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  writeFileSync(join(directory, 'bill.csv'), CANONICAL_CSV);
  const { stdout } = spawnSync(
    'npm',
    ['run', '-s', 'admin', '--', 'preview', 'invoice', join(directory, 'bill.csv')],
    {
      encoding: 'utf8',
      env: { ...process.env, DATABASE_URL: '' },
    },
  );
  expect(JSON.parse(stdout)).toEqual(EXPECTED_ROWS);
});
