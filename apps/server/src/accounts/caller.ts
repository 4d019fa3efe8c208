import { id } from '@debris/core/input/fields';
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import type { Tables } from '../database/tables';
import type { ServerParts } from '../services';

export type Membership = Pick<
  Tables['members'],
  'id' | 'projectId' | 'role' | 'rolesHeld' | 'active'
>;

export interface Session {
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

export function createAuthenticator({ db, tokens, now }: ServerParts): Authenticate {
  // Requests that arrive together share one query.
  const sessions = new DataLoader<string, Session | undefined>(
    async (ids) => {
      const { rows } = await sql<Session>`-- prepare: live sessions
        select s.id as session_id, s.user_id, s.device_id, u.email, u.is_server_admin,
          (select coalesce(json_agg(json_build_object(
             'id', m.id, 'projectId', m.project_id, 'role', m.role,
             'rolesHeld', m.roles_held, 'active', m.active)), '[]')
           from members m where m.user_sub = u.id) as memberships
        from sessions s join users u on u.id = s.user_id
        where s.id = any(${ids}::uuid[]) and s.ended_at is null`.execute(db);
      const found = new Map(rows.map((row) => [row.sessionId, row]));
      return ids.map((sessionId) => found.get(sessionId));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );

  return async (authorization) => {
    if (typeof authorization !== 'string' || !/^Bearer /i.test(authorization)) return null;
    const claims = await tokens.verify(authorization.slice('Bearer '.length), now());
    if (!claims || !id.safeParse(claims.sessionId).success) return null;
    const session = await sessions.load(claims.sessionId);
    if (session?.userId !== claims.sub) return null;
    return { ...session, authorization, tokenIssuedAt: claims.issuedAt };
  };
}
