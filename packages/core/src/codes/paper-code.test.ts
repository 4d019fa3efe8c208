import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadSummarySchema } from '../facts/ticket-facts';
import { makeTicketId } from '../tickets/ticket-id';
import { truckSummarySchema } from '../trucks/summary';
import { decodePaper, encodePaper } from './paper-code';

const PROJECT = '5b0e7c1a-92d4-4f6b-8a3e-0c1d2e3f4a5b';
const TRUCK = {
  truckId: '3f2a9c10-7b4e-4d21-9a55-6c7d8e9f0a1b',
  certificationId: 'c4d5e6f7-0819-4a2b-8c3d-4e5f60718293',
  contractor: 'Peña Hauling',
  truckNumber: 'T-104',
  plate: 'FL 83KQ2',
  driverName: 'Nguyễn',
  handLoaded: false,
  noTailgate: true,
  capacityCy: 25,
  certifiedAt: 1_799_330_400_123,
  expiresAt: 1_807_106_400_123,
};
const ticketId = '3f2a9c10-7b4e-83bc-84a0-00007b000000';
const load = {
  work: 'haulOut',
  debrisTypeId: 'd0000000-0000-4000-8000-000000000001',
  siteId: 'e0000000-0000-4000-8000-000000000002',
  monitorId: 'f0000000-0000-4000-8000-000000000003',
  at: 1_799_334_000_456,
  point: { lat: 26.640628, lng: -81.872308 },
  outOfBoundary: true,
  address: '2115 Second St',
};

/** Paper like this is in cabs and filing cabinets. Never edit these. */
const FORMAT_1 = [
  [
    { is: 'placard', truck: TRUCK },
    'DOF1:OPZ5NBN36ICV2AJ7FKOBA62OJUQZUVLMPWHJ6CQ3YTK6N5YIDFFCXDB5JZPWA4MCSMAAAGIAAEA2F4DTA55QDJF755PXWVBNGEYDIACGJQQDQM2LKEZAAUDFYOYWCICIMF2WY2LOM4AE4Z3VPHQ3XBLOAA',
  ],
  [
    { is: 'loadCopy', truck: TRUCK, ticketId, load },
    'DOF1:HQZ3TKF36ICV2AR7FKOBA62OJUQZUVLMPWHJ6CQ3YTK6N5YIDFFCXDB5JZPWA4MCSMAAAGIAAEA2F4DTA55QDJF755PXWVBNGEYDIACGJQQDQM2LKEZAAUDFYOYWCICIMF2WY2LOM4AE4Z3VPHQ3XBLOAA7SVHAQPNHIHPEEUAAAA6YAAAAADUAAAAAAAACAACAAAAAAAAAAAAPAAAAAAAAAIAAIAAAAAAAAAAAC6AAAAAAAABAABAAAAAAAAAAAAMA2F4FJ65EACAMWQD2PWHV2JQATEMJRGUQFGZLDN5XGIICTOQAA',
  ],
  [
    {
      is: 'finalCopy',
      truckId: TRUCK.truckId,
      ticketId,
      loadAt: load.at,
      closeAt: 1_799_335_500_789,
    },
    'DOF1:VF65UNV36ICV2AZ7FKOBA62OJUQZUVLMPWHJ6CQ3H4VJYED3J2B3ZBFAAAAHWAAAAAAQDIXQVH3UQANC6DANX5I',
  ],
];
const DAMAGED = { is: 'unreadable', because: 'damaged' };

test.each(FORMAT_1)('format 1 stays as it was printed: example %#', (code, printed) => {
  expect(decodePaper(printed, PROJECT)).toEqual(code);
  expect(encodePaper(code, PROJECT)).toBe(printed);
});

const text = (maxLength) => fc.string({ unit: 'grapheme', minLength: 1, maxLength });
const instant = fc.integer({ min: -1e13, max: 1e13 });
const degrees = (max) => fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((n) => n / 1e6);
/** As a phone holds it: checked when it was typed, and again when it was saved. */
const valid = (schema, fields) =>
  fc
    .record(fields)
    .map((value) => schema.safeParse(schema.safeParse(value).data).data)
    .filter(Boolean);
