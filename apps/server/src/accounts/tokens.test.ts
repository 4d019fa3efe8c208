import { DAY } from '@debris/core/time';
import { expect, test } from 'vitest';
import { createTokens } from './tokens';

test('a token whose signature is cached still expires', async () => {
  const tokens = await createTokens('a secret for tests, at least 32 characters');
  const claims = { sub: 'user', email: 'monitor@example.org', sessionId: 'session', issuedAt: DAY };
  const token = await tokens.sign(claims);
  expect(await tokens.verify(token, claims.issuedAt)).toEqual(claims);
  expect(await tokens.verify(token, claims.issuedAt + 30 * DAY)).toBeNull();
});
