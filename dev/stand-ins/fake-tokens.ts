import { SECOND } from '@debris/core/time';
import type { Tokens } from '@debris/server/accounts/tokens';
import { UnsecuredJWT } from 'jose';

interface Payload {
  sub: string;
  email: string;
  sid: string;
  iat: number;
}

/** Unsigned tokens, so that development needs no secret. The production server refuses them. */
export const fakeTokens: Tokens = {
  sign: async ({ sub, email, sessionId, issuedAt }) =>
    new UnsecuredJWT({ sub, email, sid: sessionId }).setIssuedAt(new Date(issuedAt)).encode(),

  async verify(token) {
    try {
      const requiredClaims = ['sub', 'email', 'sid', 'iat'];
      const { sub, email, sid, iat } = UnsecuredJWT.decode<Payload>(token, {
        requiredClaims,
      }).payload;
      return { sub, email, sessionId: sid, issuedAt: iat * SECOND };
    } catch {
      return null;
    }
  },
};
