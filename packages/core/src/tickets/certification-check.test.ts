import { expect, test } from 'vitest';
import { bedOf, placardOf } from '../../../../test/support/facts';
import { minute, offlinePhone, ticketsFrom } from '../../../../test/support/offline-crew';

const [certifier, loader, tower] = ['CCCC', '7F2A', 'TTTT'].map(offlinePhone);

test.each(['noTailgate', 'handLoaded'])(
  'a placard that omits the %s reduction holds the ticket',
  (reduction) => {
    const certification = certifier.certified({ [reduction]: true });
    const forgedPlacard = { ...placardOf(certification), [reduction]: false };
    const job = { work: 'load', truck: forgedPlacard };
    const load = loader.opened(certification, { ...minute(10), job });

    const [ticket] = ticketsFrom([certification, load, tower.closed(load, 80, minute(40))]);

    expect(ticket).toMatchObject({
      held: true,
      findings: [`capacityMismatch:${certification.id}`],
    });
  },
);

test.each([
  ['between the load and the close', 20],
  ['after the close', 60],
])('a recertification %s does not change the ticket', (_timing, recertifiedMinute) => {
  const certification = certifier.certified();
  const load = loader.opened(certification, minute(10));
  const close = tower.closed(load, 80, minute(40));
  const recertification = certifier.certified({
    truckId: certification.truckId,
    bed: bedOf(20, 8, 6),
    ...minute(recertifiedMinute),
  });

  const [ticket] = ticketsFrom([certification, load, close, recertification]);

  expect(ticket).toMatchObject({ quantity: 2000, findings: [] });
});
