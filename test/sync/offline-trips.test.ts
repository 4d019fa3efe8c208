import { encodeTag } from '@debris/core/codes/tag-code';
import { codeOf } from '@debris/core/findings/finding';
import { MINUTE } from '@debris/core/time';
import { readTotals } from '@debris/server/ledger/totals';
import assert from 'node:assert/strict';
import { expect, test } from 'vitest';
import { createTag } from '../../dev/stand-ins/nfc/simulated-tag';
import { bedOf } from '../support/facts';
import type { Phone } from '../support/phone';
import { goOffline, openField, sync } from './field';

const { world, newCrew } = await openField();

/** Reads the `totals` table, which the overview and the reports use. */
async function readTotalQuantity(projectId: string): Promise<number> {
  const totals = await readTotals(world.server.db, projectId, []);
  return totals.reduce((sum, { quantity }) => sum + quantity, 0);
}

const ordersOf = <T>(items: T[]): T[][] =>
  items.length === 0
    ? [[]]
    : items.flatMap((item) =>
        ordersOf(items.filter((i) => i !== item)).map((rest) => [item, ...rest]),
      );

/** A crew whose truck carries a tag and paper, and phones that go by those alone. */
async function newHaul() {
  const field = await newCrew();
  const { certifier, loader, tower, tap, scan, handOver } = field;
  const second = await world.phoneOf(await field.crew.add('loadMonitor'));
  goOffline(certifier, loader, second, tower);
  const tag = createTag({ uid: '04A1B2C3D4E5F6' });
  const truckId = await field.certify(certifier);
  const placard = await field.equip(certifier, truckId, tag);

  async function loadAt(phone: Phone, shown = placard) {
    await world.pass(20 * MINUTE);
    const tapped = await tap(phone, tag);
    expect(tapped.to === 'needPlacard' ? scan(phone, shown) : tapped).toMatchObject({
      to: 'newTicket',
    });
    const entry = { ...field.atCurb, truckId, work: 'load' } as const;
    const saved = await phone.client.scan.openLoad(phone.client.newId(), entry);
    assert(saved.to === 'saved');
    return handOver(phone, saved.ticketId, tag);
  }

  async function dump(loadCopy: string, percentFull: number) {
    await world.pass(20 * MINUTE);
    const route = scan(tower, loadCopy);
    assert(route.to === 'closeTicket');
    await tower.client.scan.close(tower.client.newId(), {
      ...route,
      ...field.atTower(percentFull),
    });
    await handOver(tower, route.ticketId, tag);
    return tower.client.data.ticket(route.ticketId)!;
  }

  return { ...field, second, tag, truckId, loadAt, dump };
}

test('three offline trips give the same tickets in every order of syncing', async () => {
  const outcomes = new Set<string>();
  for (const order of ordersOf(['certifier', 'loader', 'second', 'tower'] as const)) {
    const start = world.clock.now();
    const haul = await newHaul();
    const { loader, second, loadAt, dump } = haul;
    const atTower = [
      await dump(await loadAt(loader), 80),
      await dump(await loadAt(second), 55),
      await dump(await loadAt(loader), 100),
    ];
    expect(atTower.map(({ quantity }) => quantity)).toEqual([2000, 1380, 2500]);

    const tickets = await haul.agreed(...order.map((name) => haul[name]));
    expect(tickets).toMatchObject(
      atTower.map(({ id, quantity }) => ({ id, quantity, findings: [] })),
    );
    // Each order has its own project, so ids are compared by first appearance and times by offset.
    const names = new Map<string, number>();
    outcomes.add(
      JSON.stringify(tickets)
        .replace(
          /"\w+(-\w+){2,}"/g,
          (id) => `"${names.get(id) ?? names.set(id, names.size).get(id)}"`,
        )
        .replace(/\b\d{13}\b/g, (at) => String(Number(at) - start)),
    );
    await world.retirePhones();
  }
  expect([...outcomes]).toHaveLength(1);
});

test.each(['first', 'later'])(
  'closed on two phones, the first close counts: %s sent first',
  async (sentFirst) => {
    const { crew, truckId, loader, tower, load, close, agreed } = await newCrew();
    const ticketId = await load(loader, truckId);
    await sync(loader, tower);
    const other = await world.phoneOf(await crew.add('disposalMonitor'));
    // Its clock shows the later close as the earlier one.
    other.skew = -60 * MINUTE;
    await sync(other);
    goOffline(tower, other);
    await world.pass(20 * MINUTE);
    await close(tower, ticketId, 60);
    await world.pass(5 * MINUTE);
    await close(other, ticketId, 100);

    const tickets = await agreed(
      ...(sentFirst === 'first' ? [tower, other] : [other, tower]),
      loader,
    );
    expect(tickets).toMatchObject([
      { quantity: 1500, closeBy: crew.tower.memberId, findings: ['closedTwice'] },
    ]);
    expect(loader.client.data.facts(ticketId).filter(({ type }) => type === 'closed')).toHaveLength(
      2,
    );
  },
);

const SYNC_ORDERS = [
  { order: ['tower', 'second', 'loader', 'certifier'] },
  { order: ['certifier', 'loader', 'second', 'tower'] },
] as const;

test.each(SYNC_ORDERS)(
  'clearing the tag to get two tickets for one load counts one load: $order.0 syncs first',
  async ({ order }) => {
    const haul = await newHaul();
    const { crew, loader, second, tag, truckId, loadAt, dump, agreed } = haul;
    const originalCopy = await loadAt(loader);
    tag.text = encodeTag(truckId, null);
    const duplicateCopy = await loadAt(second);
    await dump(duplicateCopy, 80);
    await dump(originalCopy, 80);

    const tickets = await agreed(...order.map((name) => haul[name]));
    expect(tickets.map(({ findings }) => findings.map(codeOf))).toEqual([[], ['overlap']]);
    expect(await readTotalQuantity(crew.projectId)).toBe(2000);
  },
);

/** Recertifies the truck at 20 CY, then hauls a full load on its 25 CY placard. */
async function haulOnOldPlacard() {
  const haul = await newHaul();
  const { certifier, loader, truckId, certify, loadAt, dump } = haul;
  await world.pass(10 * MINUTE);
  await certify(certifier, { truckId, bed: bedOf(18, 6, 5) });
  expect(await dump(await loadAt(loader), 100)).toMatchObject({ quantity: 2500 });
  return haul;
}

test.each(SYNC_ORDERS)(
  'a load on an old, larger placard is held: $order.0 syncs first',
  async ({ order }) => {
    const haul = await haulOnOldPlacard();

    const tickets = await haul.agreed(...order.map((name) => haul[name]));
    expect(tickets).toMatchObject([{ quantity: 2000, held: true }]);
    expect(tickets[0]!.findings.map(codeOf)).toEqual(['capacityMismatch']);
    expect(await readTotalQuantity(haul.crew.projectId)).toBe(0);
  },
);

test('an accepted load on an old, larger placard counts at the certified capacity', async () => {
  const { crew, certifier, loader, tower, agreed } = await haulOnOldPlacard();
  const [ticket] = await agreed(tower, loader, certifier);

  const review = {
    type: 'reviewed',
    ticketId: ticket!.id,
    accepted: ticket!.findings,
    note: '',
  } as const;
  await crew.admin.push(crew.admin.facts.any(review));

  expect(await readTotalQuantity(crew.projectId)).toBe(2000);
});
