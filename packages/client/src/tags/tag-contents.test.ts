import { encodeTag } from '@debris/core/codes/tag-code';
import { ticketNoOf } from '@debris/core/tickets/ticket-id';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readCode } from './tag-contents';

const uid = '04A1B2C3D4E580';
const truckId = '3f2a9c10-7b4e-4d21-9a55-6c7d8e9f0a1b';
const ticketId = '3f2a9c10-7b4e-83bc-84a0-00007b000000';
/** Tags like this are on trucks. Never edit it. */
const WRITTEN = `{"t":"truck","id":"${truckId}","tk":"${ticketId}"}`;

const read = (text) => readCode({ uid, read: async () => ({ is: 'text', text }) });

test('a tag stays as it was written, and gives the ticket’s number', async () => {
  expect(await read(WRITTEN)).toEqual({ is: 'tag', uid, truckId, ticketId });
  expect(encodeTag(truckId, ticketId)).toBe(WRITTEN);
  expect(ticketNoOf('LEE', ticketId)).toBe('LEE-7F2A-000123');
});

test('a tag cut short anywhere is damaged', async () => {
  for (let end = 1; end < WRITTEN.length; end++) {
    expect(await read(WRITTEN.slice(0, end))).toEqual({ is: 'damagedTag', uid });
  }
});

test('a tag with a stretch missing never names another truck or ticket', async () => {
  const place = fc.nat(WRITTEN.length);
  await fc.assert(
    fc.asyncProperty(place, place, async (from, length) => {
      const code = await read(WRITTEN.slice(0, from) + WRITTEN.slice(from + length));
      expect([undefined, truckId]).toContain(code.truckId);
      expect([undefined, null, ticketId]).toContain(code.ticketId);
    }),
    { numRuns: 1000 },
  );
});

test('random text or JSON names no truck', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string({ unit: 'binary' }), fc.json()), async (text) => {
      expect(['blankTag', 'foreignTag', 'damagedTag']).toContain((await read(text)).is);
    }),
    { numRuns: 1000 },
  );
});
