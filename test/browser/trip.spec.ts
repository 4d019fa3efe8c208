import { encodeTag } from '@debris/core/codes/tag-code';
import { MINUTE } from '@debris/core/time';
import { CURB } from '../support/county';
import { expectAccessible } from './support/accessible';
import { blankTag, expect, test } from './support/fixtures';
import {
  alert,
  getPhoneButton,
  getPhoneCell,
  choose,
  expectScreen,
  fill,
  handOver,
  openTab,
  press,
  row,
  savedTicketNo,
  takePhoto,
  twoTaps,
  typeIn,
  wordsOn,
} from './support/hauling';

/** Certifies truck 101 and gives its tag. */
async function taggedTruck({ certifier: { facts, push } }) {
  const truck = facts.certified();
  const { truckId } = truck;
  const tag = { ...blankTag(), text: encodeTag(truckId, null) };
  await push(truck, facts.any({ type: 'tagBound', truckId, tagUid: tag.uid }));
  return tag;
}

test('a usual trip needs no scrolling, and a double tap saves once', async ({
  openPhone,
  crew,
}) => {
  const tag = await taggedTruck(crew);
  const loader = await openPhone('loadMonitor');

  async function withinReach(phone, choice) {
    await phone.hold(tag);
    const choices = phone.page.getByRole('radio');
    for (const control of [choices.first(), choices.last(), getPhoneButton(phone, 'Save')]) {
      await expect(control).toBeInViewport({ ratio: 1 });
    }
    await expect(phone.page.getByRole('radio', { checked: true })).toHaveCount(0);
    await choose(phone, choice);
    await getPhoneButton(phone, 'Save').dblclick();
    return savedTicketNo(phone);
  }
  const ticketNo = await withinReach(loader, 'Vegetative');
  expect(wordsOn(await handOver(loader, tag))).not.toContain('REPRINT');
  const tower = await openPhone('disposalMonitor');
  await withinReach(tower, '80');
  expect(wordsOn(await handOver(tower, tag))).not.toContain('REPRINT');
  expect(JSON.parse(tag.text).tk).toBe('');

  await openTab(tower, 'Tickets');
  await expect(row(tower, ticketNo)).toContainText('20.0 CY');
  await row(tower, ticketNo).click();
  await press(tower, 'Reprint');
  expect(wordsOn(await tower.nextLabel())).toContain('REPRINT');
  await expect(getPhoneCell(tower, 'Print count')).toContainText('3');
  await expectAccessible(tower.page);
  await expect.poll(crew.tickets).toMatchObject([{ quantity: 2000, printCount: 3, version: 7 }]);
});

test('each state of the GPS is put to the monitor before a save', async ({ openPhone, crew }) => {
  const tag = await taggedTruck(crew);
  const loader = await openPhone('loadMonitor', { conditions: { locationAccess: 'denied' } });
  const dialog = loader.page.getByRole('dialog');
  async function saveMeets(question, answer) {
    await press(loader, 'Save');
    await expect(dialog).toContainText(question);
    await dialog.getByRole('button', { name: answer }).click();
  }
  await loader.hold(tag);
  await choose(loader, 'Vegetative');
  await saveMeets(/Location permission needed.*Open settings/, 'Cancel');

  const states = [
    [{ locationAccess: 'servicesOff' }, 'Location off', 'Location is turned off', 'Cancel'],
    [{ locationAccess: 'approximate' }, 'Approximate', 'Only approximate location', 'Cancel'],
    [{ locationAccess: 'precise', mocked: true }, 'Simulated', 'position is simulated', 'Cancel'],
    [{ mocked: false, accuracyM: 80 }, 'Weak GPS ±80 m', 'Weak GPS – wait or continue', 'Wait'],
  ] as const;
  for (const [conditions, badge, question, answer] of states) {
    await loader.set(conditions);
    await expect(loader.page.getByText(badge)).toBeVisible();
    await saveMeets(question, answer);
  }
  expect(await crew.tickets()).toEqual([]);

  await loader.set({ position: null });
  await loader.advanceClock(31_000);
  await saveMeets('GPS position lost', 'Continue');
  await expect(alert(loader, 'Held: No GPS position')).toBeVisible();
  await expect.poll(crew.tickets).toMatchObject([{ loadLat: null, held: true }]);
});

