import { expect, test } from 'vitest';
import { createCrewedYard } from '../../../../test/support/scanning';
import { buildTimeline } from './timeline';

const lines = (entries) => entries.map(({ title, details }) => [title, ...details].join(' | '));

test('a ticket’s timeline keeps the original values beside the corrections', async () => {
  const { yard, loader, tower, admin, truck } = createCrewedYard();
  const { ticketId, copy } = await loader.load(truck, { tagged: false });
  const changes = { measure: { by: 'volume', percentFull: 60 }, distance: 154 };
  const steps = [
    () => loader.record({ type: 'printed', ticketId, copy: 'load', reprint: true }),
    () => tower.close(tower.scan.resolve(copy)),
    () => admin.close(admin.tap(truck, ticketId).close),
    () => admin.record({ type: 'corrected', ticketId, changes, reason: 'See the photo' }),
    () => admin.record({ type: 'reviewed', ticketId, accepted: ['closedTwice'], note: '' }),
    () => admin.record({ type: 'voided', ticketId, reason: 'Private road' }),
  ];
  for (const step of steps) {
    yard.wait(5);
    await step();
  }
  admin.hears(tower, loader, loader);
  const timeline = buildTimeline(admin.data.facts(ticketId), yard.setup);
  const place = '26.64000, -81.87000 ±5 m';
  expect(lines(timeline)).toEqual([
    `Loaded | Vegetative from Zone 4 | Truck T-12, 25 CY | ${place}`,
    'Load copy reprinted',
    `Closed at the tower | 80% full at North site | Ticket found from the load copy | ${place}`,
    `Another close, which does not count | 80% full at North site | Ticket found from the truck’s tag | ${place}`,
    'Corrected | Measure changed to: 60% full | Distance changed to 15.4 mi | Reason: See the photo',
    'Accepted on review | Closed more than once',
    'Voided | Reason: Private road',
  ]);
  expect(timeline[0]).toMatchObject({ by: 'loadMonitor A001', deviceCode: 'A001' });
});

test('a truck’s timeline tells each certification apart', () => {
  const { yard, certifier, truck } = createCrewedYard();
  certifier.certify({ truckId: truck.truckId, handLoaded: true });
  const timeline = buildTimeline(certifier.data.facts(truck.truckId), yard.setup);
  expect(timeline.map(({ title, details }) => [title, details[0]])).toEqual([
    ['Certified', '25 CY, valid for 90 days'],
    ['Recertified', '25 CY, hand-loaded (50%), valid for 90 days'],
  ]);
});

test('a fact from a newer app is listed, not dropped', () => {
  const { yard, certifier } = createCrewedYard();
  const fact = { ...certifier.facts[0], type: 'weighedEmpty' };
  expect(lines(buildTimeline([fact], yard.setup))).toEqual(['Changed by a newer app']);
});
