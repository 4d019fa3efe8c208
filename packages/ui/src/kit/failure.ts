import { toClientError } from '@debris/client/client-error';
import { ZodError } from 'zod';

/** What to tell the user. A screen's own refusal is a plain Error; other types are faults. */
export function messageOf(error: unknown): string {
  if (error instanceof ZodError && error.issues[0]) return error.issues[0].message;
  if (error instanceof Error && error.constructor === Error) return error.message;
  return toClientError(error).message;
}
