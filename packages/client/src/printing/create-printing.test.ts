import { expect, test, vi } from 'vitest';
import { createPrinterStandIn } from '../../../../dev/stand-ins/printer/printer-stand-in';
import { clock, pass, portsAround, timed } from '../../../../test/support/hardware';
import { createPaperwork } from '../../../../test/support/paperwork';
import { createPrinting } from './create-printing';

function start({ model, role, paired = true } = {}) {
  const work = createPaperwork({ role });
  const printer = createPrinterStandIn({ model });
  const ports = portsAround({ printer: printer.port }, work);
  if (paired) printer.pairIn(ports.storage);
  const restart = () => createPrinting({ ports, ...work.parts });
  const printing = restart();
  const truckId = work.certify();
  const id = work.open(truckId);
  const print = () => timed(printing.printTicket(id));
  const reprints = () => printer.printed().map(({ text }) => text.includes('REPRINT'));
  const count = () => work.ticket(id).printCount;
  return { work, printer, ports, printing, restart, truckId, id, print, reprints, count };
}

const slowFeed = { feed: (done) => clock.after(2000, done) };

test('the first load copy and the first final copy are originals', async () => {
  const { work, id, print, reprints, count, ports } = start();
  expect(await print()).toEqual({ ok: true, copy: 'load', reprint: false, ms: 0 });
  await print();
  work.close(id);
  expect(await print()).toMatchObject({ ok: true, copy: 'final', reprint: false });
  await print();
  expect(reprints()).toEqual([false, true, false, true]);
  expect(count()).toBe(4);
  expect(ports.storage.stores.identity.keys()).toEqual(['print.settings']);
  expect(vi.getTimerCount()).toBe(0);
});

test('with no printer paired, it says so at once', async () => {
  expect(await start({ paired: false }).print()).toMatchObject({ fault: 'noPrinter', ms: 0 });
});

test('a printer that is off is not responding after 10 s, and the next copy is an original', async () => {
  const { printer, ports, print, reprints, count } = start();
  printer.setCondition('off');
  expect(await print()).toMatchObject({ message: 'Printer not responding', ms: 10_000 });
  expect(count()).toBe(0);
  expect(ports.reporter.report.mock.calls).toEqual([['print', 'notResponding']]);
  clock.after(4000, () => printer.setCondition('ready'));
  expect(await print()).toMatchObject({ ok: true });
  expect(reprints()).toEqual([false]);
});

test.each([
  {},
  { systemStatus: 'quotedFields' },
  { systemStatus: 'absent' },
  { systemStatus: 'absent', errorReport: 'withLineEnd' },
  { systemStatus: 'absent', errorReport: 'absent', hostStatusInFault: 'flagged' },
])('a fault is named and nothing is sent, on firmware %j', async (model) => {
  const { printer, print, reprints } = start({ model });
  for (const fault of ['paperOut', 'coverOpen', 'paused', 'tooHot']) {
    printer.zebra.setFault(fault);
    expect(await print()).toMatchObject({ fault, mayPrint: false });
  }
  printer.zebra.setFault(null);
  expect(await print()).toMatchObject({ ok: true });
  expect(reprints()).toEqual([false]);
});

test('a live printer that will not say what is wrong is not called switched off', async () => {
  const { printer, print } = start({ model: { systemStatus: 'absent', errorReport: 'absent' } });
  printer.setCondition('paperOut');
  expect(await print()).toMatchObject({ fault: 'needsAttention' });
});

test.each(['works', 'stuck', 'absent'])('it waits for the label, counter %s', async (counter) => {
  const { printer, print } = start({ model: { ...slowFeed, counter } });
  expect(await print()).toMatchObject({ ok: true });
  expect(printer.printed()).toHaveLength(1);
});

test('a label that a working counter missed is in doubt, until a test label relearns it', async () => {
  const { printer, printing, print, count } = start();
  await timed(printing.printTest());
  printer.zebra.model.counter = 'stuck';
  expect(await print()).toMatchObject({ fault: 'notResponding', mayPrint: true, ms: 10_000 });
  expect(count()).toBe(0);
  await timed(printing.printTest());
  expect(await print()).toMatchObject({ ok: true, reprint: true });
});

