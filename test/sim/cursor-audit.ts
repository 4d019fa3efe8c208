import type { Interference } from '../support/phone-link';
import type { Day } from './day';
import type { Monitor } from './monitor';

/**
 * Checks that a phone which sends a cursor holds every fact that the server had when it issued that
 * cursor. The final comparison misses most cursor faults, because a skipped record is sent again
 * with its next change.
 */
export function auditCursors({ world, crew: { projectId } }: Day) {
  const factsByCursor = new Map<string, { id: string; recordId: string }[]>();
  const violations = new Set<string>();

  /**
   * Excludes records that have no derived row yet, such as a print that arrived before its load.
   * The server sends those facts with the record, once the row exists.
   */
  function readPullableFacts() {
    const { db } = world.server;
    const tickets = db.selectFrom('tickets').select('recordId').where('projectId', '=', projectId);
    const trucks = db.selectFrom('trucks').select('id').where('projectId', '=', projectId);
    return db
      .selectFrom('facts')
      .select(['id', 'recordId'])
      .where('projectId', '=', projectId)
      .where((eb) => eb('recordId', 'in', tickets).or('recordId', 'in', trucks))
      .execute();
  }

  async function recordCursor(response: Response): Promise<Response> {
    const body = await response.text();
    const page = JSON.parse(body).data?.pull;
    if (page && !page.hasMore && !factsByCursor.has(page.cursor)) {
      factsByCursor.set(page.cursor, await world.track(readPullableFacts()));
    }
    return new Response(body, response);
  }

  function watchPhone({ name, phone }: Monitor): void {
    const next: Interference = phone.link.interference ?? ((_call, deliver) => deliver());
    phone.link.interference = (call, deliver) => {
      if (call.name !== 'Pull') return next(call, deliver);
      const { cursor } = JSON.parse(String(call.init.body)).variables;
      for (const { id, recordId } of factsByCursor.get(cursor) ?? []) {
        const hasFact = phone.client.data.facts(recordId).some((fact) => fact.id === id);
        if (!hasFact) violations.add(`${name} had a cursor past fact ${id}, which it lacked`);
      }
      return next(call, () => deliver().then(recordCursor));
    };
  }

  return { watchPhone, violations };
}
