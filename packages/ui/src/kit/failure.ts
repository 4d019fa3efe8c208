import { CombinedError } from 'urql';
import { ZodError } from 'zod';

export const NEEDS_CONNECTION = 'This needs a connection';

export const isUnreachable = (error: unknown): boolean =>
  error instanceof CombinedError && error.graphQLErrors.length === 0;

/** What to tell the user about something that was thrown. */
export function messageOf(error: unknown): string {
  if (isUnreachable(error)) return `${NEEDS_CONNECTION}. Try again when you have signal.`;
  const cause =
    error instanceof CombinedError
      ? error.graphQLErrors[0]
      : error instanceof ZodError
        ? error.issues[0]
        : error instanceof Error
          ? error
          : undefined;
  return cause?.message || 'Something went wrong. Try again.';
}

/** A mutation's data. Its error is thrown, for the button or form that ran it to show. */
export function dataOf<Data>(result: { data?: Data; error?: CombinedError }): Data {
  if (result.error) throw result.error;
  if (!result.data) throw new Error('The server sent no answer. Try again.');
  return result.data;
}
