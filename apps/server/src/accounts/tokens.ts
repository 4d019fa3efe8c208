import { DAY, SECOND } from '@debris/core/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { webcrypto } from 'node:crypto';

const LIFETIME = 30 * DAY;
export const RENEW_AFTER = DAY;
const MAX_CACHED_TOKENS = 10_000;

/** A token names a sign-in and carries no roles. */
interface Claims {
  sub: string;
  email: string;
  sessionId: string;
  issuedAt: number;
}

export interface Tokens {
  sign(claims: Claims): Promise<string>;
  /** Null unless this server signed it and it has not expired. */
  verify(token: string, now: number): Promise<Claims | null>;
}

export async function createTokens(secret: string): Promise<Tokens> {
  const key = await webcrypto.subtle.importKey(
    'raw',
    Buffer.from(secret),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  // Only the signature check is cached. Expiry and the session are checked on every request.
  const verifiedTokens = new LRUCache<string, { claims: Claims; expiresAt: number }>({
    max: MAX_CACHED_TOKENS,
  });
  return {
    sign: ({ sub, email, sessionId, issuedAt }) =>
      new SignJWT({ sub, email, sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setIssuedAt(new Date(issuedAt))
        .setExpirationTime(new Date(issuedAt + LIFETIME))
        .sign(key),

    async verify(token, now) {
      const cached = verifiedTokens.get(token);
      if (cached) return now < cached.expiresAt ? cached.claims : null;
      try {
        const { payload } = await jwtVerify<{
          sub: string;
          email: string;
          sid: string;
          iat: number;
          exp: number;
        }>(token, key, {
          algorithms: ['HS256'],
          requiredClaims: ['sub', 'email', 'sid', 'iat', 'exp'],
          currentDate: new Date(now),
        });
        const { sub, email, sid, iat, exp } = payload;
        const claims = { sub, email, sessionId: sid, issuedAt: iat * SECOND };
        verifiedTokens.set(token, { claims, expiresAt: exp * SECOND });
        return claims;
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
