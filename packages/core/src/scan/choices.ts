import { ticketNoOf } from '../tickets/ticket-id';
import { formatDateTime } from '../time';
import { certificationOf, sightingOf, tripOf, type Known } from './known';
import type { Choice } from './route';

export function truckChoice(truckId: string, known: Known): Choice {
  const truck = certificationOf(known.truck(truckId), known.now);
  return {
    title: `Truck ${truck?.truckNumber ?? 'not on this phone'}`,
    detail: truck ? `${truck.contractor} · ${truck.plate} · ${truck.capacityCy} CY` : '',
    pick: { is: 'truck', truckId },
  };
}

export function ticketChoice(ticketId: string, truckId: string | null, known: Known): Choice {
  const { shortCode, timeZone } = known.project;
  const truck = truckId ? known.truck(truckId) : null;
  const number = truck && certificationOf(truck, known.now)?.truckNumber;
  const at = truck && (tripOf(truck, ticketId)?.loadAt ?? sightingOf(truck, ticketId)?.tripAt);
  const details = [number && `Truck ${number}`, at && `Loaded ${formatDateTime(at, timeZone)}`];
  return {
    title: ticketNoOf(shortCode, ticketId),
    detail: details.filter(Boolean).join(' · '),
    pick: { is: 'ticket', ticketId, truckId },
  };
}
