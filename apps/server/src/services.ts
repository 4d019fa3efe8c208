import type { FastifyInstance } from 'fastify';
import type { Authenticate } from './accounts/caller';
import type { Passwords } from './accounts/passwords';
import type { Tokens } from './accounts/tokens';
import type { Db } from './database/database';
import type { Notifications } from './database/notifications';
import type { ImportJob } from './imports/readers';
import type { Ledger } from './ledger/ledger';
import type { PhotoStore } from './photos/photo-store';
import type { ChangeFeed } from './sync/change-feed';

/** What an entry point builds and hands to `createServer`. */
export interface ServerParts {
  db: Db;
  notifications: Notifications;
  tokens: Tokens;
  passwords: Passwords;
  photos: PhotoStore;
  now(): number;
  reportError(error: unknown): void;
}

/** What resolvers and routes work with. */
export interface Services extends ServerParts {
  authenticate: Authenticate;
  ledger: Ledger;
  changeFeed: ChangeFeed;
  /** Returns the preview of an uploaded file as JSON text. */
  readUpload(job: ImportJob): Promise<string>;
}

/** Adds a feature's HTTP routes, in a scope of their own. */
export type Routes = (app: FastifyInstance, services: Services) => Promise<void>;
