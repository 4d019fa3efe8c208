import { LIMITS } from '@debris/core/limits';
import { can } from '@debris/core/permissions';
import type { FastifyRequest } from 'fastify';
import type { Readable } from 'node:stream';
import readBody from 'raw-body';
import { z } from 'zod';
import type { Caller } from '../accounts/caller';
import { checked, Refusal, tooLarge } from '../errors';

/** In bytes. Only an admin sends a boundary, and a stranger only signs in. */
export const BODY_LIMITS = { stranger: 16_000, member: 1_000_000, admin: 8_000_000 };
const NESTING_LIMIT = 32;
const VALUES_LIMIT = 4 * LIMITS.boundaryVertices;

const bodySchema = z.compile(
  z.object({
    query: z.string().max(BODY_LIMITS.stranger, `At most ${BODY_LIMITS.stranger} characters`),
    variables: z.record(z.string(), z.unknown()).nullish(),
    operationName: z.string().nullish(),
  }),
);
export type GraphqlBody = z.infer<typeof bodySchema>;

function limitFor(caller: Caller | null): number {
  if (!caller) return BODY_LIMITS.stranger;
  const wasAdmin = caller.memberships.some((m) => m.rolesHeld.some((role) => can(role, 'manage')));
  return wasAdmin ? BODY_LIMITS.admin : BODY_LIMITS.member;
}

/** Runs before parsing, because eight megabytes of `{}` would fill the heap as objects. */
function checkShape(text: string): void {
  let depth = 0;
  let values = 0;
  let inString = false;
  for (let index = 0; index < text.length; index++) {
    const char = text[index];
    if (char === '"') inString = !inString;
    else if (inString) index += Number(char === '\\');
    else if (char === '}' || char === ']') depth--;
    else if (char === ',' || char === '{' || char === '[') {
      if (char !== ',' && ++depth > NESTING_LIMIT) throw tooLarge(`${NESTING_LIMIT} levels`);
      if (++values > VALUES_LIMIT) throw tooLarge(`${VALUES_LIMIT} values`);
    }
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal('BAD_INPUT', 'The request body is not valid JSON.');
  }
}

export async function readGraphqlBody(
  { caller, headers }: FastifyRequest,
  stream: Readable,
): Promise<GraphqlBody> {
  const limit = limitFor(caller);
  const text = await readBody(stream, {
    limit,
    length: headers['content-length'],
    encoding: true,
  }).catch((error: { statusCode?: number }) => {
    if (error.statusCode !== 413) throw error;
    // A phone whose sign-in has ended must hear that, however much it was sending.
    if (!caller && headers.authorization) throw new Refusal('UNAUTHENTICATED', 'Sign in again.');
    throw tooLarge(`${limit / 1000} KB`);
  });
  checkShape(text);
  return checked(bodySchema, parseJson(text));
}
