import type { Halt, Scanned } from '@debris/core/scan/route';
import { MINUTE } from '@debris/core/time';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useClient } from '../app/client-context';
import { useNav } from '../navigation/route';

/** Half an answer that is left on the screen must not be joined to the next truck. */
const HALF_ANSWER_LASTS = 2 * MINUTE;

/** Follows a scan to its screen, or keeps the reason why it went nowhere. */
export function useScanRoute() {
  const { scan, ports } = useClient();
  const nav = useNav();
  const [halt, setHalt] = useState<Halt | null>(null);
  const clear = useCallback(() => setHalt(null), []);
  useFocusEffect(useCallback(() => clear, [clear]));
  useEffect(() => {
    if (halt?.to !== 'needTicket' && halt?.to !== 'needTruck') return;
    return ports.clock.after(HALF_ANSWER_LASTS, clear);
  }, [halt, ports, clear]);

  function follow(code: Scanned) {
    const route = scan.resolve(code, halt ?? undefined);
    setHalt('message' in route ? route : null);
    if (route.to === 'newTicket') {
      const { truckId } = route.truck;
      nav.navigate('NewTicket', route.oldPlacard ? { truckId, placard: 'old' } : { truckId });
    } else if (route.to === 'closeTicket') {
      const { to, ...target } = route;
      nav.navigate('CloseTicket', target);
    } else if (route.to === 'ticket') {
      nav.navigate('TicketDetail', { ticketId: route.ticketId });
    } else if (route.to === 'truck') {
      nav.navigate('TruckDetail', { truckId: route.truckId });
    }
    return route;
  }

  return { halt, follow, clear };
}
