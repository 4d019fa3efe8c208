import type { Caller, CallerName } from './callers';
import type { Fixture } from './fixture';
import type { Result } from './requester';

export type Ids = Fixture['ids'];

export interface CallContext {
  url: string;
  cert: string;
  caller: Caller;
  fixture: Fixture;
}

/** One row of the access table. */
export interface Operation {
  /** Every other caller gets FORBIDDEN, or UNAUTHENTICATED if anonymous. */
  allowed: readonly CallerName[];
  /** The code that an allowed caller gets, if not 'OK'. */
  allowedCode?: string;
  /** Each of these is replaced in turn by the same id from another project. */
  foreignIds?: (keyof Ids)[];
  /** A successful call would invalidate the shared fixture, so this row gets its own. */
  isDestructive?: true;
  send(ids: Ids, context: CallContext): Promise<Result>;
}
