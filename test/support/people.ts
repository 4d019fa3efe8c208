import type { NewMember } from '@debris/core/people/new-member';
import type { SetupValues } from '@debris/core/setup/rows';
import { readSetup } from '@debris/server/setup/read-setup';
import { randomBytes } from 'node:crypto';
import { apiAt } from './api';
import { PASSWORD, type createProject } from './crew';
import type { TestServer } from './server';

type Project = Awaited<ReturnType<typeof createProject>>;

export const ME = '{ me { email memberships { role project { id } } } }';

export const ADD_MEMBERS = `mutation ($projectId: UUID!, $members: [MemberInput!]!) {
  addMembers(projectId: $projectId, members: $members) { memberId outcome invitation { code } }
}`;

const ISSUE_CODE = `mutation ($projectId: UUID!, $memberId: UUID!, $purpose: CodePurpose!) {
  issueCode(projectId: $projectId, memberId: $memberId, purpose: $purpose) { code }
}`;

export const CHECK_CODE = `mutation ($code: String!) {
  checkCode(code: $code) { purpose projectName email displayName role hasAccount }
}`;

export const REDEEM_CODE = `mutation ($code: String!, $password: String! = "${PASSWORD}") {
  redeemCode(code: $code, password: $password, device: { name: "Test phone" }) { token }
}`;

export const JOIN_PROJECT = 'mutation ($code: String!) { joinProject(code: $code) }';

export const CHANGE_PASSWORD = `mutation ($from: String! = "${PASSWORD}", $to: String!) {
  changePassword(currentPassword: $from, newPassword: $to)
}`;

export const SIGN_OUT_DEVICE = `mutation ($projectId: UUID!, $deviceId: String!) {
  signOutDevice(projectId: $projectId, deviceId: $deviceId)
}`;

export const newMember = (given: Partial<NewMember> = {}): NewMember => ({
  email: `${randomBytes(6).toString('hex')}@example.org`,
  displayName: 'Loader 1',
  role: 'loadMonitor',
  ...given,
});

/** What a project's admin does about its members, over HTTP. */
export function staffing(server: TestServer, { projectId, admin }: Project) {
  async function invite(given?: Partial<NewMember>) {
    const person = newMember(given);
    const { addMembers } = await admin.ask(ADD_MEMBERS, { projectId, members: [person] });
    const [{ memberId, outcome, invitation }] = addMembers;
    return { ...person, memberId, outcome, code: invitation?.code };
  }

  return {
    invite,
    /** A member whose account an invitation made, signed in. */
    async hire(given?: Partial<NewMember>) {
      const { code, ...member } = await invite(given);
      const { token } = (await apiAt(server.url).ask(REDEEM_CODE, { code })).redeemCode;
      return { ...member, token, ...apiAt(server.url, token) };
    },
    issue: async (memberId: string, purpose: string): Promise<string> =>
      (await admin.ask(ISSUE_CODE, { projectId, memberId, purpose })).issueCode.code,
    async change(memberId: string, values: Partial<SetupValues<'member'>>, by = admin) {
      const { displayName, role, active, version } = (
        await readSetup(server.db, projectId)
      ).members.get(memberId)!;
      const edit = by.edit('member', memberId, { displayName, role, active, ...values }, version);
      return (await by.push(edit)).results[0];
    },
  };
}
