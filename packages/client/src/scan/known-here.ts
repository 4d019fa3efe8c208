import type { Known } from '@debris/core/scan/known';
import { serialOf } from '@debris/core/tickets/ticket-id';
import { plainName } from '@debris/core/trucks/summary';
import type { ProjectData } from '../data/project-data';
import type { EvidenceStore } from './evidence-store';

/** Joins the phone's records with what it has read from tags and paper. It lists neither. */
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
      const name = plainName(typed);
      if (name === '') return [];
      const onPaper = evidence
        .all()
        .flatMap(([, { placard }]) => placard ?? [])
        .filter(({ truckNumber, plate }) => [truckNumber, plate].map(plainName).includes(name))
        .map(({ truckId }) => truckId);
      return [...new Set([...data.trucksNamed(typed).map(({ id }) => id), ...onPaper])];
    },
    ticketsNumbered({ deviceCode, sequence }) {
      const recorded = data.ticketsNumbered({ deviceCode, sequence });
      if (recorded.length > 0) return recorded;
      return evidence
        .all()
        .flatMap(([truckId, { sightings }]) => sightings.map((s) => ({ id: s.ticketId, truckId })))
        .filter(({ id }) => {
          const serial = serialOf(id);
          return serial.sequence === sequence && serial.deviceCode === deviceCode;
        });
    },
  };
}
