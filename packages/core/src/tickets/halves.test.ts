import { expect, test } from 'vitest';
import { minute, offlinePhone, ticketsFrom } from '../../../../test/support/offline-crew';

const [certifier, loader, tower, dismissed] = ['CCCC', '7F2A', 'TTTT', 'VVVV'].map(offlinePhone);

test('an earlier close from a dismissed monitor does not replace a valid close', () => {
  const certification = certifier.certified();
  const load = loader.opened(certification, minute(10));
  const validClose = tower.closed(load, 80, minute(40));
  const heldClose = {
    ...dismissed.closed(load, 100, minute(35)),
    receipt: { ...minute(50), marks: ['roleLost:someone'] },
  };

  const [ticket] = ticketsFrom([certification, load, heldClose, validClose]);

  expect(ticket).toMatchObject({ closeId: validClose.id, quantity: 2000, held: false });
});
