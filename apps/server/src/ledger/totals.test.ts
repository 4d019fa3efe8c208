import { MINUTE } from '@debris/core/time';
import { afterAll, describe, expect, test } from 'vitest';
import { PROJECT_VALUES } from '../../../../test/support/county';
import { createCrew } from '../../../../test/support/crew';
import { startServer } from '../../../../test/support/server';
import { readTotals } from './totals';

const server = await startServer();
afterAll(server.stop);

test('totals follow closes, holds, voids and a change of time zone', async () => {
  const { projectId, admin, certifier, loader, tower } = await createCrew(server);
  const truck = certifier.facts.certified({ at: Date.parse('2026-10-30') });
  // Either side of New York's midnight, at both ends of the 25-hour day.
  const closes = ['11-01T03:59', '11-01T04:40', '11-02T04:59', '11-02T05:40'].map((time) =>
    Date.parse(`2026-${time}Z`),
  );
  const loads = closes.map((at) => loader.facts.opened(truck, { at: at - 30 * MINUTE }));
  await loader.push(...loads);
  await tower.push(
    ...loads.map((load, n) => tower.facts.closed(load, 20 * (n + 1), { at: closes[n] })),
  );
  const byDay = async () =>
    (await readTotals(server.db, projectId, ['day'], { from: '2026-10-01' })).map((t) => [
      t.day,
      t.quantity,
    ]);

  expect(await byDay()).toEqual([]);
  await certifier.push(truck);
  expect(await byDay()).toEqual([
    ['2026-10-31', 500],
    ['2026-11-01', 2500],
    ['2026-11-02', 2000],
  ]);

  await admin.push(
    admin.facts.any({ type: 'voided', ticketId: loads[1].ticketId, reason: 'Test' }),
  );
  expect(await readTotals(server.db, projectId, [])).toEqual([
    { kind: 'load', tickets: 3, quantity: 4000 },
  ]);
  expect(await readTotals(server.db, projectId, ['contractor'], { to: '2026-11-01' })).toEqual([
    { kind: 'load', contractor: 'Gulf Hauling', tickets: 2, quantity: 2000 },
  ]);

  await admin.push(admin.edit('project', projectId, { ...PROJECT_VALUES, timeZone: 'UTC' }, 1));
  expect(await byDay()).toEqual([
    ['2026-11-01', 500],
    ['2026-11-02', 3500],
  ]);
});

describe('in a time zone that Node knows and PostgreSQL does not', () => {
  const values = { ...PROJECT_VALUES, timeZone: 'US/Pacific-New' };
  /** One minute before midnight on the Pacific coast. */
  const closeAt = Date.parse('2026-11-03T07:59Z');
  const expectedTotals = [{ kind: 'load', day: '2026-11-02', tickets: 1, quantity: 2000 }];

  async function pushTrip({ certifier, loader, tower }) {
    const truck = certifier.facts.certified({ at: Date.parse('2026-10-30') });
    const load = loader.facts.opened(truck, { at: closeAt - 30 * MINUTE });
    await certifier.push(truck);
    await loader.push(load);
    await tower.push(tower.facts.closed(load, 80, { at: closeAt }));
  }
  const setTimeZone = ({ admin, projectId }) =>
    admin.push(admin.edit('project', projectId, values, 1));
  const readDailyTotals = ({ projectId }) =>
    readTotals(server.db, projectId, ['day'], { from: '2026-10-01' });

  test('a close is added to its local day', async () => {
    const crew = await createCrew(server);
    await setTimeZone(crew);
    await pushTrip(crew);
    expect(await readDailyTotals(crew)).toEqual(expectedTotals);
  });

  test('existing totals are rebuilt', async () => {
    const crew = await createCrew(server);
    await pushTrip(crew);
    await setTimeZone(crew);
    expect(await readDailyTotals(crew)).toEqual(expectedTotals);
  });
});
