import { graphql } from '@debris/client/api/graphql';
import type { CodePurpose } from '@debris/core/people/access-code';
import type { NewMember } from '@debris/core/people/new-member';
import { useClient } from '../../app/client-context';
import { useProject } from '../../app/use-data';

const AddMembers = graphql(`
  mutation AddMembers($projectId: UUID!, $members: [MemberInput!]!) {
    addMembers(projectId: $projectId, members: $members) {
      outcome
      invitation {
        purpose
        code
        expiresAt
      }
    }
  }
`);

const IssueCode = graphql(`
  mutation IssueCode($projectId: UUID!, $memberId: UUID!, $purpose: CodePurpose!) {
    issueCode(projectId: $projectId, memberId: $memberId, purpose: $purpose) {
      purpose
      code
      expiresAt
    }
  }
`);

/** What an admin does about members that needs a connection. */
export function useInvitations() {
  const { api, sync, session, ports } = useClient();
  const { id: projectId, shortCode } = useProject();
  return {
    async add(members: NewMember[]) {
      const { addMembers } = await api.mutate(AddMembers, { projectId, members });
      void sync.syncNow();
      return addMembers;
    },

    async issue(memberId: string, purpose: CodePurpose) {
      return (await api.mutate(IssueCode, { projectId, memberId, purpose })).issueCode;
    },

    async print(added: { invitation: { code: string } | null }[]): Promise<void> {
      const codes = added.flatMap(({ invitation }) => invitation?.code ?? []);
      if (codes.length === 0) throw new Error('Everyone has joined, so there is nothing to print.');
      const sheet = await api.fetch(`/projects/${projectId}/invitations.pdf`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ serverUrl: session.store.getState().serverUrl, codes }),
      });
      const bytes = new Uint8Array(await sheet.arrayBuffer());
      await ports.files.share({ name: `${shortCode}-invitations.pdf`, bytes }, 'application/pdf');
    },
  };
}

type Invitations = ReturnType<typeof useInvitations>;
export type Added = Awaited<ReturnType<Invitations['add']>>;
export type IssuedCode = Awaited<ReturnType<Invitations['issue']>>;
