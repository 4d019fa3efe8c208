import type { Member, Setup, SetupValues } from '../setup/rows';

export const LAST_ADMIN = 'A project’s last admin cannot be removed.';

/** Whether an admin who can sign in is left after a member is changed. */
export function keepsAnAdmin(
  { members }: Setup,
  memberId: string,
  change: Partial<SetupValues<'member'>>,
): boolean {
  return [...members.values()]
    .map((member): Member => (member.id === memberId ? { ...member, ...change } : member))
    .some(({ role, active, userSub }) => role === 'admin' && active && userSub);
}
