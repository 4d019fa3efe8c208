import fc from 'fast-check';
import { expect, test } from 'vitest';
import { volumeQuantity } from '../tickets/quantity';
import { createRowChecker } from './check-rows';
import { amountOf, formatMoney } from './money';
import { pricing } from './price';
import { rateSchema } from './rate';

const createRate = (bands, overrides = {}) => ({
  kind: 'load',
  debrisTypeId: null,
  contractor: null,
  perStump: false,
  bands: bands.map(([upTo, cents]) => ({ upTo, cents })),
  ...overrides,
});
const LOAD = {
  kind: 'load',
  status: 'closed',
  held: false,
  quantity: volumeQuantity({ capacityCy: 48, handLoaded: false, noTailgate: false }, 75),
  debrisTypeId: 'veg',
  contractor: 'Gulf Hauling',
  distance: 47,
  measure: null,
  findings: [],
};
const getPrice = pricing([
  createRate([
    [150, 885],
    [300, 995],
  ]),
]);

test('48 CY at 75% and $8.85 is $318.60', () => {
  expect(formatMoney(getPrice(LOAD).amountCents)).toBe('$318.60');
});

test('half a cent rounds away from zero', () => {
  expect([amountOf(1450, 885), amountOf(-1450, 885)]).toEqual([12_833, -12_833]);
});

test('every amount is the nearest cent to the exact product', () => {
  fc.assert(
    fc.property(fc.nat(1e9), fc.nat(1e7), (quantity, rateCents) => {
      const expectedCents = (BigInt(quantity) * BigInt(rateCents) + 50n) / 100n;
      expect(BigInt(amountOf(quantity, rateCents))).toBe(expectedCents);
    }),
  );
});

test.each([
  [0, 'Up to 15 miles'],
  [150, 'Up to 15 miles'],
  [154, 'Over 15 to 30 miles'],
  [300, 'Over 15 to 30 miles'],
])('%i tenths of a mile is in the band "%s"', (distance, band) => {
  expect(getPrice({ ...LOAD, distance }).band).toBe(band);
});

test.each([
  [{ distance: 301 }, '30.1 miles is beyond the last band of its rate.'],
  [{ distance: null }, 'Its rate goes by distance, which is not known.'],
  [{ kind: 'haulOut' }, 'No rate covers this work, debris type and contractor.'],
])('%o has no rate rather than a price of zero', (changes, why) => {
  expect(getPrice({ ...LOAD, ...changes })).toEqual({ is: 'noRate', why });
});

test.each([{ held: true }, { status: 'void' }, { status: 'open' }, { quantity: null }])(
  '%o has no price',
  (changes) => {
    expect(getPrice({ ...LOAD, ...changes })).toEqual({ is: 'notPayable' });
  },
);

test('the most specific rate applies, however the contractor is spelled', () => {
  const scopes = [
    { contractor: 'GULF-HAULING', debrisTypeId: 'veg' },
    { contractor: 'gulf hauling' },
    { debrisTypeId: 'veg' },
    {},
  ];
  const rates = scopes.map((scope, index) => createRate([[null, index]], scope));
  const prices = rates.map((_, start) => pricing(rates.slice(start))(LOAD));
  expect(prices.map(({ rateCents }) => rateCents)).toEqual([0, 1, 2, 3]);
});

test('a flat rate applies without a distance', () => {
  const getFlatPrice = pricing([createRate([[null, 885]])]);
  expect(getFlatPrice({ ...LOAD, distance: null }).amountCents).toBe(31_860);
});

test('a stump is paid in its size band, by the yard or by the piece', () => {
  const stump = {
    ...LOAD,
    kind: 'stump',
    quantity: 930,
    distance: null,
    measure: { by: 'unit', sizeIn: 36, count: 1 },
  };
  const getStumpPrice = (perStump) =>
    pricing([
      createRate(
        [
          [35, 1000],
          [48, 2000],
        ],
        { kind: 'stump', perStump },
      ),
    ])(stump);
  expect(getStumpPrice(false)).toMatchObject({
    amountCents: 18_600,
    per: 'CY',
    band: 'Over 35 to 48 in',
  });
  expect(getStumpPrice(true)).toMatchObject({ amountCents: 2000, per: 'stump' });
});

test.each([
  [
    createRate([
      [300, 1],
      [150, 1],
    ]),
    'More than the band before',
  ],
  [
    createRate([
      [null, 1],
      [150, 1],
    ]),
    'Only the last band can have no limit',
  ],
  [createRate([[150, 1]], { kind: 'whiteGoods' }), 'This kind of work has no bands'],
])('invalid bands are rejected (%#)', (values, message) => {
  expect(rateSchema.safeParse(values).error.issues[0].message).toBe(message);
});

/** Checks one row per amount against two tickets that share a number: $318.60 and $177.00. */
function checkAmounts(amounts) {
  const tickets = [3600, 2000].map((quantity) => ({
    ...LOAD,
    id: `${quantity}`,
    quantity,
    paid: null,
  }));
  const netCents = amounts.reduce((sum, cents) => sum + cents, 0);
  const netOfCredits = new Map(amounts.some((cents) => cents < 0) ? [['A', netCents]] : []);
  const checkRow = createRowChecker({
    invoice: { contractor: '' },
    priceOf: getPrice,
    netOfCredits,
    previouslyBilled: new Map(),
  });
  const row = { ticketNo: 'A', truck: '', quantity: null, distance: null, rateCents: null };
  const lines = amounts.map((amountCents, index) =>
    checkRow({ ...row, row: index, amountCents }, tickets),
  );
  return {
    netCents,
    lines,
    approvedCents: lines.reduce((sum, line) => sum + line.approvedCents, 0),
  };
}

test('tickets that share a number are each matched once', () => {
  const { lines } = checkAmounts([17_700, 31_860, 31_860]);
  expect(lines.map(({ verdict }) => verdict)).toEqual(['match', 'match', 'repeat']);
});

test('the approved amount never exceeds the billed amount or the value of the tickets', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -40_000, max: 60_000 })), (amounts) => {
      const { netCents, approvedCents } = checkAmounts(amounts);
      expect(approvedCents).toBeGreaterThanOrEqual(0);
      expect(approvedCents).toBeLessThanOrEqual(Math.min(Math.max(netCents, 0), 31_860 + 17_700));
    }),
  );
});
