import type { Fact } from '@debris/core/facts/fact';
import { ofType } from '@debris/core/facts/history';
import { photosOf } from '@debris/core/facts/photos';
import { buildTimeline } from '@debris/core/facts/timeline';
import { ticketNoOf } from '@debris/core/tickets/ticket-id';
import { splitRecord } from '@debris/core/tickets/twins';
import { sql, type RawBuilder } from 'kysely';
import { readLog, type LogEntry } from '../../people/change-log/read-log';
import { streamCsv } from '../exports/csv';
import { createLocalTimeConverter } from '../exports/local-time';
import { defineColumn } from '../exports/table';
import type { ZipEntry } from '../exports/zip';
import { buildFileName } from '../file-name';
import { streamPages, type Snapshot, type ProgressCounter } from '../snapshot';

/** File name prefixes by photo id. */
export type PhotoNames = Map<string, string>;

/** Splits a record's facts by subject: one truck, or each ticket that shares the record id. */
function groupBySubject(facts: Fact[], shortCode: string): [name: string, facts: Fact[]][] {
  const tickets = [...splitRecord(facts)];
  if (tickets.length > 0)
    return tickets.map(([id, ticketFacts]) => [ticketNoOf(shortCode, id), ticketFacts]);
  return [[`Truck ${ofType(facts, 'certified').at(-1)?.truckNumber ?? 'not on record'}`, facts]];
}

/** One row per fact. Also adds every referenced photo to `photoNames`, superseded ones included. */
function streamTimelineCsv(snapshot: Snapshot, photoNames: PhotoNames, progress: ProgressCounter) {
  const { projectId, setup } = snapshot;
  const records = sql<{ facts: Fact[] }>`
    select json_agg(body order by position) as facts from facts
    where project_id = ${projectId} group by record_id order by record_id`;
  async function* readPages() {
    for await (const page of streamPages(snapshot, records, 50)) {
      const subjects = page.flatMap(({ facts }) => groupBySubject(facts, setup.project.shortCode));
      for (const [name, facts] of subjects) {
        for (const { id, of } of facts.flatMap(photosOf)) {
          photoNames.set(id, of === 'truck' ? buildFileName(name) : buildFileName(name, of));
        }
      }
      yield subjects.flatMap(([name, facts]) =>
        buildTimeline(facts, setup).map((entry) => ({ ...entry, name })),
      );
      progress.done += page.length;
    }
  }
  const toLocalTime = createLocalTimeConverter(setup.project.timeZone);
  const defineField = defineColumn<ReturnType<typeof buildTimeline>[number] & { name: string }>;
  const columns = [
    defineField('Ticket or truck', (entry) => entry.name),
    defineField('Recorded', (entry) => toLocalTime(entry.at)),
    defineField('Event', (entry) => entry.title),
    defineField('As recorded', (entry) => entry.details.join('; ')),
    defineField('By', (entry) => entry.by),
    defineField('Phone', (entry) => entry.deviceCode),
    defineField('Reached the server', (entry) => toLocalTime(entry.receivedAt)),
    defineField('Fact id', (entry) => entry.id),
  ];
  return streamCsv({ columns, pages: readPages() });
}

function streamChangeLogCsv({ db, projectId, setup }: Snapshot) {
  async function* readPages() {
    let cursor: string | null = null;
    do {
      const page = await readLog(db, projectId, cursor === null ? null : Number(cursor));
      yield page.entries;
      cursor = page.older;
    } while (cursor !== null);
  }
  const toLocalTime = createLocalTimeConverter(setup.project.timeZone);
  const defineField = defineColumn<LogEntry>;
  const columns = [
    defineField('When', (entry) => toLocalTime(entry.at)),
    defineField('Who', (entry) => entry.author),
    defineField('What', (entry) => entry.summary),
    defineField('Values', (entry) =>
      entry.values
        .map((value) => `${value.label}: ${value.before ? `${value.before} → ` : ''}${value.after}`)
        .join('; '),
    ),
    defineField('Not applied because', (entry) => entry.notApplied),
  ];
  return streamCsv({ columns, pages: readPages() });
}

/** The audit trail as readable CSV and as raw database rows in JSON Lines. */
export function buildHistoryEntries(
  snapshot: Snapshot,
  photoNames: PhotoNames,
  progress: ProgressCounter,
): ZipEntry[] {
  async function* streamJsonLines(table: string, order: RawBuilder<unknown>, pageSize?: number) {
    const rows = sql<{ line: string }>`
      select row_to_json(t)::text as line from ${sql.table(table)} t
      where project_id = ${snapshot.projectId} order by ${order}`;
    for await (const page of streamPages(snapshot, rows, pageSize)) {
      yield page.map(({ line }) => `${line}\n`).join('');
    }
  }
  return [
    ['history/timeline.csv', streamTimelineCsv(snapshot, photoNames, progress)],
    ['history/change-log.csv', streamChangeLogCsv(snapshot)],
    ['history/facts.jsonl', streamJsonLines('facts', sql`record_id, position`)],
    ['history/rates.jsonl', streamJsonLines('rates', sql`number`)],
    // Small pages, because one row may contain a boundary of several megabytes.
    ['history/changes.jsonl', streamJsonLines('changes', sql`number`, 2)],
    ['history/set-aside.jsonl', streamJsonLines('set_aside', sql`received_at, digest`, 2)],
  ];
}
