import type { Fact } from '@debris/core/facts/fact';
import type { Edit } from '@debris/core/setup/edit';
import type { SetupEntity } from '@debris/core/setup/rows';
import type { PushItem } from '@debris/core/sync/wire';
import type { Outbox } from '../outbox/outbox';
import { sameScope, type Scope } from '../outbox/progress';
import { targetOf, type Entry, type Target } from '../outbox/queue';

/**
 * What this phone has recorded and the cache may lack: the queue, and whatever was acknowledged
 * since the last complete pull. Screens see it laid over the cache, so no pull can erase it.
 */
export function createOwnWork({ queue, sent }: Outbox, scope: Scope, echoedAt: number) {
  const delivered = new Map<string, PushItem[]>();
  let readUpTo = echoedAt;

  function deliveredByRecord() {
    for (const item of sent.since(scope, readUpTo).flatMap(sent.items)) {
      const { recordId } = targetOf(item);
      delivered.set(recordId, [...(delivered.get(recordId) ?? []), item]);
    }
    readUpTo = sent.latest();
    return delivered;
  }

  const allDelivered = () => [...deliveredByRecord().values()].flat();
  const itemsOf = (entries: Entry[]) => entries.flatMap((entry) => queue.item(entry) ?? []);
  const unsent = (recordId: string) => queue.about(recordId).filter((e) => sameScope(e, scope));
  const unsentOf = (subject: Target['subject']) =>
    [...queue.entries].filter((entry) => entry.subject === subject && sameScope(entry, scope));

  return {
    unsent,

    facts: (recordId: string): Fact[] =>
      [...(deliveredByRecord().get(recordId) ?? []), ...itemsOf(unsent(recordId))].filter(
        (item) => item.type !== 'edit',
      ),

    /** Oldest first. */
    edits: (entity: SetupEntity): Edit[] =>
      [...allDelivered(), ...itemsOf(unsentOf(entity))]
        .filter((item) => item.type === 'edit')
        .filter((edit) => edit.entity === entity),

    ids: (subject: Target['subject']): string[] =>
      [...allDelivered().map(targetOf), ...unsentOf(subject)]
        .filter((target) => target.subject === subject)
        .map(({ recordId }) => recordId),

    /** The cache has caught up. Returns what is no longer laid over it. */
    echoed(): Target[] {
      const targets = allDelivered().map(targetOf);
      delivered.clear();
      return targets;
    },
  };
}
export type OwnWork = ReturnType<typeof createOwnWork>;
