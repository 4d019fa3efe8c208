import type { TruckStatus } from '@debris/core/trucks/truck';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { Badge, type BadgeProps } from '../kit/badge';

const BADGES: Record<TruckStatus, BadgeProps> = {
  certified: { label: 'Certified', tone: 'green', icon: BadgeCheck },
  expired: { label: 'Expired', tone: 'red', icon: CalendarX },
  revoked: { label: 'Revoked', tone: 'red', icon: Ban },
};

export function TruckStatusBadge({ status }: { status: TruckStatus }) {
  return <Badge {...BADGES[status]} />;
}
