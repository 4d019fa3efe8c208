import type { ServerErrorCode } from '@debris/core/sync/error-codes';
import type { z } from 'zod';

/** The only kind of error whose message a caller sees. */
export class Refusal extends Error {
  constructor(
    readonly code: ServerErrorCode,
    message: string,
  ) {
    super(message);
  }

  get extensions() {
    return { code: this.code };
  }

  toJSON() {
    return { message: this.message, extensions: this.extensions };
  }
}

/** A configuration error. Its message names the setting that the operator must change. */
export class CannotStart extends Error {}

export const tooLarge = (limit: string) =>
  new Refusal('TOO_LARGE', `The request is over the limit of ${limit}.`);

export function describeIssue({ issues: [issue] }: z.ZodError): string {
  const path = issue?.path.join('.');
  return `${path ? `${path}: ` : ''}${issue?.message}`;
}

/** Checks a caller's input, and refuses it by naming the field and the cause. */
export function checked<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const result = schema.safeParse(input);
  if (!result.success) throw new Refusal('BAD_INPUT', describeIssue(result.error));
  return result.data;
}
