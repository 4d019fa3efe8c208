import { encodeTag } from '@debris/core/codes/tag-code';
import { HOUR } from '@debris/core/time';
import { expect, test, vi } from 'vitest';
import { createNfcStandIn } from '../../../../dev/stand-ins/nfc/nfc-stand-in';
import { createTag } from '../../../../dev/stand-ins/nfc/simulated-tag';
import { pass, portsAround, timed } from '../../../../test/support/hardware';
import { createPaperwork } from '../../../../test/support/paperwork';
import { createTags } from './create-tags';

const [uid, otherUid] = ['04A1B2C3D4E580', '04FFFFFFFFFF80'];

function start(role) {
  const work = createPaperwork({ role });
  const nfc = createNfcStandIn();
  const ports = portsAround({ tags: nfc.port }, work);
  const truckId = work.certify();
  work.record({ type: 'tagBound', truckId, tagUid: uid });
  const tag = createTag({ uid, text: encodeTag(truckId, null) });
  void nfc.hold(tag);
  const tags = createTags({ ports, ...work.parts });
  return { work, nfc, ports, tags, truckId, tag, named: () => JSON.parse(tag.text).tk };
}

test('a tag names its ticket from the load until the close, and each write is recorded', async () => {
  const { work, tags, truckId, ports, named } = start();
  const ticketId = work.open(truckId);
  expect(await tags.update(ticketId)).toEqual({ ok: true });
  expect(await tags.read()).toEqual({ ok: true, code: { is: 'tag', uid, truckId, ticketId } });
  work.close(ticketId);
  await tags.update(ticketId);
  expect(named()).toBe('');
  const written = work.all.filter(({ type }) => type === 'tagWritten');
  expect(written.map(({ names }) => names)).toEqual([true, false]);
  expect(ports.system.vibrate.mock.calls.flat()).toEqual(['success', 'success', 'success']);
  expect(vi.getTimerCount()).toBe(0);
});

test('a replacement tag is bound and names the open ticket', async () => {
  const { work, nfc, tags, truckId } = start('certifier');
  const ticketId = work.open(truckId);
  const fresh = createTag({ uid: otherUid, text: 'https://example.com' });
  void nfc.tap(fresh);
  expect(await tags.bind(truckId)).toEqual({ ok: true });
  expect(fresh.text).toBe(encodeTag(truckId, ticketId));
  expect(work.truck(truckId).tagUid).toBe(otherUid);
});

test('binding its own tag again keeps a ticket that the certifier has not heard of', async () => {
  const { work, tags, truckId, named } = start();
  const ticketId = work.open(truckId);
  await tags.update(ticketId);
  work.forget(ticketId);
  expect(await tags.bind(truckId)).toEqual({ ok: true });
  expect(named()).toBe(ticketId);
});

test.each(['readable', 'blank'])('another truck’s %s tag is never written', async (state) => {
  const { work, tags, tag } = start();
  if (state === 'blank') tag.text = '';
  const before = tag.text;
  const other = work.certify();
  const refused = { fault: 'otherTruck', message: 'Tag not written – try again' };
  expect(await tags.bind(other)).toMatchObject(refused);
  expect(await tags.reuse(other, uid)).toMatchObject(refused);
  expect(await tags.repair(other, null)).toMatchObject(refused);
  expect(await tags.update(work.open(other))).toMatchObject(refused);
  expect(tag.text).toBe(before);
});

test('an unknown truck’s tag is taken over only once that very tag is confirmed', async () => {
  const { work, nfc, tags, truckId } = start('certifier');
  const old = createTag({ uid: otherUid, text: encodeTag(work.newId(), null) });
  void nfc.hold(old);
  expect(await tags.bind(truckId)).toMatchObject({ fault: 'unknownTruck', uid: otherUid });
  expect(await tags.reuse(truckId, uid)).toMatchObject({ fault: 'unknownTruck' });
  expect(await tags.reuse(truckId, otherUid)).toEqual({ ok: true });
  expect(old.text).toBe(encodeTag(truckId, null));
});

test('a monitor cannot make a stray blank tag into a truck’s', async () => {
  const { work, nfc, tags, truckId } = start('loadMonitor');
  void nfc.hold(createTag({ uid: otherUid }));
  expect(await tags.update(work.open(truckId))).toMatchObject({ fault: 'notItsTag' });
  expect(await tags.bind(truckId)).toMatchObject({ fault: 'notAllowed' });
});

test('a torn write is reported, records nothing, and is repaired by UID', async () => {
  const { work, nfc, tags, ports, truckId, named } = start('loadMonitor');
  const ticketId = work.open(truckId);
  nfc.tearNextWrite();
  expect(await tags.update(ticketId)).toMatchObject({ message: 'Tag not written – try again' });
  expect(work.ticket(ticketId).tagged).toBe(false);
  expect(ports.reporter.report.mock.calls).toEqual([['nfc', 'tagLost']]);
  const nextPhone = createTags({ ports, ...work.parts });
  expect((await nextPhone.read()).code).toEqual({ is: 'blankTag', uid });
  expect(await nextPhone.repair(truckId, ticketId)).toEqual({ ok: true });
  expect(named()).toBe(ticketId);
  expect(work.ticket(ticketId).tagged).toBe(true);
});

test('a torn write can be tried again for a truck known only from its placard', async () => {
  const { work, nfc, tags, truckId, named } = start('loadMonitor');
  const ticketId = work.open(truckId);
  work.forget(truckId);
  nfc.tearNextWrite();
  await tags.update(ticketId);
  expect(await tags.update(ticketId)).toEqual({ ok: true });
  expect(named()).toBe(ticketId);
});

test.each(['known', 'unknown'])(
  'an old ticket leaves a later one, %s, on the tag',
  async (known) => {
    const { work, tags, truckId, named } = start();
    const old = work.open(truckId);
    await tags.update(old);
    const later = work.open(truckId);
    await tags.update(later);
    if (known === 'unknown') work.forget(later);
    expect(await tags.update(old)).toMatchObject({ fault: 'laterTicket' });

    work.close(old);
    work.wait(HOUR);
    const latest = work.open(truckId);
    await tags.update(latest);
    if (known === 'unknown') work.forget(latest);
    await tags.update(old);
    expect(named()).toBe(latest);
  },
);

test('the tower clears a stale ticket that a failed write left on the tag', async () => {
  const { work, tags, truckId, named } = start();
  const stale = work.open(truckId);
  await tags.update(stale);
  work.forget(stale);
  const current = work.open(truckId);
  work.close(current);
  await tags.update(current);
  expect(named()).toBe('');
});

test('a write takes over from a waiting read, and a read waits for the write', async () => {
  const { work, nfc, tags, ports, truckId, tag } = start();
  nfc.remove();
  const ticketId = work.open(truckId);
  const listening = tags.read();
  await pass(0);
  const [writing, next] = [tags.update(ticketId), tags.read()];
  expect(await listening).toMatchObject({ fault: 'cancelled' });
  void nfc.hold(tag);
  expect(await writing).toEqual({ ok: true });
  expect((await next).code.ticketId).toBe(ticketId);
  expect(ports.reporter.report).not.toHaveBeenCalled();
});

test('a write that nobody finishes gives up after a minute', async () => {
  const { nfc, tags, truckId } = start();
  nfc.remove();
  expect(await timed(tags.bind(truckId))).toMatchObject({ fault: 'timeout', ms: 60_000 });
  expect(nfc.waiting()).toBeNull();
});
