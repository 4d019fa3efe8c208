import type { CodePurpose } from '@debris/core/people/access-code';
import type { Member } from '@debris/core/setup/rows';
import type { Membership } from '../accounts/caller';
import { Refusal } from '../errors';
import { writeProject, type ProjectWrite } from '../ledger/project-write';
import type { ServerParts } from '../services';
import { logChange } from '../setup/change-log';
import { endCodes, issueCodes, type IssuedCode } from './codes';
import { resettableAccount } from './resettable';

const NAMES = { invitation: 'a new invitation code', reset: 'a password reset code' };

export function logCode(
  write: ProjectWrite,
  admin: Membership,
  member: Member,
  purpose: CodePurpose,
) {
  const after = { summary: `Issued ${NAMES[purpose]} for ${member.displayName}` };
  return logChange(write, { authorId: admin.id, entity: 'code', rowId: member.id, after });
}

/** Issues a code for one member, and ends their earlier ones. */
export function replaceCode(
  parts: ServerParts,
  admin: Membership,
  memberId: string,
  purpose: CodePurpose,
): Promise<IssuedCode> {
  return writeProject(parts, admin.projectId, async (write) => {
    const member = await write.trx
      .selectFrom('members')
      .selectAll()
      .where((where) => where.and({ projectId: write.projectId, id: memberId }))
      .executeTakeFirstOrThrow(() => new Refusal('NOT_FOUND', 'This project has no such member.'));
    const conflict = (state: string) => new Refusal('CONFLICT', `${member.displayName} ${state}.`);
    if (!member.active) throw conflict('is deactivated');
    if (purpose === 'invitation' && member.userSub) throw conflict('has already joined');
    if (purpose === 'reset') {
      if (!member.userSub) throw conflict('has not joined yet');
      // Or whoever picks up an admin's unlocked phone could take the account for good.
      if (memberId === admin.id)
        throw new Refusal('CONFLICT', 'Change your own password in Settings.');
      await resettableAccount(write, member.email);
    }
    await endCodes(write, memberId);
    await logCode(write, admin, member, purpose);
    const [issued] = await issueCodes(write, { issuerId: admin.id, purpose }, [memberId]);
    if (!issued) throw new Error('No code was issued');
    return issued;
  });
}
