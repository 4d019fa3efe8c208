import { formatDateTime } from '@debris/core/time';
import fc from 'fast-check';
import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import readWorkbook from 'read-excel-file/node';
import { expect, test } from 'vitest';
import { createLocalTimeConverter } from './local-time';
import { defineColumn } from './table';
import { streamXlsx } from './xlsx';
import { streamZip, type ZipEntry } from './zip';

async function exportSheets(...pages: number[][]) {
  const table = { columns: [defineColumn<number>('N', (n) => n)], pages };
  const xlsx = await buffer(streamXlsx(table, { name: 'Tickets', now: 1e12, rowsPerSheet: 3 }));
  return (await readWorkbook(xlsx)).map(({ sheet, data }) => `${sheet}: ${data.join(' ')}`);
}

test('rows beyond the sheet limit continue on a new sheet', async () => {
  expect(await exportSheets([0, 1], [2, 3, 4, 5, 6])).toEqual([
    'Tickets: N 0 1 2',
    'Tickets 2: N 3 4 5',
    'Tickets 3: N 6',
  ]);
});

test('an exactly full sheet adds no empty sheet', async () => {
  expect(await exportSheets([0, 1], [2])).toEqual(['Tickets: N 0 1 2']);
});

/** Reads 1 MB of an endless archive of 100 kB photos, then stops. */
async function readArchivePartially() {
  const source = { entryCount: 0, closed: false };
  async function* generatePhotos(): AsyncGenerator<ZipEntry> {
    try {
      for (;;) yield [`${source.entryCount++}.jpg`, [randomBytes(100_000)]];
    } finally {
      source.closed = true;
    }
  }
  let bytesRead = 0;
  for await (const chunk of streamZip(generatePhotos(), 1e12)) {
    for (let tick = 0; tick < 100; tick++) await setImmediate();
    bytesRead += chunk.length;
    if (bytesRead > 1_000_000) break;
  }
  return source;
}

test('streamZip applies backpressure to its source', async () => {
  expect((await readArchivePartially()).entryCount).toBeLessThan(16);
});

test('streamZip closes its source when the reader stops', async () => {
  expect((await readArchivePartially()).closed).toBe(true);
});

test('exported local times match formatDateTime around offset transitions', () => {
  const zones = fc.constantFrom('America/New_York', 'America/St_Johns', 'Australia/Lord_Howe');
  const transitions = fc.constantFrom(
    '2026-03-08T06:00Z',
    '2026-11-01T05:00Z',
    '2026-10-03T15:30Z',
  );
  fc.assert(
    fc.property(
      zones,
      transitions,
      fc.integer({ min: -7_200_000, max: 7_200_000 }),
      (zone, transition, offsetMs) => {
        const at = Date.parse(transition) + offsetMs;
        expect(formatDateTime(Number(createLocalTimeConverter(zone)(at)), 'UTC')).toBe(
          formatDateTime(at, zone),
        );
      },
    ),
  );
});
