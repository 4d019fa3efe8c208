import { sql } from 'kysely';
import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import pg from 'pg';

export const CHANNEL = 'debris';
const RECONNECT_MS = 500;

/** A project changed, a user's access may have ended, or some notices may have been missed. */
type Topic = `project:${string}` | `user:${string}` | 'reconnected';

export function encodeNotification(topic: Topic, ids: string[]): string {
  return JSON.stringify([topic, ids]);
}

/** An expression that tells every server, once its transaction commits. At most 8,000 bytes. */
export function buildNotification(topic: Topic, ids: string[] = []) {
  return sql`pg_notify(${CHANNEL}, ${encodeNotification(topic, ids)})`;
}

export interface Notifications {
  events: EventEmitter<Record<Topic, [ids: string[]]>>;
  close(): Promise<void>;
}

/** Keeps one connection listening, and replaces it whenever it drops. */
export async function listenForNotifications(databaseUrl: string): Promise<Notifications> {
  const events: Notifications['events'] = new EventEmitter();
  events.setMaxListeners(0);
  const closing = new AbortController();
  const { signal } = closing;

  async function connect(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
    });
    client.on('error', () => undefined);
    client.on('notification', ({ payload = '' }) => {
      events.emit(...(JSON.parse(payload) as [Topic, string[]]));
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
    return client;
  }

  async function stayConnected(first: pg.Client): Promise<void> {
    let client: pg.Client | null = first;
    while (client || !signal.aborted) {
      if (client) {
        await once(client, 'end', { signal }).catch(() => undefined);
        await client.end();
      }
      client = await setTimeout(RECONNECT_MS, null, { signal })
        .then(connect)
        .catch(() => null);
      if (client) events.emit('reconnected', []);
    }
  }

  const listening = stayConnected(await connect());
  return {
    events,
    close() {
      closing.abort();
      return listening;
    },
  };
}
