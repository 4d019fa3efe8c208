import type { Outbox } from './outbox/outbox';
import type { Entry } from './outbox/queue';
import type { StoragePort } from './ports/storage';
import type { Account } from './session/account';
import { joinKey, parseStored, section, tryWrite } from './storage/section';

/**
 * Half-filled forms, kept for each member so that they outlive a kill. A draft whose `id` is that
 * of a saved fact is dropped: were it to return, the next load would be taken for a double tap.
 */
export function createDrafts({ stores }: StoragePort, account: Account, outbox: Outbox) {
  const store = section(stores.own, 'draft');
  const texts = new Map(store.keys().map((key) => [key, store.get(key)]));
  const saved = new Set<unknown>();
  const mine = (key: string) => joinKey(account.store.getState().current?.memberId ?? '', key);
  const isSpent = (text?: string) => saved.has(parseStored<{ id?: unknown } | null>(text)?.id);

  function remove(key: string) {
    if (texts.delete(key)) tryWrite(() => store.delete(key));
  }

  function dropSpent(entries: Iterable<Entry>) {
    for (const { id } of entries) saved.add(id);
    for (const [key, text] of texts) if (isSpent(text)) remove(key);
  }
  dropSpent(outbox.queue.entries);
  outbox.changes.subscribe(({ entries }) => entries.length > 0 && dropSpent(entries));

  return {
    get: <T>(key: string): T | undefined => parseStored<T>(texts.get(mine(key))),
    set(key: string, value: unknown): void {
      const text = JSON.stringify(value);
      if (text === texts.get(mine(key)) || isSpent(text)) return;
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
