import { isTicketFact, recordIdOf } from '@debris/core/facts/fact';
import type { SetupEntity } from '@debris/core/setup/rows';
import type { PushItem } from '@debris/core/sync/wire';
import type { StoragePort } from '../ports/storage';
import { mirrored } from '../storage/mirrored';
import { joinKey, splitKey } from '../storage/section';
import { untried, type Progress, type Scope } from './progress';

/** The truck, ticket or set-up row that an item is about. */
export interface Target {
  subject: 'truck' | 'ticket' | SetupEntity;
  recordId: string;
}

/** An unsent item. All of this is in its key, so start-up reads no values. */
export interface Entry extends Scope, Target, Progress {
  key: string;
  id: string;
  order: number;
}

export function targetOf(item: PushItem): Target {
  if (item.type === 'edit') return { subject: item.entity, recordId: item.rowId };
  return { subject: isTicketFact(item) ? 'ticket' : 'truck', recordId: recordIdOf(item) };
}

function entryOf(key: string): Entry {
  const [server = '', projectId = '', subject, recordId = '', id = '', order] = splitKey(key);
  return Object.assign(untried(), {
    key,
    server,
    projectId,
    subject: subject as Target['subject'],
    recordId,
    id,
    order: Number(order),
  });
}

/** Facts and edits that the server has not acknowledged. Each is one value, written twice. */
export function createQueue(storage: StoragePort) {
  const store = mirrored<PushItem>(storage, 'queue');
  const entries = new Set<Entry>();
  const byRecord = new Map<string, Entry[]>();
  const about = (recordId: string): readonly Entry[] => byRecord.get(recordId) ?? [];
  let lastOrder = 0;

  function admit(entry: Entry): void {
    entries.add(entry);
    byRecord.set(entry.recordId, [...about(entry.recordId), entry]);
    if (entry.order > lastOrder) lastOrder = entry.order;
  }

  store.keysAtStart
    .map(entryOf)
    .sort((a, b) => a.order - b.order)
    .forEach(admit);

  return {
    /** Oldest first. */
    entries: entries as ReadonlySet<Entry>,
    about,
    /** Undefined if both copies are damaged. */
    item: (entry: Entry) => store.get(entry.key),
    text: (entry: Entry) => store.text(entry.key),

    entryFor(server: string, item: PushItem): Entry {
      const { subject, recordId } = targetOf(item);
      return entryOf(joinKey(server, item.projectId, subject, recordId, item.id, ++lastOrder));
    },
    write: (entry: Entry, item: PushItem) => store.set(entry.key, item),
    /** Shows a written entry to screens and sync. */
    admit,

    remove(entry: Entry): void {
      store.delete(entry.key);
      entries.delete(entry);
      const others = about(entry.recordId).filter((other) => other !== entry);
      if (others.length > 0) byRecord.set(entry.recordId, others);
      else byRecord.delete(entry.recordId);
    },
  };
}
