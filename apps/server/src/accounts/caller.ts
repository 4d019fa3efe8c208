import { id } from '@debris/core/input/fields';
import { createBatchLoader } from '../database/batch-loader';
import { defineStatement, unnestArray } from '../database/statement';
import type { Tables } from '../database/tables';
import type { ServerParts } from '../services';

export type Membership = Pick<
  Tables['members'],
  'id' | 'projectId' | 'role' | 'rolesHeld' | 'active'
>;

interface Session {
  sessionId: string;
  userId: string;
  deviceId: string;
  email: string;
  isServerAdmin: boolean;
  /** Deactivated ones included. */
  memberships: Membership[];
}

export interface Caller extends Session {
  authorization: string;
  tokenIssuedAt: number;
}

/** Takes an Authorization header. Reads the database every time, so access can end at once. */
export type Authenticate = (authorization: unknown) => Promise<Caller | null>;

const createSessionsQuery = defineStatement<readonly string[], { sessions: Session[] | null }>(
  'live sessions',
  (bind) => {
    const sessionIds = bind((ids) => ids);
    return `
      select json_agg(session) as sessions from ${unnestArray(sessionIds, 'uuid')} keys(id), lateral (
        select s.id as "sessionId", u.id as "userId", s.device_id as "deviceId", u.email,
          u.is_server_admin as "isServerAdmin",
          (select coalesce(json_agg(m), '[]') from (
             select id, project_id as "projectId", role, roles_held as "rolesHeld", active
             from members where user_sub = u.id) m) as memberships
        from sessions s join users u on u.id = s.user_id
        where s.id = keys.id and s.ended_at is null offset 0) session`;
  },
);

export function createAuthenticator({ db, tokens, now }: ServerParts): Authenticate {
  const loadSession = createBatchLoader(async (sessionIds: readonly string[]) => {
    const { rows } = await db.executeQuery(createSessionsQuery(sessionIds));
    const sessionsById = new Map(rows[0]?.sessions?.map((session) => [session.sessionId, session]));
    return sessionIds.map((sessionId) => sessionsById.get(sessionId));
  });

  return async (authorization) => {
    if (typeof authorization !== 'string' || !/^Bearer /i.test(authorization)) return null;
    const claims = await tokens.verify(authorization.slice('Bearer '.length), now());
    if (!claims || !id.safeParse(claims.sessionId).success) return null;
    const session = await loadSession(claims.sessionId);
    if (session?.userId !== claims.sub) return null;
    return { ...session, authorization, tokenIssuedAt: claims.issuedAt };
  };
}
