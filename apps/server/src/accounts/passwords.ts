import { hash, verify } from '@node-rs/argon2';

export interface Passwords {
  hash(password: string): Promise<string>;
  verify(hashed: string, password: string): Promise<boolean>;
}

/** Argon2id with 19 MiB and two passes. Accents typed on any keyboard give one password. */
export const passwords: Passwords = {
  hash: (password) => hash(password.normalize('NFKC'), { memoryCost: 19_456, timeCost: 2 }),
  verify: (hashed, password) => verify(hashed, password.normalize('NFKC')),
};
