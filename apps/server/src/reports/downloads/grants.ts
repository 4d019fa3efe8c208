import { can } from '@debris/core/permissions';
import type { DownloadProgress, Report } from '@debris/core/reports/report';
import { DAY, MINUTE } from '@debris/core/time';
import type { Generated } from 'kysely';
import { hash, randomBytes } from 'node:crypto';
import { Refusal } from '../../errors';
import type { ServerParts } from '../../services';

/** A session's single-use authorization to download one file. */
export interface Grant {
  id: string;
  projectId: string;
  sessionId: string;
}

type ProgressColumns = { [Key in keyof DownloadProgress]: Generated<DownloadProgress[Key]> };

declare module '../../database/tables' {
  interface Tables {
    downloads: ProgressColumns &
      Omit<Grant, 'id'> & {
        id: Generated<string>;
        secretHash: string;
        report: Report;
        dueAt: Date;
      };
  }
}

type Parts = Pick<ServerParts, 'db' | 'now'>;

const GRANT_TIMEOUT_MS = 2 * MINUTE;
const getDeadline = ({ now }: Parts) => new Date(now() + GRANT_TIMEOUT_MS);

const TIMEOUT_MESSAGES: Partial<Record<DownloadProgress['state'], string>> = {
  waiting: 'The download did not start. Allow downloads from this site, and try again.',
  running: 'The server stopped before the file was complete.',
};

export async function issueGrant(parts: Parts, owner: Omit<Grant, 'id'>, report: Report) {
  const { db, now } = parts;
  await db
    .deleteFrom('downloads')
    .where('dueAt', '<', new Date(now() - DAY))
    .execute();
  const secret = randomBytes(32).toString('base64url');
  const { id } = await db
    .insertInto('downloads')
    .values({ ...owner, report, secretHash: hash('sha256', secret), dueAt: getDeadline(parts) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return { id, secret };
}

export const claimGrant = (parts: Parts, projectId: string, secret: string) =>
  parts.db
    .updateTable('downloads')
    .set({ state: 'running', dueAt: getDeadline(parts) })
    .where((row) => row.and({ projectId, secretHash: hash('sha256', secret), state: 'waiting' }))
    .where('dueAt', '>', new Date(parts.now()))
    .returning(['id', 'projectId', 'sessionId', 'report'])
    .executeTakeFirstOrThrow(
      () => new Refusal('NOT_FOUND', 'This address is used or expired. Ask for the file again.'),
    );

export async function requireAccess({ db }: Parts, { projectId, sessionId }: Grant) {
  const member = await db
    .selectFrom('sessions')
    .innerJoin('members', 'members.userSub', 'sessions.userId')
    .select('role')
    .where((row) => row.and({ 'sessions.id': sessionId, endedAt: null, projectId, active: true }))
    .executeTakeFirst();
  if (!member || !can(member.role, 'readOffice')) {
    throw new Refusal('FORBIDDEN', 'You no longer have access to this project’s reports.');
  }
}

/** Extends the deadline. Returns false if the download is already sent, failed or cancelled. */
export async function saveProgress(
  parts: Parts,
  { id, projectId, sessionId }: Grant,
  progress: Partial<DownloadProgress>,
): Promise<boolean> {
  const updatedRows = await parts.db
    .updateTable('downloads')
    .set({ ...progress, dueAt: getDeadline(parts) })
    .where((row) => row.and({ id, projectId, sessionId }))
    .where('state', 'in', ['waiting', 'running'])
    .returning('id')
    .execute();
  return updatedRows.length > 0;
}

export async function readProgress({ db, now }: Parts, grant: Grant): Promise<DownloadProgress> {
  const { dueAt, ...progress } = await db
    .selectFrom('downloads')
    .select(['state', 'done', 'total', 'message', 'dueAt'])
    .where((row) => row.and(grant))
    .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND', 'You have no such download.'));
  const message = dueAt.getTime() <= now() && TIMEOUT_MESSAGES[progress.state];
  return message ? { ...progress, state: 'failed', message } : progress;
}