test('a torn tag, no NFC and a truck back empty stop no load', async ({ openPhone, crew }) => {
  const tag = await taggedTruck(crew);
  const loader = await openPhone('loadMonitor');
  const tower = await openPhone('disposalMonitor', { conditions: { nfc: 'absent' } });
  for (const phone of [loader, tower]) await phone.set({ signal: false });

  await loader.hold(tag);
  const ticketNo = await twoTaps(loader);
  await loader.tearNextWrite();
  await press(loader, 'Write tag');
  await loader.hold(tag);
  await expect(alert(loader, 'Tag not written – try again')).toBeVisible();
  await press(loader, 'Next truck');
  await loader.hold(tag);
  await press(loader, 'Repair tag');
  await loader.hold(tag);
  await expect(alert(loader, `Truck already has open ticket #${ticketNo}`)).toBeVisible();
  await expect(getPhoneButton(loader, 'Truck is back empty')).toHaveCount(0);
  expect(JSON.parse(tag.text).tk).not.toBe('');

  await typeIn(tower, ticketNo.toLowerCase());
  await expect(tower.page.getByText(`Which truck has ticket #${ticketNo}?`)).toBeVisible();
  await typeIn(tower, 'abc 123');
  await choose(tower, '0');
  await press(tower, 'Photo or other debris type');
  await press(tower, 'Debris type: As loaded');
  await choose(tower, 'Mixed');
  await press(tower, 'Save');
  await press(tower, 'Close at 0%');
  expect(await savedTicketNo(tower)).toBe(ticketNo);
  await expect(getPhoneCell(tower, 'Quantity')).toHaveText('Quantity0.0 CY');

  await loader.advanceClock(10 * MINUTE);
  await press(loader, 'Truck is back empty');
  await fill(loader.page, { 'Reason it is back empty': 'The tower has no NFC' });
  await twoTaps(loader);
  await expect(alert(loader, 'Held: Earlier ticket not closed')).toBeVisible();
  for (const phone of [tower, loader]) await phone.set({ signal: true });
  await expect(alert(loader, 'Held: Earlier ticket not closed')).toHaveCount(0);
  expect((await crew.tickets())[0].findings).toContain('debrisTypeChanged');
});

test('a half-written ticket comes back after the app is killed', async ({ openPhone, crew }) => {
  const tag = await taggedTruck(crew);
  const loader = await openPhone('loadMonitor');
  await loader.hold(tag);
  await press(loader, 'Address, notes or photo');
  await takePhoto(loader, 'Load photo');
  await fill(loader.page, { 'Street address': '12 Peña Lane', Notes: 'Wires in the pile' });
  await choose(loader, 'Mixed');

  loader.page.on('dialog', (leaving) => leaving.accept());
  await loader.page.reload();
  await press(loader, 'Save');
  await expect.poll(crew.tickets).toMatchObject([
    {
      address: '12 Peña Lane',
      notes: 'Wires in the pile',
      debrisTypeId: crew.debrisTypeIds.MIXED,
      photos: [{ of: 'load' }],
      loadLat: CURB.lat,
    },
  ]);
  await loader.page.reload();
  await expectScreen(loader, 'Scan');
});

test('a long list draws only what is in view, also while covered, and keeps its place', async ({
  openPhone,
  crew,
}) => {
  const { facts, push } = crew.loader;
  const truck = crew.certifier.facts.certified();
  await push(...Array.from({ length: 200 }, () => facts.opened(truck)));
  const admin = await openPhone('admin');
  const drawn = admin.page.getByText(`${crew.shortCode}-`);
  const top = await drawn.first().innerText();
  await drawn.first().hover();
  await admin.page.mouse.wheel(0, 5000);
  await expect(admin.page.getByText(top)).toHaveCount(0);

  await admin.page.mouse.click(180, 400, { delay: 200 });
  const ticketNo = await savedTicketNo(admin);
  await press(admin, 'Print');
  await admin.nextLabel();
  expect(await drawn.count()).toBeLessThan(40);
  await press(admin, 'Back');
  await expect(row(admin, ticketNo)).toBeInViewport();
});
