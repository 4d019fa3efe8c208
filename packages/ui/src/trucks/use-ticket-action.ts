import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { useClient } from '../app/client-context';
import { useTrips } from '../app/use-data';
import type { ButtonProps } from '../kit/button';
import { useNav } from '../navigation/route';

/** Returns a button for the form that scanning the truck would open, or null if there is none. */
export function useTicketAction(truckId: string): ButtonProps | null {
  const { scan } = useClient();
  const nav = useNav();
  // Subscribes to the truck's tickets, because they determine the route.
  useTrips(truckId);
  const route = scan.getTruckRoute(truckId);

  if (route.to === 'newTicket') {
    const onPress = () => nav.navigate('NewTicket', { truckId });
    return { label: 'New ticket', icon: Plus, onPress };
  }
  if (route.to === 'closeTicket') {
    const { ticketId, via } = route;
    const onPress = () => nav.navigate('CloseTicket', { ticketId, truckId, via });
    return { label: 'Close ticket', icon: CircleCheck, onPress };
  }
  return null;
}