test('a label that comes out after reloading makes the next copy a reprint', async () => {
  const { printer, print, reprints, count } = start({ model: slowFeed });
  clock.after(1000, () => printer.setCondition('paperOut'));
  const failure = await print();
  expect(failure).toMatchObject({ fault: 'paperOut', mayPrint: true });
  expect(failure.advice).toContain('may still come out');
  expect(count()).toBe(0);
  printer.setCondition('ready');
  await print();
  expect(reprints()).toEqual([false, true]);
});

test('an app killed while the label is feeding marks the next copy', async () => {
  const { printing, restart, id } = start({ model: slowFeed });
  void printing.printTicket(id);
  await pass(100);
  const next = restart().printTicket(id);
  expect(await timed(next)).toMatchObject({ ok: true, reprint: true });
});

test('a double tap prints once, and different jobs take turns', async () => {
  const { work, printer, printing, id, truckId } = start({ model: slowFeed });
  const jobs = [printing.printTicket(id), printing.printPlacard(truckId), printing.printTicket(id)];
  expect(printing.store.getState().busy).toBe(true);
  await timed(Promise.all(jobs));
  const titles = printer.printed().map(({ text }) => text[0]);
  expect(titles).toEqual(['TICKET / LOAD COPY', 'TRUCK PLACARD / LEE']);
  expect(work.all.slice(2).map(({ type }) => type)).toEqual(['printed', 'placardPrinted']);
  expect(printing.store.getState().busy).toBe(false);
});

test('a printer in line mode gets no ZPL until it has been switched', async () => {
  const { printer, printing, print } = start({ model: { language: 'line_print' }, paired: false });
  expect(await timed(printing.pair(printer.device))).toMatchObject({ fault: 'wrongLanguage' });
  expect(await print()).toMatchObject({ fault: 'wrongLanguage' });
  expect(printer.zebra.strayText()).toBe('');
  expect(await timed(printing.switchToZpl())).toMatchObject({ ok: true });
  expect(await print()).toMatchObject({ ok: true });
});

test('a model without ZPL says so when the switch does not take', async () => {
  const { printing } = start({ model: { language: 'line_print', hasZpl: false } });
  expect(await timed(printing.switchToZpl())).toMatchObject({ fault: 'noZpl' });
});

test('nothing comes out if the phone cannot note that it might', async () => {
  const { printer, ports, print, reprints } = start();
  ports.storage.stores.identity.set.mockImplementationOnce(() => {
    throw new Error('Disk full');
  });
  expect(await print()).toMatchObject({ fault: 'notSaved', mayPrint: false });
  expect(printer.printed()).toEqual([]);
  await print();
  expect(reprints()).toEqual([false]);
});

test('a label that came out but could not be counted is shown, and makes the next a reprint', async () => {
  const { work, print, reprints } = start();
  vi.spyOn(work.parts.recorder, 'record').mockRejectedValueOnce(new Error('Disk full'));
  expect(await print()).toMatchObject({ fault: 'notSaved' });
  await print();
  expect(reprints()).toEqual([false, true]);
});

test('roles print only what is theirs, and a revoked truck gets no placard', async () => {
  expect(await start({ role: 'certifier' }).print()).toMatchObject({ fault: 'notAllowed' });
  const loader = start({ role: 'loadMonitor' });
  expect(await loader.printing.printPlacard(loader.truckId)).toMatchObject({ fault: 'notAllowed' });
  const { work, printing, truckId } = start();
  work.record({ type: 'revoked', truckId, reason: 'Sideboards removed' });
  expect(await printing.printPlacard(truckId)).toMatchObject({ fault: 'notCertified' });
});

test('settings of format 1 open whole, and changes outlast a restart', async () => {
  const { ports, restart } = start({ paired: false });
  ports.storage.stores.identity.set(
    'print.settings',
    '{"v":1,"printer":{"address":"AC:3F","name":"ZQ"},"countsLabels":true,"paper":{"widthIn":3,"media":"gap","upsideDown":true}}',
  );
  await restart().setPaper({ widthIn: 4 });
  expect(restart().store.getState()).toMatchObject({
    printer: { address: 'AC:3F', name: 'ZQ' },
    countsLabels: true,
    paper: { widthIn: 4, media: 'gap', upsideDown: true },
  });
  await restart().forget();
  expect(restart().store.getState().printer).toBeNull();
});
