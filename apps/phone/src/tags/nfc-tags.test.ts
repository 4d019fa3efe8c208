import { createTags } from '@debris/client/tags/create-tags';
import { describe, expect, test } from 'vitest';
import { createFakeNfc } from '../../../../dev/stand-ins/nfc/fake-nfc-library';
import { createChip } from '../../../../dev/stand-ins/nfc/ndef-chip';
import { clock, pass, portsAround, timed } from '../../../../test/support/hardware';
import { createPaperwork } from '../../../../test/support/paperwork';
import { createNfcTags } from './nfc-tags';

function start(os, differences) {
  const work = createPaperwork();
  const nfc = createFakeNfc({ os, clock });
  const port = createNfcTags({ nfc: nfc.library, Platform: { OS: os }, clock });
  const tags = createTags({ ports: portsAround({ tags: port }, work), ...work.parts });
  const chip = createChip(differences);
  const truckId = work.certify();
  function withTap(session, tapped = chip, how) {
    nfc.tap(tapped, how);
    return timed(session);
  }
  const bind = () => withTap(tags.bind(truckId));
  const read = async () => (await withTap(tags.read())).code;
  return { work, nfc, port, tags, chip, truckId, withTap, bind, read };
}

describe.each(['ios', 'android'])('on %s', (os) => {
  test.each([137, 492, 868])('a tag of %i bytes takes a trip, tap after tap', async (capacity) => {
    const { work, nfc, tags, chip, truckId, withTap, bind, read } = start(os, { capacity });
    expect(await read()).toEqual({ is: 'blankTag', uid: chip.uid });
    expect(await bind()).toMatchObject({ ok: true });
    expect(chip.message).toHaveLength(72);
    const ticketId = work.open(truckId);
    expect(await withTap(tags.update(ticketId))).toMatchObject({ ok: true });
    expect(chip.message).toHaveLength(108);
    expect(chip.message.slice(0, 7)).toEqual([0xd1, 0x01, 0x68, 0x54, 0x02, 0x65, 0x6e]);
    expect(await read()).toEqual({ is: 'tag', uid: chip.uid, truckId, ticketId });
    expect(nfc.isOpen()).toBe(false);
  });

  test('a read answers without waiting for the reader to close', async () => {
    const { tags, withTap } = start(os);
    expect(await withTap(tags.read())).toMatchObject({ ok: true, ms: 0 });
  });

  test.each([
    [{ capacity: 46 }, 'tooSmall'],
    [{ capacity: 107 }, 'tooSmall'],
    [{ writable: false }, 'readOnly'],
    [{ formatted: 'never' }, 'unsupported'],
    [{ nextWrite: 'isIgnored' }, 'mismatch'],
  ])('a tag with %j is not bound: %s', async (differences, fault) => {
    const { work, chip, truckId, bind } = start(os, differences);
    expect(await bind()).toMatchObject({ fault, message: 'Tag not written – try again' });
    expect(chip.message).toEqual([]);
    expect(work.truck(truckId).tagUid).toBeNull();
  });

  test('a link, other text and UTF-16 are foreign, and an empty record is blank', async () => {
    const { nfc, chip, read } = start(os);
    const { Ndef } = nfc.library;
    for (const [record, is] of [
      [Ndef.uriRecord('https://example.com'), 'foreignTag'],
      [Ndef.textRecord('Bay 4'), 'foreignTag'],
      [Ndef.record(1, 'T', [], [0x82, 0x65, 0x6e, 0xfe, 0xff, 0, 0x41]), 'foreignTag'],
      [Ndef.record(0, '', [], []), 'blankTag'],
    ]) {
      chip.message = Ndef.encodeMessage([record]);
      expect(await read()).toEqual({ is, uid: chip.uid });
    }
  });

  test('a tag pulled away at any page is never called written, and the next tap mends it', async () => {
    for (let page = 0; page <= 29; page++) {
      const { work, tags, chip, truckId, withTap, bind, read } = start(os);
      await bind();
      const ticketId = work.open(truckId);
      chip.pagesUntilRemoved = page;
      expect(await withTap(tags.update(ticketId))).toMatchObject({ fault: 'tagLost' });
      expect(work.ticket(ticketId).tagged).toBe(false);
      expect(await withTap(tags.update(ticketId))).toMatchObject({ ok: true });
      expect(await read()).toMatchObject({ truckId, ticketId });
    }
  });

  test('a write that completed but returned an error counts, because it reads back', async () => {
    const { bind } = start(os, { nextWrite: 'worksButReportsError' });
    expect(await bind()).toMatchObject({ ok: true });
  });

  test('a different tag on the second tap is left alone', async () => {
    const { work, tags, truckId, withTap, bind, read } = start(os);
    const neighbour = createChip({ uid: '04FFFFFFFFFF80' });
    await withTap(tags.bind(work.certify()), neighbour);
    const before = neighbour.message;
    await bind();
    await read();
    const result = await withTap(tags.update(work.open(truckId)), neighbour);
    expect(result).toMatchObject({ fault: 'otherTruck' });
    expect(neighbour.message).toBe(before);
  });

  test('a glancing tap is a failed read, not a blank tag', async () => {
    const { tags, chip, withTap, bind } = start(os);
    await bind();
    expect(await withTap(tags.read(), chip, { glancing: true })).toMatchObject({
      fault: 'tagLost',
    });
  });

  test('a session cancelled at any moment closes, and the next one works', async () => {
    const { nfc, tags, read } = start(os);
    for (let turns = 0; turns < 60; turns++) {
      const screen = new AbortController();
      const reading = tags.read(screen.signal);
      for (let turn = 0; turn < turns; turn++) await null;
      screen.abort();
      expect(await timed(reading)).toMatchObject({ fault: 'cancelled' });
      expect(nfc.isOpen()).toBe(false);
      expect((await read()).is).toBe('blankTag');
      await pass(5000);
    }
  });

  test('a request left open by a reloaded app is ended first', async () => {
    const { nfc, tags, withTap } = start(os);
    nfc.library.default.requestTechnology(['Ndef']).catch(() => {});
    await pass(0);
    const reading = tags.read();
    await pass(5000);
    expect(await withTap(reading)).toMatchObject({ ok: true });
  });

  test('a phone without NFC says so and opens nothing', async () => {
    const { nfc, tags } = start(os);
    nfc.hardware.supported = false;
    expect(await tags.state()).toBe('absent');
    expect(await tags.read()).toMatchObject({ fault: 'absent' });
  });
});

