import type { Known } from '@debris/core/scan/known';
import { makeTicketId } from '@debris/core/tickets/ticket-id';
import type { ProjectData } from '../data/project-data';
import type { EvidenceStore } from './evidence-store';

/** Joins the phone's records with what it has read from tags and paper. */
export function knownHere(
  data: ProjectData,
  evidence: EvidenceStore,
  moment: Pick<Known, 'project' | 'now'>,
): Known {
  return {
    ...moment,
    truck: (id) => ({
      id,
      record: data.truck(id),
      trips: data.trips(id),
      evidence: evidence.get(id),
    }),
    truckIdOfTag: (uid) => data.truckByTag(uid)?.id ?? evidence.truckIdOfTag(uid),
    truckIdsNamed(typed) {
      const recorded = data.trucksNamed(typed).map(({ id }) => id);
      return [...new Set([...recorded, ...evidence.truckIdsNamed(typed)])];
    },
    ticketsNumbered(serial) {
      const recorded = data.ticketsNumbered(serial);
      const sighted = evidence
        .truckIdsWithTicket(serial)
        .map((truckId) => ({ id: makeTicketId(truckId, serial), truckId }));
      return [...recorded, ...sighted.filter(({ id }) => !data.ticket(id))];
    },
  };
}
