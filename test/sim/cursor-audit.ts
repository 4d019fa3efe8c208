import type { Interference } from '../support/phone-link';
import type { Day } from './day';
import type { Monitor } from './monitor';

/**
 * A skipped record is sent again with its next change, so the end of the shift would hide most
 * cursor faults. Instead, a phone that presents a cursor must hold all that the server did when it
 * gave that cursor out.
 */
export function auditCursors({ world, crew }: Day) {
  const vouchedFor = new Map<string, { id: string; recordId: string }[]>();
  const skipped = new Set<string>();
  const storedFacts = () =>
    world.server.db
      .selectFrom('facts')
      .select(['id', 'recordId'])
      .where('projectId', '=', crew.projectId);

  async function note(reply: Response): Promise<Response> {
    const text = await reply.text();
    const page = JSON.parse(text).data?.pull;
    if (page && !page.hasMore && !vouchedFor.has(page.cursor)) {
      vouchedFor.set(page.cursor, await world.track(storedFacts().execute()));
    }
    return new Response(text, reply);
  }

  function watch({ name, phone }: Monitor): void {
    const onward: Interference = phone.link.interference ?? ((_call, deliver) => deliver());
    phone.link.interference = (call, deliver) => {
      if (call.name !== 'Pull') return onward(call, deliver);
      const { cursor } = JSON.parse(String(call.init.body)).variables;
      for (const { id, recordId } of vouchedFor.get(cursor) ?? []) {
        const isHeld = phone.client.data.facts(recordId).some((fact) => fact.id === id);
        if (!isHeld) skipped.add(`${name} had a cursor past fact ${id}, which it lacked`);
      }
      return onward(call, () => deliver().then(note));
    };
  }

  return { watch, skipped };
}
