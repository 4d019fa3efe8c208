import { expect, test } from 'vitest';
import { minute, offlinePhone, ticketsFrom } from '../../../../test/support/offline-crew';
import { getMoveError, getMoveWarnings, moveClose } from './move-close';

const [office, loader, tower] = ['AAAA', 'BBBB', 'CCCC'].map(offlinePhone);
const certified = office.certified(minute(0));
const loads = [10, 60].map((minutes) => loader.opened(certified, minute(minutes)));
const close = tower.closed(loads[0], 80, { ...minute(100), position: null });
const facts = [certified, ...loads, close];
const [source, target] = ticketsFrom(facts);

test('a move reopens the source and closes the target with the original time and monitor', () => {
  const bodies = Object.values(moveClose(close, source, target.id, 'Old tag'));
  const moveFacts = bodies.map((body) => office.any(body, minute(200)));
  expect(ticketsFrom([...facts, ...moveFacts])).toMatchObject([
    { status: 'open', quantity: null },
    { status: 'closed', quantity: 2000, closeAt: close.at, closeBy: close.authorId },
  ]);
});

test('a move warns of a hold that it would remove', () => {
  expect(getMoveWarnings(close, target)).toEqual([
    'Moving the close also accepts “No GPS position”.',
  ]);
});

test('the target must be another ticket, and not void', () => {
  expect(getMoveError(source, target)).toBeNull();
  expect(getMoveError(source, source)).toBe('The close is on that ticket already');
  expect(getMoveError(source, { ...target, status: 'void' })).toBe('That ticket is void');
});

const correction = office.any(
  {
    type: 'corrected',
    ticketId: source.id,
    changes: { measure: { by: 'volume', percentFull: 40 } },
    reason: 'Tower photo',
  },
  minute(150),
);
const secondClose = tower.closed(loads[0], 100, minute(110));

function moveCorrectedClose() {
  const [correctedSource] = ticketsFrom([...facts, correction]);
  const bodies = Object.values(moveClose(close, correctedSource, target.id, 'Old tag'));
  return [...facts, correction, ...bodies.map((body) => office.any(body, minute(200)))];
}

test('a corrected load call moves with its close', () => {
  expect(ticketsFrom(moveCorrectedClose())[1].quantity).toBe(1000);
});

test('the correction of a moved close does not apply to the source’s own close', () => {
  expect(ticketsFrom([...moveCorrectedClose(), secondClose])[0].quantity).toBe(2500);
});

test.each([
  ['the corrected close keeps the correction', close, 1000],
  ['another close drops the correction', secondClose, 2500],
])('choosing %s', (_, chosenClose, expectedQuantity) => {
  const choice = office.any(
    { type: 'closeChosen', ticketId: source.id, closeId: chosenClose.id },
    minute(200),
  );
  expect(ticketsFrom([...facts, secondClose, correction, choice])[0].quantity).toBe(
    expectedQuantity,
  );
});