const anyTruck = valid(truckSummarySchema, {
  truckId: fc.uuid(),
  certificationId: fc.uuid(),
  contractor: text(60),
  truckNumber: text(12),
  plate: text(12),
  driverName: text(60),
  handLoaded: fc.boolean(),
  noTailgate: fc.boolean(),
  capacityCy: fc.integer({ min: 1, max: 200_000 }),
  certifiedAt: instant,
  expiresAt: instant,
});
const anyLoad = valid(loadSummarySchema, {
  work: fc.constantFrom('load', 'haulOut'),
  debrisTypeId: fc.uuid(),
  siteId: fc.uuid(),
  monitorId: fc.uuid(),
  at: instant,
  point: fc.option(fc.record({ lat: degrees(90), lng: degrees(180) })),
  outOfBoundary: fc.boolean(),
  address: fc.oneof(fc.constant(''), text(80)),
});

test('every code comes back exactly, through characters that QR and ZPL take as they are', () => {
  fc.assert(
    fc.property(anyTruck, anyLoad, fc.option(instant), (truck, load, loadAt) => {
      const ticketId = makeTicketId(truck.truckId, { deviceCode: 'ZZ09', sequence: 99_999_999 });
      for (const code of [
        { is: 'placard', truck },
        { is: 'loadCopy', truck, ticketId, load },
        { is: 'finalCopy', truckId: truck.truckId, ticketId, loadAt, closeAt: load.at },
      ]) {
        const printed = encodePaper(code, PROJECT);
        expect(printed).toMatch(/^DOF1:[A-Z2-7]+$/);
        expect(decodePaper(printed, PROJECT)).toEqual(code);
      }
    }),
  );
});

test('a code cut short anywhere is damaged', () => {
  for (const [, printed] of FORMAT_1) {
    for (let end = 'DOF1:'.length; end < printed.length; end++) {
      expect(decodePaper(printed.slice(0, end), PROJECT)).toEqual(DAMAGED);
    }
  }
});

test('a code with characters changed, lost or added is damaged', () => {
  const patch = fc.stringMatching(/^[A-Z2-7]{0,8}$/);
  fc.assert(
    fc.property(
      fc.constantFrom(...FORMAT_1),
      fc.nat(),
      fc.nat(8),
      patch,
      (example, n, cut, put) => {
        const printed = example[1];
        const at = 5 + (n % (printed.length - 5));
        const altered = printed.slice(0, at) + put + printed.slice(at + cut);
        fc.pre(altered !== printed);
        expect(decodePaper(altered, PROJECT)).toEqual(DAMAGED);
      },
    ),
    { numRuns: 3000 },
  );
});

test('random input is text, or damaged if it opens as a code does', () => {
  const noise = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[A-Z2-7]{0,400}$/));
  fc.assert(
    fc.property(noise, (text) => {
      expect(decodePaper(text, PROJECT)).toEqual({ is: 'text', text });
      expect(decodePaper(`DOF1:${text}`, PROJECT)).toEqual(DAMAGED);
    }),
    { numRuns: 1000 },
  );
  expect(decodePaper(`DOF1:${'A'.repeat(1e6)}`, PROJECT)).toEqual(DAMAGED);
  expect(decodePaper('DOF1-7F2A-000123', PROJECT).is).toBe('text');
});

test('a right checksum does not excuse impossible contents', () => {
  const anotherTrucks = ticketId.replace('3f2a', 'aaaa');
  for (const code of [
    { is: 'placard', truck: { ...TRUCK, capacityCy: 0 } },
    { is: 'placard', truck: { ...TRUCK, plate: 'X'.repeat(13) } },
    { is: 'loadCopy', truck: TRUCK, ticketId: anotherTrucks, load },
    { is: 'finalCopy', truckId: TRUCK.truckId, ticketId: anotherTrucks, loadAt: 1, closeAt: 2 },
  ]) {
    expect(decodePaper(encodePaper(code, PROJECT), PROJECT)).toEqual(DAMAGED);
  }
});

test('another project’s paper and a newer app’s are told apart from damage', () => {
  const printed = FORMAT_1[0][1];
  expect(decodePaper(printed, PROJECT.replace(/b$/, 'c')).because).toBe('otherProject');
  expect(decodePaper(printed.replace('DOF1', 'DOF2'), PROJECT).because).toBe('newerFormat');
});

test('a code pasted in lower case or over several lines still reads', () => {
  const [code, printed] = FORMAT_1[1];
  expect(decodePaper(` ${printed.toLowerCase().replace(/.{40}/g, '$&\n')} `, PROJECT)).toEqual(
    code,
  );
});
