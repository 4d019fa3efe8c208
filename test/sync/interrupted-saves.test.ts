import { expect, test } from 'vitest';
import { copyContents } from '../../dev/stand-ins/storage';
import { goOffline, openField, statusOf, sync } from './field';

const { world, newCrew } = await openField();

test('facts saved together are all queued or all absent after a kill at any write', async () => {
  const { crew, truckId, load } = await newCrew();
  const admin = await world.phoneOf(crew.admin);
  goOffline(admin);
  const queuedCounts = new Set<number>();

  for (let writeCount = 0, isComplete = false; !isComplete; writeCount++) {
    const ticketIds = [await load(admin, truckId), await load(admin, truckId)];
    const voids = ticketIds.map((ticketId) => ({
      id: admin.client.newId(),
      body: { type: 'voided', ticketId, reason: 'Private road' } as const,
    }));
    const pendingBefore = statusOf(admin).pending;
    admin.killAfterWrites(writeCount);
    await Promise.allSettled([admin.client.recorder.recordMany(voids)]);
    isComplete = admin.isAlive();
    admin.restart();
    queuedCounts.add(statusOf(admin).pending - pendingBefore);
  }

  expect(queuedCounts).toEqual(new Set([0, 2]));
});

// A form that reopened with that id would have its next save discarded as a double tap.
test('a store rollback does not restore the draft of a ticket that was sent', async () => {
  const { loader, truckId, load } = await newCrew();
  const factId = loader.client.newId();
  loader.client.drafts.set('form', { id: factId });
  const snapshot = copyContents(loader.contents);
  await load(loader, truckId, {}, factId);
  await sync(loader);

  loader.contents.own = snapshot.own;
  loader.restart();

  expect(loader.client.drafts.get('form')).toBeUndefined();
});
