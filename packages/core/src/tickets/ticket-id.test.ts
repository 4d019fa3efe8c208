import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { isTicketId, makeTicketId, parseTicketNo, serialOf, ticketNoOf } from './ticket-id';

const TRUCK = '0b0e7dee-1c2d-4e3f-8a4b-5c6d7e8f9a0b';

test('ids that are already on tags keep their numbers', () => {
  const id = '0b0e7dee-1c2d-83bc-84a0-00007b000000';
  expect(makeTicketId(TRUCK, { deviceCode: '7F2A', sequence: 123 })).toBe(id);
  expect(ticketNoOf('CNTY', id)).toBe('CNTY-7F2A-000123');
});

test('an id is a UUID that gives back its number, and the number its id', () => {
  const serial = fc.record({
    deviceCode: fc.stringMatching(/^[0-9A-HJKMNP-TV-Z]{4}$/),
    sequence: fc.nat(9_999_999),
  });
  fc.assert(
    fc.property(serial, ({ deviceCode, sequence }) => {
      const id = makeTicketId(TRUCK, { deviceCode, sequence });
      expect(isTicketId(z.uuid().parse(id))).toBe(true);
      expect(serialOf(id)).toEqual({ deviceCode, sequence });
      expect(makeTicketId(TRUCK, parseTicketNo(ticketNoOf('LEE', id)))).toBe(id);
    }),
  );
});

test.each(['cnty-7f2a-000123', ' CNTY 7F2A 123', 'TKT CNTY–7F2A–OOO123', 'CNTY7F2A000123'])(
  '%j is the same number',
  (typed) =>
    expect(parseTicketNo(typed)).toEqual({ shortCode: 'CNTY', deviceCode: '7F2A', sequence: 123 }),
);

test.each(['', '101', 'ABC 123', 'CNTY-7U2A-000123'])('%j is no ticket number', (typed) => {
  expect(parseTicketNo(typed)).toBeNull();
});
