import type { Outbox } from './outbox/outbox';
import type { Entry } from './outbox/queue';
import type { StoragePort } from './ports/storage';
import type { Account } from './session/account';
import { paired } from './storage/paired';
import { joinKey, parseStored, section, tryWrite } from './storage/section';

/** Several days of one monitor's saves. */
const MAX_SAVED_DRAFT_IDS = 200;

/**
 * Half-filled forms, kept for each member so that they outlive a kill. A draft whose `id` is that
 * of a saved fact is dropped: were it to return, the next load would be taken for a double tap.
 */
export function createDrafts(storage: StoragePort, account: Account, outbox: Outbox) {
  const store = section(storage.stores.own, 'draft');
  const texts = new Map(store.keys().map((key) => [key, store.get(key)]));
  /** Stored outside `stores.own`, so that a rollback of that store cannot restore a saved draft. */
  const savedDraftIds = paired<unknown[]>(storage, 'savedDraftIds');
  const savedIds = new Set(savedDraftIds.get());
  const mine = (key: string) => joinKey(account.store.getState().current?.memberId ?? '', key);
  const getDraftId = (text?: string) => parseStored<{ id?: unknown } | null>(text)?.id;

  function remove(key: string) {
    if (texts.delete(key)) tryWrite(() => store.delete(key));
  }

  function removeSavedDrafts(entries: Iterable<Entry>) {
    for (const { id } of entries) savedIds.add(id);
    for (const [key, text] of texts) {
      const draftId = getDraftId(text);
      if (!savedIds.has(draftId)) continue;
      const draftIds = [...(savedDraftIds.get() ?? []), draftId].slice(-MAX_SAVED_DRAFT_IDS);
      tryWrite(() => savedDraftIds.set(draftIds));
      remove(key);
    }
  }
  removeSavedDrafts(outbox.queue.entries);
  outbox.changes.subscribe(({ entries }) => entries.length > 0 && removeSavedDrafts(entries));

  return {
    get: <T>(key: string): T | undefined => parseStored<T>(texts.get(mine(key))),
    set(key: string, value: unknown): void {
      const text = JSON.stringify(value);
      if (text === texts.get(mine(key)) || savedIds.has(getDraftId(text))) return;
      texts.set(mine(key), text);
      tryWrite(() => store.set(mine(key), text));
    },
    clear: (key: string): void => remove(mine(key)),
    keys(): string[] {
      const prefix = mine('');
      return [...texts.keys()].flatMap((key) =>
        key.startsWith(prefix) ? key.slice(prefix.length) : [],
      );
    },
    /** Whether anyone's draft holds this id. */
    mention: (id: string): boolean => [...texts.values()].some((text) => text?.includes(id)),
  };
}
export type Drafts = ReturnType<typeof createDrafts>;
