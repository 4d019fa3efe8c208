import { DAY, SECOND } from '@debris/core/time';
import { errors, jwtVerify, SignJWT } from 'jose';
import { webcrypto } from 'node:crypto';

const LIFETIME = 30 * DAY;
export const RENEW_AFTER = DAY;

/** A token names a sign-in and carries no roles. */
export interface Claims {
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
  return {
    sign: ({ sub, email, sessionId, issuedAt }) =>
      new SignJWT({ sub, email, sid: sessionId })
        .setProtectedHeader({ alg: 'HS256' })
        .setIssuedAt(new Date(issuedAt))
        .setExpirationTime(new Date(issuedAt + LIFETIME))
        .sign(key),

    async verify(token, now) {
      try {
        const { payload } = await jwtVerify<{
          sub: string;
          email: string;
          sid: string;
          iat: number;
        }>(token, key, {
          algorithms: ['HS256'],
          requiredClaims: ['sub', 'email', 'sid', 'iat', 'exp'],
          currentDate: new Date(now),
        });
        const { sub, email, sid, iat } = payload;
        return { sub, email, sessionId: sid, issuedAt: iat * SECOND };
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
