import { createPrinting } from '@debris/client/printing/create-printing';
import { describe, expect, test, vi } from 'vitest';
import { createFakeBle } from '../../../../dev/stand-ins/printer/fake-ble-plx';
import { createZebra } from '../../../../dev/stand-ins/printer/simulated-zebra';
import { clock, pass, portsAround, timed } from '../../../../test/support/hardware';
import { createPaperwork } from '../../../../test/support/paperwork';
import { createBlePrinter } from './ble-printer';

function start(os, { model, ...radio } = {}) {
  const work = createPaperwork();
  const zebra = createZebra(model);
  const ble = createFakeBle({ os, zebra, clock, ...radio });
  const createManager = vi.fn(() => ble.manager);
  const ports = portsAround({ printer: createBlePrinter({ ...ble, createManager }) }, work);
  const printing = createPrinting({ ports, ...work.parts });
  const id = work.open(work.certify({ driverName: 'Peña ^XZ~JA' }));
  async function search(ms = 1000) {
    const scan = new AbortController();
    let found = [];
    clock.after(ms, () => scan.abort());
    const result = await timed(printing.discover((list) => (found = list), scan.signal));
    return { ...result, names: found.map(({ name }) => name) };
  }
  const pair = () => timed(printing.pair(ble.device));
  const print = () => timed(printing.printTicket(id));
  return { ...ble, zebra, ports, printing, createManager, search, pair, print };
}

async function paired(os, options) {
  const phone = start(os, options);
  expect(await phone.pair()).toMatchObject({ ok: true });
  phone.seen.writes.length = 0;
  return phone;
}

