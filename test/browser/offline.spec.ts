import { quantityText } from '@debris/core/tickets/ticket';
import { DUMP } from '../support/county';
import { blankTag, expect, test } from './support/fixtures';
import {
  BED_OF_25_CY,
  bindTag,
  getPhoneCell,
  handOver,
  measureTruck,
  openTab,
  press,
  row,
  scanPaper,
  twoTaps,
  wordsOn,
} from './support/hauling';

/** A trip takes seconds here, which is an impossible speed from any further away. */
const NEAR_THE_DUMP = { conditions: { position: { ...DUMP, lat: DUMP.lat + 0.02 } } };

test('with no signal from before the certification, a truck makes three whole trips', async ({
  openPhone,
  crew,
}) => {
  const [certifier, first, second, tower] = await Promise.all([
    openPhone('certifier'),
    openPhone('loadMonitor', NEAR_THE_DUMP),
    openPhone(await crew.add('loadMonitor'), NEAR_THE_DUMP),
    openPhone('disposalMonitor'),
  ]);
  const phones = [tower, second, first, certifier];
  for (const phone of phones) await phone.set({ signal: false });

  const tag = blankTag();
  await measureTruck(certifier, '412', BED_OF_25_CY);
  await press(certifier, 'Save');
  await bindTag(certifier, tag);
  await press(certifier, 'Print placard');
  const placard = await certifier.nextLabel();
  await press(certifier, 'Back');

  const trips = [
    { loader: first, monitor: 'Monitor 2', debris: 'Vegetative', call: 80, quantity: '20.0 CY' },
    { loader: second, monitor: 'Monitor 4', debris: 'Mixed', call: 95, quantity: '23.8 CY' },
    { loader: first, monitor: 'Monitor 2', debris: 'Vegetative', call: 55, quantity: '13.8 CY' },
  ];
  const hauled = [];
  for (const [index, { loader, monitor, debris, call, quantity }] of trips.entries()) {
    const meetsTheTruck = index < 2;
    // What the first loader read from the placard must outlast a restart.
    if (!meetsTheTruck) await loader.page.reload();
    await loader.hold(tag);
    if (meetsTheTruck) {
      await expect(loader.page.getByText('Scan the truck’s placard')).toBeVisible();
      await scanPaper(loader, placard);
    }
    const ticketNo = await twoTaps(loader, debris);
    const loadCopy = await handOver(loader, tag);

    if (index === 0) {
      await tower.hold(tag);
      await scanPaper(tower, loadCopy, 'Scan load copy');
    } else {
      await scanPaper(tower, loadCopy);
    }
    await expect(tower.page.getByText(/loaded \d/)).toBeVisible();
    if (index === 2)
      await expect(getPhoneCell(tower, 'Load, held')).toContainText('43.8 CY2 tickets');
    expect(await twoTaps(tower, call)).toBe(ticketNo);
    const finalCopy = wordsOn(await handOver(tower, tag));
    const truck = ['FL 412', 'Driver 412', 'Gulf Hauling', '25 CY'];
    const ends = ['Zone 1', monitor, 'Fairground', 'Monitor 3', '1.4 mi'];
    for (const words of [ticketNo, debris, `${call}% full`, quantity, ...truck, ...ends]) {
      expect(finalCopy).toContain(words);
    }
    expect(finalCopy).not.toMatch(/Pending|See the load copy|REPRINT/);
    hauled.push({ ticketNo, quantity, status: 'closed', printCount: 2, findings: [] });
  }
  expect(await crew.tickets()).toEqual([]);

  await tower.set({ signal: true });
  await expect.poll(crew.tickets).toMatchObject(hauled.map(() => ({ held: true })));
  for (const phone of phones) await phone.set({ signal: true });
  await expect
    .poll(async () => (await crew.tickets()).map((t) => ({ ...t, quantity: quantityText(t) })))
    .toMatchObject(hauled);

  for (const phone of phones) {
    await phone.advanceClock(60_000);
    await openTab(phone, 'Tickets');
    for (const { ticketNo, quantity } of hauled) {
      await expect(row(phone, ticketNo)).toHaveText(new RegExp(`${quantity}Truck 412.*Closed$`));
    }
  }
});
