import { DAY, HOUR, MINUTE } from '@debris/core/time';
import { afterAll, expect, test } from 'vitest';
import { createCrew } from '../../../../test/support/crew';
import { placardOf } from '../../../../test/support/facts';
import { officeOf } from '../../../../test/support/office';
import { startServer } from '../../../../test/support/server';

// Late evening in New York, when it is already tomorrow in UTC.
let now = Date.parse('2026-11-03T03:00Z');
const server = await startServer({ now: () => now });
afterAll(server.stop);

test('the overview counts payable tickets by the project’s day, and keeps kinds apart', async () => {
  const { projectId, admin, certifier, loader, tower, siteIds } = await createCrew(server);
  const truck = certifier.facts.certified({ at: now - 9 * DAY });
  await certifier.push(truck);
  async function trip(hoursAgo: number, percent: number, load = {}, close = {}) {
    const opened = loader.facts.opened(truck, { at: now - hoursAgo * HOUR, ...load });
    await loader.push(opened);
    await tower.push(
      tower.facts.closed(opened, percent, { at: opened.at + 30 * MINUTE, ...close }),
    );
    return opened.ticketId;
  }
  const haulOut = { siteId: siteIds.dump, job: { work: 'haulOut', truck: placardOf(truck) } };
  const measure = { by: 'weight', grossLb: 50_000, tareLb: 30_000, receiptNo: '1' };
  await trip(30, 100);
  await trip(8, 80);
  await trip(7, 100, { position: null });
  await admin.push(
    admin.facts.any({ type: 'voided', ticketId: await trip(6, 100), reason: 'Test' }),
  );
  await trip(5, 40, haulOut, { siteId: siteIds.landfill });
  await trip(4, 0, haulOut, { siteId: siteIds.landfill, measure });

  const overview = await officeOf(admin, projectId).overview();
  expect(overview.today).toBe('2026-11-02');
  expect(overview.contractors.map(Object.values)).toEqual([
    ['haulOut', 'Gulf Hauling', 1, 1000, 1, 1000],
    ['haulOutByWeight', 'Gulf Hauling', 1, 1000, 1, 1000],
    ['load', 'Gulf Hauling', 2, 4500, 1, 2000],
  ]);
  expect(overview.sites.at(-1)).toMatchObject({ key: siteIds.dump, quantity: 4500 });
  expect(overview.days.filter(({ kind }) => kind === 'load')).toEqual([
    { day: '2026-11-01', kind: 'load', quantity: 2500 },
    { day: '2026-11-02', kind: 'load', quantity: 2000 },
  ]);
  expect(overview.balances).toEqual([
    {
      siteId: siteIds.dump,
      inCy: 4500,
      inTons: 0,
      outCy: 1000,
      outTons: 1000,
      groundCy: 1130,
      burnedCy: 230,
    },
  ]);
});

test('a phone goes quiet sooner when it is known to hold unsent work', async () => {
  const { projectId, admin, certifier, loader, tower } = await createCrew(server);
  for (const person of [admin, certifier, tower]) await person.pull();
  await loader.ask(
    `query ($projectId: UUID!) { pull(projectId: $projectId, unsent: 4) { cursor } }`,
    { projectId },
  );
  await certifier.ask('mutation { signOut }');
  async function quietAfter(hours: number) {
    now += hours * HOUR;
    return (await officeOf(admin, projectId).overview()).quietPhones.map(Object.values);
  }
  expect(await quietAfter(1)).toEqual([]);
  expect(await quietAfter(12)).toEqual([[loader.deviceId, 4]]);
  expect(await quietAfter(4)).toEqual([
    [loader.deviceId, 4],
    [tower.deviceId, 0],
  ]);
});