test('Android with NFC off says so, though its request would wait for ever', async () => {
  const { nfc, tags } = start('android');
  nfc.hardware.enabled = false;
  expect(await tags.read()).toMatchObject({ fault: 'off' });
  expect(tags.openSettings).not.toBeNull();
});

test('Android stays in reader mode after a read, which suppresses the system tag viewer', async () => {
  const { nfc, read } = start('android');
  await read();
  await pass(5000);
  expect(nfc.isReaderModeOn()).toBe(true);
});

test('Android writes a tag that came into range before the session started', async () => {
  const { nfc, tags, chip, truckId, read } = start('android');
  await read();
  await pass(5000);
  nfc.tap(chip);
  expect(await timed(tags.bind(truckId))).toMatchObject({ ok: true });
});

test('Android formats a new tag, and binds it only after reading it back on another tap', async () => {
  const { work, chip, truckId, bind, read } = start('android', { formatted: false });
  expect((await read()).is).toBe('blankTag');
  expect(await bind()).toMatchObject({ fault: 'justFormatted' });
  expect(work.truck(truckId).tagUid).toBeNull();
  expect(await bind()).toMatchObject({ ok: true });
  expect(work.truck(truckId).tagUid).toBe(chip.uid);
});

test('a freshly formatted tag with no room for a ticket is still refused', async () => {
  const { bind } = start('android', { formatted: false, capacity: 100 });
  await bind();
  expect(await bind()).toMatchObject({ fault: 'tooSmall' });
});

test('iOS cannot format a tag, and its sheet shows a tick only for a success', async () => {
  const { nfc, chip, bind } = start('ios', { formatted: false });
  expect(await bind()).toMatchObject({ fault: 'unsupported' });
  chip.formatted = true;
  await bind();
  expect(nfc.sheets).toEqual(['error', 'tick']);
});

test('the iOS sheet ends by Cancel, after 60 s without a tag, or after 20 s with one', async () => {
  const { nfc, port, tags, withTap } = start('ios');
  expect(await timed(tags.read())).toMatchObject({ fault: 'timeout', ms: 60_000 });
  clock.after(10_000, nfc.pressCancel);
  expect(await timed(tags.read())).toMatchObject({ fault: 'cancelled', ms: 10_000 });
  const dawdle = (tag) => new Promise((done) => clock.after(21_000, done)).then(tag.read);
  const session = port.withTag('Hold', new AbortController().signal, dawdle);
  expect(await withTap(session.catch((error) => error))).toMatchObject({ fault: 'tagLost' });
});

test('a message that Android cannot parse counts as blank, so that it can be repaired', async () => {
  const { nfc, read } = start('android');
  const error = new nfc.library.NfcError.NfcErrorBase('android.nfc.FormatException');
  nfc.library.default.ndefHandler.getNdefMessage = () => Promise.reject(error);
  expect((await read()).is).toBe('blankTag');
});
