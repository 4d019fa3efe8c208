import { ownerPrefix } from '@debris/core/tickets/ticket-id';

/** A ticket's id begins as its truck's does, so a truck's trips are found from keys alone. */
export function createTicketIndex(recordIds: string[]) {
  const ids = new Set(recordIds);
  let byOwner: Map<string, string[]> | undefined;

  function file(id: string) {
    const prefix = ownerPrefix(id);
    const siblings = byOwner?.get(prefix);
    if (siblings) siblings.push(id);
    else byOwner?.set(prefix, [id]);
  }

  // Until the lists have needed every owner, one pass for one truck is the cheaper way.
  const ownedBy = (prefix: string): readonly string[] =>
    byOwner ? (byOwner.get(prefix) ?? []) : [...ids].filter((id) => id.startsWith(prefix));

  return {
    ids: ids as ReadonlySet<string>,
    ownedBy,
    owners(): string[] {
      if (!byOwner) {
        byOwner = new Map();
        ids.forEach(file);
      }
      return [...byOwner.keys()];
    },
    add(id: string): void {
      if (!ids.has(id)) file(id);
      ids.add(id);
    },
    delete(id: string): void {
      ids.delete(id);
      const prefix = ownerPrefix(id);
      byOwner?.set(
        prefix,
        ownedBy(prefix).filter((other) => other !== id),
      );
    },
  };
}
export type TicketIndex = ReturnType<typeof createTicketIndex>;
