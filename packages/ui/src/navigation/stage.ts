import type { Route } from './route';

interface Stage {
  user: object | null;
  current: object | null;
}

/** The screen at the bottom of the stack. */
export const homeOf = ({ user, current }: Stage) =>
  !user ? 'SignIn' : current ? 'Home' : 'Projects';

export function existsAt({ user, current }: Stage, { when }: Route): boolean {
  if (when === 'always') return true;
  if (when === 'signedOut') return !user;
  return Boolean(user && (when === 'signedIn' || current));
}
