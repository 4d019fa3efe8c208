import type { Gps } from '@debris/core/places/gps';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useClient } from '../app/client-context';
import { Badge } from '../kit/badge';
import { Button } from '../kit/button';
import { Notice } from '../kit/notice';
import type { Tone } from '../kit/theme';

const LOOKS: Record<Gps['state'], [label: string, tone: Tone]> = {
  good: ['GPS', 'green'],
  weak: ['Weak GPS', 'amber'],
  approximate: ['Approximate', 'amber'],
  mocked: ['Simulated', 'amber'],
  searching: ['Finding GPS…', 'neutral'],
  noFix: ['No GPS fix', 'amber'],
  stale: ['GPS lost', 'amber'],
  denied: ['Location denied', 'red'],
  servicesOff: ['Location off', 'red'],
};

export function GpsBadge({ gps: { state, position } }: { gps: Gps }) {
  const [label, tone] = LOOKS[state];
  const accuracy = position?.accuracyM ? ` ±${Math.ceil(position.accuracyM)} m` : '';
  return <Badge label={label + accuracy} tone={tone} icon={position ? LocateFixed : LocateOff} />;
}

export const NO_ACCESS = {
  denied: {
    title: 'Location permission needed',
    message: 'Tickets cannot be saved without it. Allow precise location in the system’s settings.',
  },
  servicesOff: {
    title: 'Location is turned off',
    message: 'Tickets cannot be saved without it. Turn location on in the system’s settings.',
  },
};

/** Says nothing unless the phone may not know where it is. */
export function LocationNotice({ gps: { state } }: { gps: Gps }) {
  const { ports, gps } = useClient();
  if (state !== 'denied' && state !== 'servicesOff') return null;
  const { openSettings } = ports.location;
  return (
    <Notice tone="red" {...NO_ACCESS[state]}>
      <Button
        label={openSettings ? 'Open settings' : 'Check again'}
        onPress={openSettings ?? gps.retry}
      />
    </Notice>
  );
}
