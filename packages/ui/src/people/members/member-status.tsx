import type { Member } from '@debris/core/setup/rows';
import Mail from 'lucide-react-native/icons/mail';
import UserX from 'lucide-react-native/icons/user-x';
import { SyncBadge } from '../../app/sync-status';
import { Badge, type BadgeProps } from '../../kit/badge';
import { Row } from '../../kit/layout';

export const isInvited = ({ active, userSub }: Member): boolean => active && !userSub;

export function statusOf(member: Member): BadgeProps {
  if (!member.active) return { label: 'Deactivated', tone: 'neutral', icon: UserX };
  if (isInvited(member)) return { label: 'Invited', tone: 'blue', icon: Mail };
  return { label: 'Active', tone: 'green' };
}

export function MemberStatus({ member }: { member: Member }) {
  return (
    <Row gap="xs">
      <Badge {...statusOf(member)} />
      <SyncBadge id={member.id} />
    </Row>
  );
}
