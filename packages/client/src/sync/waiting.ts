import type { Fact } from '@debris/core/facts/fact';
import { recordedAt } from '@debris/core/facts/history';
import { isTicketId, ticketNoOf } from '@debris/core/tickets/ticket-id';
import { ENTITY_NAMES, nameOfEdit, nameOfFact } from '../outbox/describe';
import { stateOf, type Progress, type Scope, type UnsentState } from '../outbox/progress';
import { targetOf, type Entry } from '../outbox/queue';
import type { SyncParts } from './pass';

interface Described {
  title: string;
  /** The truck, ticket or set-up row. */
  recordId: string;
  at: number | null;
}

/** Something unsent, as the Sync screen lists it. */
export interface Waiting extends Described {
  key: string;
  state: UnsentState;
  why: string;
}

/** A fact that the server keeps for an admin instead of counting it. */
export interface SetAside extends Described {
  id: string;
  message: string;
}

export function createWaitingList({ ports, account, outbox, current }: SyncParts) {
  const { queue, photos, notices } = outbox;
  /** Items are parsed once, however often the screen is redrawn. */
  const described = new WeakMap<Entry, Described & { authorId?: string }>();

  function nameOfRecord(projectId: string, recordId: string, fact?: Fact): string {
    if (isTicketId(recordId)) {
      const { memberships } = account.store.getState();
      const project = memberships.find((m) => m.project.id === projectId)?.project;
      return project ? ticketNoOf(project.shortCode, recordId) : 'Another project';
    }
    const truck =
      fact?.type === 'certified' ? fact : current.get()?.records.truck(recordId)?.current;
    return `Truck ${truck?.truckNumber ?? 'of another project'}`;
  }

  function describeFact(fact: Fact): Described {
    const { recordId } = targetOf(fact);
    const title = `${nameOfFact(fact)} · ${nameOfRecord(fact.projectId, recordId, fact)}`;
    return { title, recordId, at: recordedAt(fact) };
  }

  function describe(entry: Entry) {
    const item = queue.item(entry);
    const plain = { recordId: entry.recordId, at: null, authorId: item?.authorId };
    if (!item) return { ...plain, title: 'Damaged record' };
    if (item.type !== 'edit') return { ...plain, ...describeFact(item) };
    return {
      ...plain,
      title: [...new Set([ENTITY_NAMES[item.entity], nameOfEdit(item)])].join(' · '),
    };
  }

  function whyWaiting(unsent: Scope & Progress, authorId = ''): string {
    if (unsent.server !== account.store.getState().serverUrl) {
      return `Recorded for ${unsent.server}. Sign in there to send it.`;
    }
    if (unsent.blocked === 'needsAuthor') {
      const author = current.get()?.view.rows('member').get(authorId)?.displayName;
      return `Waits for ${author ?? 'its author'} to sign in on this phone.`;
    }
    if (unsent.blocked === 'needsMember') return 'Waits for a member of its project to sign in.';
    if (unsent.sending) return 'Sending now.';
    if (!unsent.blocked && !ports.network.isOnline()) return 'Waits for signal.';
    return unsent.lastError ?? 'Waits its turn.';
  }

  return {
    /** Facts and edits, oldest first, and then photos. */
    waiting(): Waiting[] {
      const items = [...queue.entries].map((entry) => {
        const known = described.get(entry) ?? describe(entry);
        described.set(entry, known);
        const { title, recordId, at, authorId } = known;
        const why = whyWaiting(entry, authorId);
        return { key: entry.key, title, recordId, at, state: stateOf(entry), why };
      });
      const uploads = [...photos.uploads.values()].map((upload) => {
        const { recordId = '', at = null } = photos.details(upload) ?? {};
        const title = `Photo · ${nameOfRecord(upload.projectId, recordId)}`;
        return {
          key: upload.key,
          title,
          recordId,
          at,
          state: stateOf(upload),
          why: whyWaiting(upload),
        };
      });
      return [...items, ...uploads];
    },

    setAside: (): SetAside[] =>
      notices.store
        .getState()
        .all.flatMap(({ item, message }) =>
          item.type !== 'edit' && item.projectId === current.get()?.scope.projectId
            ? { id: item.id, message, ...describeFact(item) }
            : [],
        ),
  };
}
