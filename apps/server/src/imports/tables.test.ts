import { describeRowError } from '@debris/core/imports/preview';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { bytesOf, workbookOf, zipOf } from '../../../../test/support/import-files';
import { readMembers } from './members';
import { readSites } from './sites';

async function read(reader, content, choices) {
  const { rows, errors } = await reader(bytesOf(content), choices);
  return { values: rows.map(({ values }) => values), errors: errors.map(describeRowError) };
}

const CSV = 'name,kind,lat,lng,radius\n"Peña Rd, north",loading,26.64,-81.87,1500\n';
const SHEET = [
  ['name', 'kind', 'lat', 'lng', 'radius'],
  ['Peña Rd, north', 'loading', 26.64, -81.87, 1500],
];
const SITE = {
  name: 'Peña Rd, north',
  kind: 'loading',
  lat: 26.64,
  lng: -81.87,
  radiusM: 1500,
  temporary: false,
};

describe('a table', () => {
  test.each(
    Object.entries({
      clean: CSV,
      'a byte order mark and CRLF': `\ufeff${CSV.replaceAll('\n', '\r\n')}`,
      'UTF-16': Buffer.from(`\ufeff${SHEET.map((row) => row.join('\t')).join('\r\n')}`, 'utf16le'),
      'semicolons and decimal commas':
        'sep=;\nName;Kind;Lat;Lng;Radius\nPeña Rd, north;Loading;26,64;-81,87;1500',
      'titles and blank rows': `Site\nAs of January 7, 2027,,,,,\n\n${CSV}\n,,,,\n`,
      'a row of totals': `${CSV}Total,,,,1500`,
      'scientific and accounting formats': CSV.replace('26.64,-81.87', '2.664E+01,(81.87)'),
      'two lists pasted together': CSV + CSV,
      'other headings, order and spelling':
        ' Longitude (W) , Notes, SITE_NAME, Site Type, Latitude, Radius (km)\n81.87 W, 5" pipe, "Peña Rd, north", LOADING SITE , 26°38\'24"N, 1.5',
      'coordinates in one cell':
        'Site,Type,Lat/Long,Radius\n"Peña Rd, north",load,"26.64, -81.87","4,921 ft"',
      'a workbook with a cover sheet': workbookOf({
        Cover: [['Sites']],
        List: [['Sites'], [], ...SHEET],
      }),
    }),
  )('reads the same with %s', async (_, content) => {
    expect(await read(readSites, content)).toEqual({ values: [SITE], errors: [] });
  });

  test('with unknown headings reads once its columns are chosen by hand', async () => {
    const content = CSV.replace(
      'name,kind,lat,lng,radius',
      'Lugares\nLugar,Clase,Norte,Oeste,Radio',
    );
    expect((await read(readSites, content)).errors).toContain('No column is headed “Name”.');
    const columns = { name: 0, kind: 1, lat: 2, lng: 3, radius: 4 };
    expect(await read(readSites, content, { columns })).toEqual({ values: [SITE], errors: [] });
  });

  test('in a workbook with a chart sheet is read', async () => {
    const entries = unzipSync(workbookOf({ Chart: [], List: SHEET }));
    const path = 'xl/_rels/workbook.xml.rels';
    const relationships = strFromU8(entries[path]).replace('/worksheet"', '/chartsheet"');

    const result = await read(readSites, zipOf({ ...entries, [path]: relationships }));

    expect(result).toEqual({ values: [SITE], errors: [] });
  });

  test('with no headings keeps its first row', async () => {
    const content = 'a@x.example,loader\nb@x.example,tower,Tower 1\nc@x.example,admin';
    const { values } = await read(readMembers, content, { columns: { email: 0, role: 1 } });
    expect(values.map(({ email }) => email[0])).toEqual(['a', 'b', 'c']);
  });

  test('does not choose between two columns of one heading', async () => {
    const { errors } = await read(readMembers, 'Email,Role,E-mail\na@x.example,admin,b@x.example');
    expect(errors).toEqual(['Several columns could be “E-mail”.']);
  });

  test('in another encoding is never taken garbled', async () => {
    const { values, errors } = await read(readSites, Buffer.from(CSV, 'latin1'));
    expect([values, errors]).toEqual([[], [expect.stringMatching(/^Row 2: .* CSV UTF-8/)]]);
  });

  test.each([
    ['is empty', ' \n\n'],
    ['Row 3: a quotation mark', `${CSV}"Yard,loading,26,-81,10\nPit,loading,26,-81,10`],
    ['old Excel file', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
    ['not a table', '%PDF-1.7'],
    ['not a spreadsheet', zipOf({ 'content.xml': '<a/>' })],
    ['damaged', workbookOf({ List: SHEET }).slice(0, 300)],
    ['“North” and “South” both', workbookOf({ North: SHEET, South: SHEET })],
    ['more than 2,000 rows', CSV + 'Yard,loading,26,-81,10\n'.repeat(2000)],
    ['more than 100 MB', zipOf({ 'xl/workbook.xml': new Uint8Array(100_000_001) })],
  ])('is refused with "%s"', async (message, content) => {
    await expect(read(readSites, content)).rejects.toThrow(message);
  });
});

test('each bad site is named by its row in the spreadsheet', async () => {
  const { values, errors } = await read(
    readSites,
    [
      'Sites',
      'name,kind,lat,lng,radius,scale',
      '"Fair\ngrounds",DMS,26.7,-81.8,,yes',
      '',
      ',loading,26.7,-81.8',
      'B,quarry,26.7,-81.8',
      'C,loading,-81.8,26.7',
      'D,loading,north,-81.8',
      'E,loading,26.7,-81.8,5',
      'F,disposal,26.7,-81.8,,maybe',
      'fair grounds,disposal,26.9,-81.8',
      'G,loading,26,7,-81,8,100',
    ].join('\n'),
  );
  expect(values).toEqual([
    {
      name: 'Fair grounds',
      kind: 'disposal',
      lat: 26.7,
      lng: -81.8,
      temporary: true,
      weighs: true,
    },
  ]);
  expect(errors).toEqual([
    'Row 5: Name is empty.',
    'Row 6: Kind “quarry”: write loading, disposal or temporary.',
    'Row 7: Latitude and longitude look swapped.',
    'Row 8: Latitude “north”: write degrees, such as 26.6406.',
    'Row 9: Radius “5”: 10–50,000 m.',
    'Row 10: Scale “maybe”: write yes or no.',
    'Row 11: Row 3 has the same site with other details.',
    expect.stringContaining('Row 12: There are more cells than headings.'),
  ]);
});

describe('members', () => {
  test('are read as people write them', async () => {
    const content = [
      'First Name,Last Name,Email Address,Position',
      'Loader,Peña, Loader1@County.example ,Load Monitor',
      ',,Tower 1 <tower1@county.example>,tower',
      ',,mailto:audit@county.example,Read-only',
    ].join('\n');
    expect((await read(readMembers, content)).values).toEqual([
      { email: 'loader1@county.example', displayName: 'Loader Peña', role: 'loadMonitor' },
      { email: 'tower1@county.example', displayName: 'Tower 1', role: 'disposalMonitor' },
      { email: 'audit@county.example', displayName: 'audit', role: 'auditor' },
    ]);
  });

  test('get no role by a guess, and no two roles', async () => {
    const content =
      'email,role\na@x.example,monitor\nb@x.example,admin\nB@x.example,auditor\nc,admin';
    expect((await read(readMembers, content)).errors).toEqual([
      expect.stringContaining('Row 2: Role “monitor”: write one of Project admin,'),
      'Row 4: Row 3 has the same e-mail address with other details.',
      'Row 5: E-mail “c”: Not an e-mail address.',
    ]);
  });
});
