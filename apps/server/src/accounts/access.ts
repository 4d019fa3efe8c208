import { can, type Action } from '@debris/core/permissions';
import { Refusal } from '../errors';
import type { Caller, Membership } from './caller';

export function requireCaller(caller: Caller | null): Caller {
  if (!caller) throw new Refusal('UNAUTHENTICATED', 'Sign in again.');
  return caller;
}

const notMember = () => new Refusal('FORBIDDEN', 'You are not a member of this project.');

/** For handing in unsent work, which a deactivated member may still do. */
export function requireEverMember(caller: Caller | null, projectId: string): Membership {
  const member = requireCaller(caller).memberships.find((m) => m.projectId === projectId);
  if (!member) throw notMember();
  return member;
}

export function requireMember(
  caller: Caller | null,
  projectId: string,
  action: Action,
): Membership {
  const member = requireEverMember(caller, projectId);
  if (!member.active) throw notMember();
  if (!can(member.role, action)) throw new Refusal('FORBIDDEN', 'Your role does not allow this.');
  return member;
}

export function requireServerAdmin(caller: Caller | null): Caller {
  const signedIn = requireCaller(caller);
  if (!signedIn.isServerAdmin) throw new Refusal('FORBIDDEN', 'Only a server admin may do this.');
  return signedIn;
}
