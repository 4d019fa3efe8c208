import { isOutside } from '@debris/core/places/boundary';
import { expect, test } from 'vitest';
import { COUNTY, CURB, OUTSIDE } from '../support/county';
import type { Phone } from '../support/phone';
import { goOffline, openField, sync } from './field';

const { world, newCrew } = await openField();

/** Contains `OUTSIDE` but not `CURB`. */
const MOVED_COUNTY = {
  ...COUNTY,
  coordinates: [[COUNTY.coordinates[0][0].map(([lng, lat]) => [lng, lat + 0.4])]],
};

const findOutsidePoints = ({ client }: Phone) =>
  [CURB, OUTSIDE].filter(client.data.isOutsideBoundary);

const pushBoundary = ({ admin, projectId }, geometry, baseVersion: number) =>
  admin.push(admin.edit('boundary', projectId, { geometry }, baseVersion));

function corruptCachedValue({ contents }: Phone, keySuffix: string) {
  const key = [...contents.cache.keys()].find((candidate) => candidate.endsWith(keySuffix));
  expect(key).toBeDefined();
  contents.cache.set(key, '{');
}

test('the check uses a boundary as soon as it is pulled', async () => {
  const { crew, loader } = await newCrew();
  expect(findOutsidePoints(loader)).toEqual([OUTSIDE]);

  await pushBoundary(crew, MOVED_COUNTY, 1);
  await sync(loader);

  expect(findOutsidePoints(loader)).toEqual([CURB]);
});

test('the check uses a boundary edit that has not been sent', async () => {
  const { crew } = await newCrew();
  const admin = await world.phoneOf(crew.admin);
  goOffline(admin);

  await admin.client.edits.save('boundary', crew.projectId, { geometry: MOVED_COUNTY }, 1);

  expect(findOutsidePoints(admin)).toEqual([CURB]);
});

test.each(['|boundary', '|boundaryIndex|ranges', '|boundaryIndex|0|0'])(
  'the check is correct when the cached value %s is corrupt',
  async (keySuffix) => {
    const { loader } = await newCrew();

    corruptCachedValue(loader, keySuffix);
    loader.restart();

    expect(findOutsidePoints(loader)).toEqual([OUTSIDE]);
  },
);

test('the check agrees with the cached boundary after a kill at any write of a pull', async () => {
  const { crew, loader } = await newCrew();
  let wasKilled = true;
  for (let writeCount = 0; wasKilled; writeCount++) {
    await sync(loader);
    await pushBoundary(crew, writeCount % 2 === 0 ? MOVED_COUNTY : COUNTY, writeCount + 1);

    loader.killAfterWrites(writeCount);
    await loader.client.sync.syncNow();
    wasKilled = !loader.isAlive();
    loader.restart();

    const boundary = loader.client.data.boundary();
    const expectedPoints = [CURB, OUTSIDE].filter((point) => isOutside(boundary, point));
    expect(findOutsidePoints(loader)).toEqual(expectedPoints);
  }
});
