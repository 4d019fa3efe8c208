import { quantityText } from '@debris/core/tickets/ticket';
import { ALL_KINDS, ALL_WORK, KINDS } from '@debris/core/tickets/work';
import { CURB, DUMP, LANDFILL, SITE_VALUES } from '../support/county';
import { expectAccessible } from './support/accessible';
import { expect, test } from './support/fixtures';
import {
  getPhoneButton,
  getPhoneCell,
  choose,
  fill,
  handOver,
  measureTruck,
  openTab,
  press,
  row,
  savedTicketNo,
  scanPaper,
  takePhoto,
  twoTaps,
  typeIn,
  wordsOn,
} from './support/hauling';

test.use({ projectValues: { work: [...ALL_WORK] } });

const FARM = { lat: 26.45, lng: -81.65 };

const HAULS = [
  { kind: 'load', from: CURB, to: DUMP, quantity: '20.0 CY' },
  { kind: 'loadByWeight', from: CURB, to: LANDFILL, quantity: '12.25 tons' },
  { kind: 'haulOut', from: DUMP, to: FARM, quantity: '20.0 CY' },
  { kind: 'haulOutByWeight', from: DUMP, to: LANDFILL, quantity: '12.25 tons' },
] as const;

const UNITS = [
  { kind: 'leaner', measured: { 'Trunk diameter': 14 }, quantity: '1 tree' },
  { kind: 'hanger', measured: { 'Largest limb diameter': 4, 'Limbs cut': 3 }, quantity: '1 tree' },
  { kind: 'stump', measured: { 'Stump diameter': 36 }, quantity: '9.3 CY' },
  { kind: 'whiteGoods', measured: { Appliances: 4 }, quantity: '4 items' },
] as const;

test('each kind works offline, prints, syncs, is mapped and filtered, and can be voided', async ({
  openPhone,
  crew,
}) => {
  const farm = { ...SITE_VALUES.landfill, ...FARM, name: 'Mulch Farm', weighs: false };
  await crew.admin.push(crew.admin.edit('site', crypto.randomUUID(), farm));
  await crew.certifier.push(crew.certifier.facts.certified());
  const [loader, tower] = await Promise.all([
    openPhone('loadMonitor'),
    openPhone('disposalMonitor'),
  ]);
  for (const phone of [loader, tower]) await phone.set({ signal: false });
  const written = [];

  let finalCopy;
  for (const { kind, from, to, quantity } of HAULS) {
    await loader.set({ position: from });
    await tower.set({ position: to });
    await (finalCopy ? scanPaper(loader, finalCopy) : typeIn(loader, '101'));
    await expect(getPhoneButton(loader, /^Loading site/)).toContainText(
      from === CURB ? 'Zone 1' : 'Fairground',
    );
    const ticketNo = await twoTaps(loader);
    await scanPaper(tower, await handOver(loader));
    if (to === LANDFILL) {
      const weights = { 'Gross weight': '56,500', 'Tare weight': 32_000 };
      await fill(tower.page, { ...weights, 'Scale receipt number': 'R-7' });
      await takePhoto(tower, 'Receipt photo');
    } else {
      await choose(tower, '80');
    }
    await expect(tower.page.getByRole('status', { name: 'Quantity' })).toHaveText(quantity);
    await press(tower, 'Save');
    finalCopy = await handOver(tower);
    written.push({ kind, ticketNo, quantity, copy: wordsOn(finalCopy) });
  }

  for (const { kind, measured, quantity } of UNITS) {
    await press(loader, 'Unit work');
    await choose(loader, KINDS[kind].label);
    // The crew is remembered from then on.
    if (kind === 'leaner') await fill(loader.page, { Contractor: 'Gulf Tree', Crew: '7' });
    await fill(loader.page, measured);
    await takePhoto(loader, 'Before');
    await takePhoto(loader, 'After');
    if (kind === 'hanger') await expectAccessible(loader.page);
    await press(loader, 'Save');
    const ticketNo = await savedTicketNo(loader);
    written.push({ kind, ticketNo, quantity, copy: wordsOn(await handOver(loader)) });
  }
  expect(written.map(({ kind }) => kind)).toEqual(ALL_KINDS);
  for (const { copy, ticketNo, quantity } of written) {
    expect(copy).toMatch(new RegExp(`FINAL COPY.*${ticketNo}.*${quantity}`));
  }

  for (const phone of [loader, tower]) await phone.set({ signal: true });
  await expect
    .poll(async () => (await crew.tickets()).map((t) => ({ ...t, quantity: quantityText(t) })))
    .toMatchObject(written.map(({ copy, ...ticket }) => ({ ...ticket, held: false })));

  const admin = await openPhone('admin');
  await openTab(admin, 'Map');
  await expect
    .poll(async () => (await admin.map()).markers.map(({ id }) => id))
    .toEqual(expect.arrayContaining((await crew.tickets()).map(({ id }) => id)));
  await openTab(admin, 'Tickets');
  await press(admin, 'Filters');
  for (const { kind, ticketNo } of written) {
    await press(admin, /^Kind:/);
    await choose(admin, KINDS[kind].label);
    await expect(row(admin, `${crew.shortCode}-`)).toHaveCount(1);
    await row(admin, ticketNo).click();
    await press(admin, 'Void');
    await fill(admin.page, { Reason: 'On a private road' });
    await press(admin, 'Void ticket');
    await expect(getPhoneCell(admin, 'Void because')).toContainText('On a private road');
    await press(admin, 'Back');
  }
  await expect.poll(crew.tickets).toMatchObject(written.map(() => ({ status: 'void' })));
});

