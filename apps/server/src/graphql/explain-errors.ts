import type { GraphQLError } from 'graphql';
import { Refusal } from '../errors';
import { explainError } from '../explain-error';

/** A message about a bad variable quotes its value, which may be huge. */
const LONGEST_MESSAGE = 500;

export function explainErrors(
  errors: readonly GraphQLError[],
  report: (error: unknown) => void,
): Refusal[] {
  // Only a resolver's error has a path. Any other is about the query or its variables.
  return errors.map(({ path, originalError, message }) =>
    path
      ? explainError(originalError, report)
      : new Refusal('BAD_INPUT', message.slice(0, LONGEST_MESSAGE)),
  );
}
