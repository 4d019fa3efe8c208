import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';

export interface Passwords {
  hash(password: string): Promise<string>;
  verify(hashed: string, password: string): Promise<boolean>;
}

/** Leaves one of libuv's four threads free for token checks, compression and photo writes. */
const limitConcurrency = pLimit(3);

/** Argon2id with 19 MiB and two passes. Accents typed on any keyboard give one password. */
export const passwords: Passwords = {
  hash: (password) =>
    limitConcurrency(() => hash(password.normalize('NFKC'), { memoryCost: 19_456, timeCost: 2 })),
  verify: (hashed, password) => limitConcurrency(() => verify(hashed, password.normalize('NFKC'))),
};