const HAND = 'Hand-loaded';
const OPEN_END = 'No solid tailgate';
const EXAMPLES = [
  { feet: [10, 6, 4.5], capacity: 10, reductions: [HAND], call: 100, quantity: '5.0 CY' },
  { feet: [15, 8, 4.5], capacity: 20, reductions: [OPEN_END], call: 85, quantity: '14.5 CY' },
  { feet: [15, 8, 4.5], capacity: 20, reductions: [HAND, OPEN_END], call: 85, quantity: '7.2 CY' },
  { feet: [18, 8, 5], capacity: 27, call: 85, quantity: '23.0 CY' },
  { feet: [22.5, 7.5, 9.2], capacity: 58 },
  {
    feet: [30, 8, 6],
    sideboards: { Length: '360 in', Width: '96 in', Height: '16 in' },
    capacity: 65,
  },
];

test('the worked examples come out right through the screens', async ({ openPhone }) => {
  const admin = await openPhone('admin');
  for (const [index, example] of EXAMPLES.entries()) {
    const { feet, sideboards, capacity, reductions = [], call, quantity } = example;
    const number = `50${index}`;
    await measureTruck(admin, number, { Length: feet[0], Width: feet[1], Height: feet[2] });
    await choose(admin, 'Trailer');
    if (sideboards) {
      await press(admin, 'Add or subtract a shape');
      await choose(admin, /^Sideboards/);
      await fill(getPhoneCell(admin, 'Shape 1'), sideboards);
    }
    for (const name of reductions) await admin.page.getByRole('checkbox', { name }).click();
    await press(admin, 'Save');
    await expect(getPhoneCell(admin, 'Capacity')).toHaveText(`Capacity${capacity} CY`);
    await press(admin, 'Back');
    if (!call) continue;

    await openTab(admin, 'Scan');
    await typeIn(admin, number);
    await twoTaps(admin);
    await press(admin, 'Close ticket');
    await twoTaps(admin, call);
    await expect(getPhoneCell(admin, 'Quantity')).toHaveText(`Quantity${quantity}`);
    const copy = wordsOn(await handOver(admin));
    for (const words of [quantity, ...reductions]) expect(copy).toContain(words);
  }
});
