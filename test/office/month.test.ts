import { DAY, HOUR } from '@debris/core/time';
import { afterAll, expect, test } from 'vitest';
import { createCrew } from '../support/crew';
import { officeOf } from '../support/office';
import { startServer } from '../support/server';
import { EYES, FIRST_MORNING, simulateMonth } from './month';

// Everyone signs in a few days into the month, so that the tokens outlast it.
let now = FIRST_MORNING + 5 * DAY;
const server = await startServer({ now: () => now });
afterAll(server.stop);

test('in a month every planted fraud is flagged, and under 1% of honest trips', async ({
  annotate,
}) => {
  const { projectId, admin, certifier, loader, add } = await createCrew(server);
  const loaders = [loader, await add('loadMonitor')];
  const towers = await Promise.all(EYES.map(() => add('disposalMonitor')));
  const { days, planted } = simulateMonth('month', { admin, certifier, loaders, towers });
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

  const flagged = async (flag) => new Set((await search({ flag })).map(({ id }) => id));
  const ticketsWhere = (test) => [...planted].flatMap(([id, frauds]) => (test(frauds) ? id : []));
  const kinds = new Set([...planted.values()].flat());
  expect(kinds.size).toBe(6);
  for (const kind of kinds) {
    const [frauds, found] = [ticketsWhere((frauds) => frauds.includes(kind)), await flagged(kind)];
    const missed = frauds.filter((id) => !found.has(id));
    await annotate(`${kind}: ${frauds.length - missed.length} of ${frauds.length} flagged`);
    expect(missed, kind).toEqual([]);
  }

  const [honest, waiting] = [
    ticketsWhere((frauds) => frauds.length === 0),
    await flagged('waiting'),
  ];
  const wronged = honest.filter((id) => waiting.has(id));
  await annotate(`honest: ${wronged.length} of ${honest.length} flagged`);
  expect(wronged.length / honest.length).toBeLessThan(0.01);
});
