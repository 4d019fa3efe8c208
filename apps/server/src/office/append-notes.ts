import { FACT_FORMAT } from '@debris/core/facts/envelope';
import type { Fact, FactBody } from '@debris/core/facts/fact';
import { randomUUID } from 'node:crypto';
import type { Db } from '../database/database';
import { writeProject } from '../ledger/project-write';
import { appendServerFacts } from '../ledger/server-facts';
import type { ServerParts } from '../services';

type Note = FactBody<'noted' | 'certificationNoted'>;

export const NOTES_PER_TRANSACTION = 500;
const SERVER = { memberId: '00000000-0000-0000-0000-000000000000', deviceId: 'SRVR' };

/**
 * Stores the notes that `readPendingNotes` returns, as facts. It must omit notes already stored: it
 * runs again under the project's lock, because another server may have stored them first.
 */
export async function appendNotes(
  parts: Pick<ServerParts, 'db' | 'now'>,
  projectId: string,
  readPendingNotes: (db: Db) => Promise<Note[]>,
): Promise<void> {
  let hasPending = (await readPendingNotes(parts.db)).length > 0;
  while (hasPending) {
    hasPending = await writeProject(parts, projectId, async (write) => {
      const { at, trx } = write;
      const notes = (await readPendingNotes(trx)).slice(0, NOTES_PER_TRANSACTION);
      const author = { authorId: SERVER.memberId, deviceId: SERVER.deviceId };
      const envelope = {
        v: FACT_FORMAT,
        projectId,
        ...author,
        at,
        offset: 0,
        syncedAt: at,
      } as const;
      const facts = notes.map((note): Fact => ({ id: randomUUID(), ...envelope, ...note }));
      await appendServerFacts(write, SERVER, facts);
      return notes.length === NOTES_PER_TRANSACTION;
    });
  }
}
