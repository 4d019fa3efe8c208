import { MAX_NEW_MEMBERS, newMemberSchema } from '@debris/core/people/new-member';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Membership } from '../accounts/caller';
import { accounts } from '../accounts/users';
import { checked, Refusal } from '../errors';
import { writeProject } from '../ledger/project-write';
import type { ServerParts } from '../services';
import { readSetup } from '../setup/read-setup';
import { saveRow } from '../setup/save-row';
import { issueCodes, type IssuedCode } from './codes';
import { logCode } from './replace-code';

export const ADD_OUTCOMES = ['invited', 'joined', 'alreadyMember', 'deactivated'] as const;

export interface Added {
  memberId: string;
  outcome: (typeof ADD_OUTCOMES)[number];
  invitation?: IssuedCode;
}

function checkedPeople(input: unknown[]) {
  if (input.length > MAX_NEW_MEMBERS) {
    throw new Refusal('TOO_LARGE', `Add at most ${MAX_NEW_MEMBERS} members at a time.`);
  }
  const people = checked(z.array(newMemberSchema).min(1, 'There is nobody to add.'), input);
  const seen = new Set<string>();
  for (const { email } of people) {
    if (seen.has(email)) throw new Refusal('BAD_INPUT', `${email} is listed twice.`);
    seen.add(email);
  }
  return people;
}

/**
 * Adds all or none. A repeat changes no member, and gives those who have yet to join one more
 * code, because the first answer may have been lost or may already be printed.
 */
export function addMembers(
  parts: ServerParts,
  admin: Membership,
  input: unknown[],
): Promise<Added[]> {
  const people = checkedPeople(input);
  return writeProject(parts, admin.projectId, async (write) => {
    const { members } = await readSetup(write.trx, write.projectId);
    const known = new Map([...members.values()].map((member) => [member.email, member]));
    // Anyone with a code can claim an address, so only a server admin's word ties one to a person.
    const vouchedFor = await accounts(write.trx)
      .where(
        'email',
        'in',
        people.map(({ email }) => email),
      )
      .where('invitedBy', 'is', null)
      .execute();

    const added: Added[] = [];
    for (const person of people) {
      const member = known.get(person.email);
      if (member) {
        const outcome = !member.active
          ? 'deactivated'
          : member.userSub
            ? 'alreadyMember'
            : 'invited';
        if (outcome === 'invited') await logCode(write, admin, member, 'invitation');
        added.push({ memberId: member.id, outcome });
      } else {
        const rowId = randomUUID();
        const userSub = vouchedFor.find(({ email }) => email === person.email)?.userId ?? null;
        const values = { ...person, userSub, active: true };
        await saveRow(write, { authorId: admin.id, entity: 'member', rowId, values });
        added.push({ memberId: rowId, outcome: userSub ? 'joined' : 'invited' });
      }
    }

    const invited = added.filter(({ outcome }) => outcome === 'invited').map((a) => a.memberId);
    const codes = await issueCodes(write, { issuerId: admin.id, purpose: 'invitation' }, invited);
    const codeOf = new Map(codes.map((code) => [code.memberId, code]));
    return added.map((each) => ({ ...each, invitation: codeOf.get(each.memberId) }));
  });
}
