import { DAY, HOUR } from '@debris/core/time';
import { afterAll, expect, test } from 'vitest';
import { createCrew } from '../support/crew';
import { officeOf } from '../support/office';
import { startServer } from '../support/server';
import { MONITOR_BIASES, FIRST_MORNING, simulateMonth } from './month';

const SEED = process.env.MONTH_SEED ?? 'month';

// Everyone signs in a few days into the month, so that the tokens outlast it.
let now = FIRST_MORNING + 5 * DAY;
const server = await startServer({ now: () => now });
afterAll(server.stop);

test('in a month every planted fraud is flagged, and under 1% of honest trips', async ({
  annotate,
}) => {
  const { projectId, admin, certifier, loader, add } = await createCrew(server);
  const loaders = [loader, await add('loadMonitor')];
  const towers = await Promise.all(MONITOR_BIASES.map(() => add('disposalMonitor')));
  const { days, planted } = simulateMonth(SEED, { admin, certifier, loaders, towers });
  const { queue, search } = officeOf(admin, projectId);

  for (const [day, facts] of days.entries()) {
    now = FIRST_MORNING + day * DAY + 13 * HOUR;
    await Promise.all(
      [certifier, ...towers, ...loaders, admin].map((person) =>
        person.push(...facts.filter(({ authorId }) => authorId === person.memberId)),
      ),
    );
    await queue();
  }
  now += DAY;

  const findFlaggedIds = async (flag) => new Set((await search({ flag })).map(({ id }) => id));
  const filterTicketIds = (predicate) =>
    [...planted].flatMap(([id, frauds]) => (predicate(frauds) ? id : []));
  const kinds = new Set([...planted.values()].flat());
  expect(kinds.size).toBe(6);
  for (const kind of kinds) {
    const [frauds, flaggedIds] = [
      filterTicketIds((frauds) => frauds.includes(kind)),
      await findFlaggedIds(kind),
    ];
    const falseNegatives = frauds.filter((id) => !flaggedIds.has(id));
    await annotate(`${kind}: ${frauds.length - falseNegatives.length} of ${frauds.length} flagged`);
    expect(falseNegatives, kind).toEqual([]);
  }

  const [honest, waiting] = [
    filterTicketIds((frauds) => frauds.length === 0),
    await findFlaggedIds('waiting'),
  ];
  const falsePositives = honest.filter((id) => waiting.has(id));
  await annotate(`honest: ${falsePositives.length} of ${honest.length} flagged`);
  expect(falsePositives.length / honest.length).toBeLessThan(0.01);
});
