import { expect, test } from 'vitest';
import { HAULED_RULES } from '../tickets/work';
import { likelyWork, pickSite, sitesFor, siteTotals } from './sites';

const at = (lat) => ({ lat, lng: -81.8, accuracyM: 5 });
const site = (id, lat, more) => [
  id,
  { id, name: id, ...at(lat), radiusM: 300, kind: 'loading', active: true, ...more },
];
const sites = new Map([
  site('north', 26.7),
  site('south', 26.5),
  site('retired', 26.55, { active: false }),
  site('yard', 26.6, { kind: 'disposal', temporary: true }),
]);

test('the site is the chosen one, else the nearest, else the last used, and never a guess', () => {
  const pick = (position, clues = {}) =>
    pickSite(sitesFor({ sites }, HAULED_RULES.load.startsAt, position), { position, ...clues })?.id;
  expect(pick(at(26.55), { chosenId: 'north' })).toBe('north');
  expect(pick(at(26.55), { lastUsedId: 'north', chosenId: 'yard' })).toBe('south');
  expect(pick(null, { lastUsedId: 'south' })).toBe('south');
  expect(pick(null)).toBeUndefined();
});

test('haul-out is assumed only inside a temporary site of a project that hauls out', () => {
  const work = (used, lat) => likelyWork({ sites, project: { work: used } }, at(lat));
  expect(work(['load', 'haulOut'], 26.6)).toBe('haulOut');
  expect(work(['load', 'haulOut'], 26.61)).toBe('load');
  expect(work(['load'], 26.6)).toBe('load');
});

test('a site’s total keeps kinds and held loads apart, and leaves out void ones', () => {
  const load = { kind: 'load', status: 'closed', disposalSiteId: 'yard', at: 5, quantity: 2000 };
  const others = [{ status: 'void' }, { at: 10 }, { disposalSiteId: 'landfill' }];
  const tickets = [{ held: true }, {}, { quantity: 1450 }, { kind: 'haulOut' }, ...others];
  expect(
    siteTotals(
      tickets.map((ticket) => ({ ...load, ...ticket })),
      'yard',
      { from: 0, to: 10 },
    ),
  ).toEqual([
    { kind: 'load', held: false, loads: 2, quantity: 3450 },
    { kind: 'haulOut', held: false, loads: 1, quantity: 2000 },
    { kind: 'load', held: true, loads: 1, quantity: 2000 },
  ]);
});
