import { passwords, type Passwords } from '@debris/server/accounts/passwords';

export const DEMO_PASSWORD = 'demo-password';

/** Well formed, but the hash of no password. */
const LOCKED = `$argon2id$v=19$m=19456,t=2,p=1$${'A'.repeat(22)}$${'A'.repeat(43)}`;

/** The demo's published password opens nothing if its database is given to a production server. */
export const demoPasswords: Passwords = {
  hash: async (password) => (password === DEMO_PASSWORD ? LOCKED : passwords.hash(password)),
  verify: async (hashed, password) =>
    hashed === LOCKED ? password === DEMO_PASSWORD : passwords.verify(hashed, password),
};
