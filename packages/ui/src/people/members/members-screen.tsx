import { compareNames } from '@debris/core/compare-names';
import { MAX_NEW_MEMBERS, newMemberSchema } from '@debris/core/people/new-member';
import { ROLE_LABELS } from '@debris/core/permissions';
import type { Member } from '@debris/core/setup/rows';
import FileUp from 'lucide-react-native/icons/file-up';
import Printer from 'lucide-react-native/icons/printer';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState } from 'react';
import { useSetup } from '../../app/use-data';
import { useCan } from '../../app/use-session';
import { Button } from '../../kit/button';
import { counted } from '../../kit/counted';
import { SearchField } from '../../kit/input';
import { Row, Rule } from '../../kit/layout';
import { List } from '../../kit/list';
import { ListDetail } from '../../kit/list-detail';
import { ListRow } from '../../kit/list-row';
import { Screen } from '../../kit/screen';
import { Empty } from '../../kit/states';
import { useWide } from '../../kit/use-wide';
import { NotApplied } from '../../manage/not-applied';
import { useNav, type ScreenProps } from '../../navigation/route';
import { matches } from '../matches';
import { MemberScreen } from './member-screen';
import { isInvited, MemberStatus, statusOf } from './member-status';
import { useInvitations } from './use-invitations';

function PrintInvitations({ members }: { members: Member[] }) {
  const { add, print } = useInvitations();
  const invited = members.filter(isInvited).slice(0, MAX_NEW_MEMBERS);
  if (invited.length === 0) return null;
  return (
    <>
      <Button
        kind="quiet"
        label={`Print ${counted(invited.length, 'open invitation')}`}
        icon={Printer}
        onPress={async () => print(await add(invited.map((each) => newMemberSchema.parse(each))))}
      />
      <Rule />
    </>
  );
}

export function MembersScreen({ params }: ScreenProps<'Members'>) {
  const nav = useNav();
  const wide = useWide();
  const manages = useCan()('manage');
  const setup = useSetup();
  const [search, setSearch] = useState('');
  const members = useMemo(
    () =>
      [...setup.members.values()].sort(
        (a, b) => Number(b.active) - Number(a.active) || compareNames(a.displayName, b.displayName),
      ),
    [setup.members],
  );
  const found = members.filter((member) =>
    matches(search, [
      member.displayName,
      member.email,
      ROLE_LABELS[member.role],
      statusOf(member).label,
    ]),
  );
  const memberId = params?.memberId;
  const open = (chosen: { memberId: string }) =>
    wide ? nav.setParams(chosen) : nav.navigate('Member', chosen);

  const list = (
    <Screen
      scroll={false}
      top={
        <SearchField
          label="Search members"
          placeholder="Name, e-mail or role"
          value={search}
          onChange={setSearch}
        />
      }
      action={
        manages && (
          <Row>
            <Button label="Import" icon={FileUp} onPress={() => nav.navigate('ImportMembers')} />
            <Button
              grow
              kind="main"
              label="Add member"
              icon={UserPlus}
              onPress={() => nav.navigate('AddMember')}
            />
          </Row>
        )
      }
    >
      <List
        data={found}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <>
            <NotApplied entity="member" banner />
            {manages && !search && <PrintInvitations members={members} />}
          </>
        }
        ListEmptyComponent={
          <Empty title="No member matches" message="Try part of a name or an e-mail address." />
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.displayName}
            detail={ROLE_LABELS[item.role]}
            aside={<MemberStatus member={item} />}
            selected={wide && item.id === memberId}
            onPress={() => open({ memberId: item.id })}
          />
        )}
      />
    </Screen>
  );
  return (
    <ListDetail
      list={list}
      detail={memberId && <MemberScreen key={memberId} params={{ memberId }} />}
      prompt="Choose a member"
    />
  );
}
