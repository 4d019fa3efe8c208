import { ALL_KINDS } from '@debris/core/tickets/work';
import { afterAll, expect, test } from 'vitest';
import { createWorld } from '../support/phone-world';
import { FAULTS } from './day';
import { simulate } from './run';

const world = await createWorld();
afterAll(world.stop);

const NONE = { lost: [], duplicated: [], diverged: [], refused: [], stuck: [] };

test('with every fault at once, every kind of ticket arrives once and all phones agree', async () => {
  const { failures, jobs } = await simulate(world, 1, FAULTS);
  expect(failures).toEqual(NONE);
  expect(new Set(jobs.map(({ kind }) => kind))).toEqual(new Set(ALL_KINDS));
});

test('with sound hardware no good load is refused, and a seed replays event for event', async () => {
  const faults = ['partitions', 'badRequests', 'kills', 'skewedClocks'] as const;
  const [first, again] = [await simulate(world, 2, faults), await simulate(world, 2, faults)];
  expect(first).toMatchObject({ failures: NONE, hardwareWorked: true });
  expect(again.story).toEqual(first.story);
});
