import { LIMITS } from '@debris/core/limits';
import type { z } from 'zod';
import { Refusal } from '../errors';

/** Cursors are opaque to callers, so their shape may change. */
export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function readCursor<T>(schema: z.ZodType<T>, cursor: string): T | null {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    return null;
  }
}

export function decodeCursor<T>(schema: z.ZodType<T>, cursor: string): T {
  const position = readCursor(schema, cursor);
  if (position === null) {
    throw new Refusal('BAD_INPUT', 'Not a cursor. Pass the cursor of an earlier answer, or none.');
  }
  return position;
}

export function pageSize(asked: number): number {
  if (asked >= 1 && asked <= LIMITS.pageRecords) return asked;
  throw new Refusal('BAD_INPUT', `A page holds 1 to ${LIMITS.pageRecords} records.`);
}
