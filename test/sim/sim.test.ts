import { ALL_KINDS } from '@debris/core/tickets/work';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createWorld } from '../support/phone-world';
import { FAULTS } from './day';
import { runSimulation } from './run';

const world = await createWorld();
afterAll(world.stop);

const NONE = { lost: [], duplicated: [], diverged: [], refused: [], stuck: [] };

describe('a run with every fault enabled', () => {
  let result: Awaited<ReturnType<typeof runSimulation>>;
  beforeAll(async () => {
    result = await runSimulation(world, 1, FAULTS);
  });

  test('loses, duplicates and miscounts nothing', () => {
    expect(result.failures).toEqual(NONE);
  });

  test('includes every ticket kind', () => {
    expect(new Set(result.jobs.map(({ kind }) => kind))).toEqual(new Set(ALL_KINDS));
  });

  test.each([
    ['a partition', /loses signal/],
    ['a lost request', /request is lost/],
    ['a lost response', /request loses its reply/],
    ['a repeated request', /request is repeated/],
    ['a kill', /starts the app again/],
    ['a store failure', /store is (emptied|rolled back)/],
    ['a torn tag write', /the tag write fails/],
    ['a failed print', /the print fails/],
    ['clock skew', /clock is skewed/],
    ['a clock change', /clock moves/],
    ['a revoked session', /sign-in is ended/],
    ['a server restart', /the server restarts/],
    ['a restore', /the server is restored/],
  ])('injects %s', (_fault, logPattern) => {
    expect(result.story.join('\n')).toMatch(logPattern);
  });
});

test('with sound hardware no good load is refused, and a seed replays event for event', async () => {
  const faults = ['partitions', 'badRequests', 'kills', 'skewedClocks'] as const;
  const [first, again] = [
    await runSimulation(world, 2, faults),
    await runSimulation(world, 2, faults),
  ];
  expect(first).toMatchObject({ failures: NONE, hardwareWorked: true });
  expect(again.story).toEqual(first.story);
});
