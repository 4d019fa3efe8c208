import { DAY } from '@debris/core/time';
import { truckStatus, type Truck } from '@debris/core/trucks/truck';
import { expiresSoon } from '@debris/core/trucks/warnings';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import { SyncBadge } from '../app/sync-status';
import { Badge } from '../kit/badge';
import { counted } from '../kit/counted';
import { Row } from '../kit/layout';
import { hasFindings } from './truck-filter';
import { TruckStatusBadge } from './truck-status';

export function TruckBadges({ truck, now }: { truck: Truck; now: number }) {
  const daysLeft = Math.ceil((truck.current.expiresAt - now) / DAY);
  return (
    <Row gap="xs">
      <TruckStatusBadge status={truckStatus(truck, now)} />
      {expiresSoon(truck, now) && (
        <Badge tone="amber" icon={CalendarClock} label={`${counted(daysLeft, 'day')} left`} />
      )}
      {hasFindings(truck) && (
        <Badge tone="amber" icon={Flag} label={truck.current.held ? 'Held' : 'Flagged'} />
      )}
      <SyncBadge id={truck.id} />
    </Row>
  );
}
