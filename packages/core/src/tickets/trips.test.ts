import { expect, test } from 'vitest';
import { minute, offlinePhone, ticketsFrom } from '../../../../test/support/offline-crew';
import { MINUTE } from '../time';

const [certifier, loader, tower] = ['CCCC', '7F2A', 'TTTT'].map(offlinePhone);

test.each([
  { overlapMs: 2 * MINUTE, held: false },
  { overlapMs: 2 * MINUTE + 1, held: true },
])(
  'a load $overlapMs ms before the close of a long trip has held: $held',
  ({ overlapMs, held }) => {
    const certification = certifier.certified();
    const firstLoad = loader.opened(certification, minute(10));
    const firstClose = tower.closed(firstLoad, 80, minute(130));
    const secondLoad = loader.opened(certification, { at: firstClose.at - overlapMs });

    const [, secondTicket] = ticketsFrom([certification, firstLoad, firstClose, secondLoad]);

    expect(secondTicket.held).toBe(held);
  },
);