describe.each(['ios', 'android'])('on %s', (os) => {
  test('a search lists each named device once, with a likely Zebra first, and then stops', async () => {
    const { search, seen, radio, createManager } = start(os);
    expect(createManager).not.toHaveBeenCalled();
    expect(await search()).toMatchObject({ ok: true, names: ['XXZKJ2104', 'Headset'] });
    radio.advertisesFe79 = false;
    expect(await search()).toMatchObject({ names: ['Headset', 'XXZKJ2104'] });
    expect(seen.scanning).toBe(false);
    expect(createManager).toHaveBeenCalledOnce();
  });

  test.each(['Unknown', 'Resetting'])('it waits out the state %s', async (state) => {
    const { search, setState } = start(os, { state });
    clock.after(500, () => setState('PoweredOn'));
    expect((await search()).names).toContain('XXZKJ2104');
  });

  test.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unauthorized', 'permissionDenied'],
    ['Unsupported', 'noBluetooth'],
  ])('the state %s is named at once', async (state, fault) => {
    const { setState, search, print } = await paired(os);
    setState(state);
    expect(await print()).toMatchObject({ fault, ms: 0 });
    expect(await search()).toMatchObject({ fault, ms: 0 });
  });

  test.each([
    [23, 20, 1],
    [185, 180, 7],
    [517, 180, 500],
  ])('at MTU %i, pieces of %i make a whole label, replies split by %i', async (mtu, most, n) => {
    const { print, zebra, seen, holdsPrinter } = await paired(os, { mtu, replyPiece: n });
    expect(await print()).toMatchObject({ ok: true, ms: 0 });
    expect(Math.max(...seen.writes.map(({ length }) => length))).toBe(most);
    expect(seen.writes.join('')).toMatch(/^! U1 getvar "device.languages"\r\n/);
    expect(zebra.printed).toHaveLength(1);
    expect(zebra.printed[0].text).toContain('Peña ^XZ~JA');
    expect([...new Set(zebra.printed[0].zpl.match(/[\^~]../g))].sort().join('')).toBe(
      '^BQ^BY^CF^CI^FD^FH^FO^FR^FS^FW^GB^LH^LL^LR^MN^PM^PO^PW^XA^XZ',
    );
    expect(holdsPrinter()).toBe(false);
  });

  test('a link of 80 bytes a second takes over 10 s, and that is no timeout', async () => {
    const { print } = await paired(os, { mtu: 23, bytesPerSecond: 80 });
    const result = await print();
    expect(result.ok).toBe(true);
    expect(result.ms).toBeGreaterThan(15_000);
  });

  test('a reply sent before the subscription took is asked for again', async () => {
    const { print, zebra } = await paired(os, { subscribeMs: 300 });
    expect(await print()).toMatchObject({ ok: true });
    expect(zebra.printed).toHaveLength(1);
  });

  test('a connect that never ends is given up after 10 s, and cancelled', async () => {
    const { print, radio, holdsPrinter } = await paired(os);
    radio.printerOn = false;
    expect(await print()).toMatchObject({ message: 'Printer not responding', ms: 10_000 });
    expect(holdsPrinter()).toBe(false);
    radio.printerOn = true;
    expect(await print()).toMatchObject({ ok: true, reprint: false });
  });

  test('a write that is never acknowledged is given up after 10 s', async () => {
    const { print, manager, holdsPrinter } = await paired(os);
    manager.writeCharacteristicWithResponseForDevice = () => new Promise(() => {});
    expect(await print()).toMatchObject({ fault: 'notResponding', mayPrint: false, ms: 10_000 });
    expect(holdsPrinter()).toBe(false);
  });

  test('a connect that lands after its job gave up lets the printer go', async () => {
    const { print, manager, holdsPrinter } = await paired(os);
    const { connectToDevice } = manager;
    manager.connectToDevice = (id) =>
      new Promise((done) => clock.after(11_000, done)).then(() => connectToDevice(id));
    expect(await print()).toMatchObject({ fault: 'notResponding' });
    await pass(2000);
    expect(holdsPrinter()).toBe(false);
  });

  test('a connection left from before is used or replaced', async () => {
    const { print, seen } = await paired(os);
    seen.connected = true;
    expect(await print()).toMatchObject({ ok: true });
  });

  test.each([
    [{ needsBond: true }, 'pairingNeeded'],
    [{ hasParser: false }, 'notZebra'],
  ])('a device with %j is refused as %s and not kept', async (radio, fault) => {
    const { pair, printing, holdsPrinter } = start(os, radio);
    expect(await pair()).toMatchObject({ fault });
    expect(printing.store.getState().printer).toBeNull();
    expect(holdsPrinter()).toBe(false);
  });

  test('a library error is reported as a fixed code, without its message', async () => {
    const { print, manager, ports } = await paired(os);
    const error = Object.assign(new Error('Cannot write ^FDDriver 12'), { errorCode: 406 });
    manager.writeCharacteristicWithResponseForDevice = () => Promise.reject(error);
    expect(JSON.stringify(await print())).not.toContain('Driver');
    expect(ports.reporter.report.mock.calls).toEqual([['print', 'unexpected']]);
  });

  test('a link that drops anywhere gives no torn label and no second original', async () => {
    // One platform meets each way in which a printer may treat half a format.
    const options = { model: { answersInsideFormat: os === 'ios' } };
    const whole = await paired(os, options);
    await whole.print();
    const sent = whole.seen.writes.join('');
    await whole.print();
    const [original, reprint] = whole.zebra.printed.map(({ zpl }) => zpl);
    const [labelStart, labelEnd] = [sent.indexOf('^XA'), sent.indexOf('^XZ') + 3];

    for (let byte = 1; byte <= sent.length; byte++) {
      const nearAnEnd = [labelStart, labelEnd].some((end) => Math.abs(byte - end) < 6);
      if (!nearAnEnd && byte % 13 !== 0) continue;
      const { print, radio, zebra } = await paired(os, options);
      radio.dropAfter = byte;
      const first = await print();
      expect(first.ok, `byte ${byte}`).toBe(byte <= labelStart);
      if (!first.ok) expect(await print()).toMatchObject({ ok: true, reprint: first.mayPrint });
      if (byte < labelEnd - 180) expect(first.mayPrint).toBeFalsy();
      const expected =
        byte >= labelEnd ? [original, reprint] : [first.mayPrint ? reprint : original];
      expect(zebra.printed.map(({ zpl }) => zpl)).toEqual(expected);
    }
  });
});

const NEARBY = ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'];
const LOCATION = ['ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION'];

test.each([
  [30, [], LOCATION],
  [31, NEARBY, [...NEARBY, ...LOCATION]],
])(
  'Android API %i is asked for what connecting and scanning need',
  async (apiLevel, link, scan) => {
    const { seen, search } = await paired('android', { apiLevel });
    expect(seen.asked.splice(0)).toEqual(link);
    expect((await search()).names).toContain('XXZKJ2104');
    expect(seen.asked).toEqual(scan);
  },
);

test.each([
  [{ refused: ['BLUETOOTH_SCAN'] }, 'permissionDenied'],
  [{ refused: ['ACCESS_FINE_LOCATION'] }, 'permissionDenied'],
  [{ locationOn: false }, 'locationOff'],
])('an Android search with %j says %s', async (radio, fault) => {
  expect(await start('android', radio).search()).toMatchObject({ fault });
});

test('Android scans in low-latency mode', async () => {
  const { manager, search } = start('android');
  const startDeviceScan = vi.spyOn(manager, 'startDeviceScan');
  await search();
  expect(startDeviceScan).toHaveBeenCalledWith(null, { scanMode: 2 }, expect.any(Function));
});

test('Android prints in pieces of 20 bytes when it cannot raise the MTU', async () => {
  const { print, zebra } = await paired('android', { mtuRequestFails: true });
  expect(await print()).toMatchObject({ ok: true });
  expect(zebra.printed[0].codes).toHaveLength(2);
});
