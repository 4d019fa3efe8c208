import type { NewMember } from '@debris/core/people/new-member';
import { ROLE_LABELS } from '@debris/core/permissions';
import Printer from 'lucide-react-native/icons/printer';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useSetup } from '../../app/use-data';
import { Button } from '../../kit/button';
import { counted } from '../../kit/counted';
import { Notice } from '../../kit/notice';
import { Screen } from '../../kit/screen';
import { Text } from '../../kit/text';
import { Cell, TitleBlock } from '../../kit/title-block';
import { TableImport, type RowDescription } from '../../manage/imports/table-import';
import { useNav } from '../../navigation/route';
import { statusOf } from './member-status';
import { useInvitations, type Added } from './use-invitations';

const EXAMPLE = [
  'E-mail,Name,Role',
  'loader1@example.org,Loader 1,Loading monitor',
  'tower1@example.org,Tower 1,Disposal monitor',
  'certifier1@example.org,Certifier 1,Truck certifier',
].join('\r\n');

const OUTCOMES: Record<Added[number]['outcome'], string> = {
  invited: 'Invited',
  joined: 'Joined at once',
  alreadyMember: 'Already members',
  deactivated: 'Still deactivated',
};

function Imported({ added }: { added: Added }) {
  const nav = useNav();
  const { print } = useInvitations();
  const count = (wanted: string) => added.filter(({ outcome }) => outcome === wanted).length;
  const invited = count('invited');
  return (
    <Screen
      action={
        <>
          {invited > 0 && (
            <Button
              kind="main"
              label={`Print ${counted(invited, 'invitation')}`}
              icon={Printer}
              onPress={() => print(added)}
            />
          )}
          <Button label="Done" onPress={() => nav.popTo('Members')} />
        </>
      }
    >
      <Notice tone="green" title="The list is imported" />
      <TitleBlock>
        {Object.entries(OUTCOMES)
          .filter(([outcome]) => count(outcome) > 0)
          .map(([outcome, label]) => (
            <Cell key={outcome} label={label} value={count(outcome)} kind="figure" />
          ))}
      </TitleBlock>
      {invited > 0 && (
        <Text color="softInk">
          The invitations print eight to a page. Cut them apart and hand each person their own: a
          card lets in whoever holds it.
        </Text>
      )}
    </Screen>
  );
}

export function ImportMembersScreen() {
  const { add } = useInvitations();
  const [added, setAdded] = useState<Added | null>(null);
  const known = new Map([...useSetup().members.values()].map((member) => [member.email, member]));

  function describe({ email, displayName, role }: NewMember): RowDescription {
    const member = known.get(email);
    if (member) {
      const detail = `${email}\n${ROLE_LABELS[member.role]} already, and left as is`;
      return { title: member.displayName, detail, status: statusOf(member) };
    }
    return {
      title: displayName,
      detail: `${email}\n${ROLE_LABELS[role]}`,
      status: { label: 'New', tone: 'blue', icon: UserPlus },
    };
  }

  function warnOfAdmins(rows: NewMember[]) {
    const admins = rows.filter(({ email, role }) => role === 'admin' && !known.has(email)).length;
    return (
      admins > 0 && (
        <Notice
          tone="amber"
          title={`This adds ${counted(admins, 'project admin')}`}
          message="An admin can change and void anything."
        />
      )
    );
  }

  if (added) return <Imported added={added} />;
  return (
    <TableImport
      kind="members"
      title="Invite a whole crew"
      noun={['member', 'members']}
      help="Choose a CSV or Excel file with each person’s e-mail address, name and role. You get a sheet of invitations to print."
      example={EXAMPLE}
      describe={describe}
      overview={warnOfAdmins}
      onApply={async (rows) => setAdded(await add(rows))}
    />
  );
}
