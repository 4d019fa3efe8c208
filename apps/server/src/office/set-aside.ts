import { describeSetAside } from '@debris/core/office/set-aside';
import { memberName } from '@debris/core/setup/row-names';
import { deviceCodeOf } from '@debris/core/tickets/ticket-id';
import { sql } from 'kysely';
import type { Membership } from '../accounts/caller';
import type { Db } from '../database/database';
import { Refusal } from '../errors';
import { writeProject } from '../ledger/project-write';
import type { ServerParts } from '../services';
import { logChange } from '../setup/change-log';
import { readSetup } from '../setup/read-setup';

declare module '../database/tables' {
  interface Tables {
    dealtWith: { projectId: string; digest: string; at: Date; authorId: string; note: string };
  }
}

const MOST_LISTED = 100;
/** Several times the longest fact. */
const LONGEST_SHOWN = 20_000;

const itemsOf = (db: Db, projectId: string) =>
  db
    .selectFrom('setAside as s')
    .leftJoin('dealtWith as d', (join) =>
      join.onRef('d.projectId', '=', 's.projectId').onRef('d.digest', '=', 's.digest'),
    )
    .where('s.projectId', '=', projectId);

const SENT = sql<string>`left(s.body, ${LONGEST_SHOWN})`.as('sent');
const parsed = (sent: string): unknown => (sent.length < LONGEST_SHOWN ? JSON.parse(sent) : null);

/** Those that nobody has dealt with. */
export async function countSetAside(db: Db, projectId: string): Promise<number> {
  const { waiting } = await itemsOf(db, projectId)
    .select(sql<number>`count(*)`.as('waiting'))
    .where('d.at', 'is', null)
    .executeTakeFirstOrThrow();
  return waiting;
}

/** Those that wait come first. */
export async function listSetAside(db: Db, projectId: string) {
  const setup = await readSetup(db, projectId);
  const rows = await itemsOf(db, projectId)
    .select(['s.digest', 's.receivedAt', 's.uploaderId', 's.deviceId', 's.reason', SENT])
    .select(['d.at', 'd.authorId', 'd.note'])
    .orderBy(sql`d.at desc nulls first, s.received_at desc, s.digest`)
    .limit(MOST_LISTED)
    .execute();
  return rows.map(({ digest, reason, sent, note, ...row }) => ({
    ...describeSetAside(parsed(sent), setup),
    digest,
    reason,
    sent,
    receivedAt: row.receivedAt.getTime(),
    sentBy: memberName(setup, row.uploaderId),
    deviceCode: deviceCodeOf(row.deviceId),
    dealtWithAt: row.at?.getTime(),
    dealtWithBy: row.authorId && memberName(setup, row.authorId),
    note,
  }));
}
export type SetAsideItem = Awaited<ReturnType<typeof listSetAside>>[number];

/** The item itself stays. A repeat changes nothing. */
export function markDealtWith(parts: ServerParts, admin: Membership, digest: string, note: string) {
  return writeProject(parts, admin.projectId, async (write) => {
    const { trx, projectId } = write;
    const item = await itemsOf(trx, projectId)
      .select([SENT, 'd.at'])
      .where('s.digest', '=', digest)
      .executeTakeFirst();
    if (!item) throw new Refusal('NOT_FOUND', 'This project has set no such item aside.');
    if (item.at) return;
    const row = { projectId, digest, at: new Date(write.at), authorId: admin.id, note };
    await trx.insertInto('dealtWith').values(row).execute();
    const { title } = describeSetAside(parsed(item.sent), await readSetup(trx, projectId));
    const after = { summary: 'Dealt with an item that was set aside', item: title, note };
    await logChange(write, { authorId: admin.id, entity: 'setAside', rowId: digest, after });
  });
}
