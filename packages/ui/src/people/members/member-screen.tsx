import { keepsAnAdmin, LAST_ADMIN } from '@debris/core/people/last-admin';
import { ROLE_LABELS } from '@debris/core/permissions';
import type { Member } from '@debris/core/setup/rows';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useClient } from '../../app/client-context';
import { useSetup } from '../../app/use-data';
import { useCan, useMembership } from '../../app/use-session';
import { Button } from '../../kit/button';
import { useDialogs } from '../../kit/dialogs';
import { Columns } from '../../kit/layout';
import { Notice } from '../../kit/notice';
import { Screen } from '../../kit/screen';
import { Empty } from '../../kit/states';
import { Text } from '../../kit/text';
import { Cell, TitleBlock } from '../../kit/title-block';
import { useNav, type ScreenProps } from '../../navigation/route';
import { CodeSheet } from './code-sheet';
import { isInvited, MemberStatus } from './member-status';
import { ROLE_DUTIES } from './roles';
import { useInvitations, type IssuedCode } from './use-invitations';

export function NoSuchMember() {
  return <Empty title="Member not found" message="Choose one from the list of members." />;
}

const CODES = {
  invitation: {
    label: 'New invitation code',
    icon: QrCode,
    message: 'Their earlier codes stop working, printed ones too.',
  },
  reset: {
    label: 'Reset password',
    icon: KeyRound,
    message:
      'You get a code to pass on. When they use it to choose a new password, they are signed out everywhere else.',
  },
};

function CodeButton({ member }: { member: Member }) {
  const dialogs = useDialogs();
  const { issue } = useInvitations();
  const [issued, setIssued] = useState<IssuedCode | null>(null);
  const purpose = isInvited(member) ? 'invitation' : 'reset';
  const { label, icon, message } = CODES[purpose];

  async function makeCode() {
    const title = `${label} for ${member.displayName}?`;
    if (await dialogs.confirm({ title, message, confirm: 'Make code' }))
      setIssued(await issue(member.id, purpose));
  }

  return (
    <>
      <Button label={label} icon={icon} onPress={makeCode} />
      {issued && <CodeSheet person={member} issued={issued} onClose={() => setIssued(null)} />}
    </>
  );
}

function ActiveButton({ member, isSelf }: { member: Member; isSelf: boolean }) {
  const { edits } = useClient();
  const dialogs = useDialogs();
  const { id, version, displayName, role } = member;
  const save = (active: boolean) =>
    edits.save('member', id, { displayName, role, active }, version);

  async function deactivate() {
    const agreed = await dialogs.confirm({
      title: `Deactivate ${isSelf ? 'yourself' : displayName}?`,
      message: isSelf
        ? 'You lose this project, and only another admin can bring you back.'
        : 'They lose this project as soon as the change is sent. Their tickets stay, and any work still on their phone is held for review.',
      confirm: 'Deactivate',
      danger: true,
    });
    if (agreed) await save(false);
  }

  if (member.active)
    return <Button kind="danger" label="Deactivate" icon={UserX} onPress={deactivate} />;
  return <Button label="Reactivate" icon={UserCheck} onPress={() => save(true)} />;
}

export function MemberScreen({ params }: ScreenProps<'Member'>) {
  const nav = useNav();
  const setup = useSetup();
  const manages = useCan()('manage');
  const isSelf = useMembership().memberId === params.memberId;
  const member = setup.members.get(params.memberId);
  if (!member) return <NoSuchMember />;
  const canGo = keepsAnAdmin(setup, member.id, { active: false });

  return (
    <Screen
      action={
        manages && (
          <Button
            kind="main"
            label="Change name or role"
            icon={Pencil}
            onPress={() => nav.navigate('EditMember', params)}
          />
        )
      }
    >
      <TitleBlock>
        <Cell label={isSelf ? 'You' : 'Member'} value={member.displayName} kind="id" full />
        <Cell label="E-mail" value={member.email} full />
        <Cell label="Role" value={ROLE_LABELS[member.role]}>
          <Text kind="hint">{ROLE_DUTIES[member.role]}</Text>
        </Cell>
        <Cell label="Status">
          <MemberStatus member={member} />
          {isInvited(member) && <Text kind="hint">Has not redeemed a code yet</Text>}
        </Cell>
      </TitleBlock>
      {manages && !canGo && (
        <Notice title={LAST_ADMIN} message="Make someone else an admin first." />
      )}
      {manages && (
        <Columns min={240} gap="s">
          {member.active && !isSelf && <CodeButton member={member} />}
          {canGo && <ActiveButton member={member} isSelf={isSelf} />}
        </Columns>
      )}
    </Screen>
  );
}
