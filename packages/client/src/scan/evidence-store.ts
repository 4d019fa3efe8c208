import { evidenceSchema, NO_EVIDENCE, type Evidence } from '@debris/core/scan/evidence';
import { serialOf, type TicketSerial } from '@debris/core/tickets/ticket-id';
import { getNameKey } from '@debris/core/trucks/summary';
import { dequal } from 'dequal/lite';
import type { Reporter } from '../ports/reporter';
import type { KeyValueStore } from '../ports/storage';

function parse(stored: string | undefined): Evidence {
  try {
    return stored === undefined ? NO_EVIDENCE : evidenceSchema.parse(JSON.parse(stored));
  } catch {
    return NO_EVIDENCE;
  }
}

const nameKey = (name: string) => `name/${getNameKey(name)}`;
const numberKey = ({ deviceCode, sequence }: TicketSerial) => `number/${deviceCode}-${sequence}`;

/** Whatever a monitor might type to mean this truck. Each such key lists the trucks that it fits. */
const indexKeys = ({ placard, sightings }: Evidence) => [
  ...(placard ? [placard.truckNumber, placard.plate].map(nameKey) : []),
  ...sightings.map(({ ticketId }) => numberKey(serialOf(ticketId))),
];

/**
 * What this phone has read from one project's tags and paper. Losing it costs only another scan,
 * so a full or damaged store never stops a ticket.
 */
export function createEvidenceStore(store: KeyValueStore, projectId: string, reporter: Reporter) {
  const parsed = new Map<string, Evidence>();
  const read = (key: string) => store.get(`${projectId}/${key}`);
  const listed = (key: string) => read(key)?.split(' ') ?? [];

  function write(key: string, value: string) {
    try {
      if (value === '') store.delete(`${projectId}/${key}`);
      else if (value !== read(key)) store.set(`${projectId}/${key}`, value);
    } catch {
      reporter.report('storage', 'evidenceNotKept');
    }
  }

  function get(truckId: string): Evidence {
    const evidence = parsed.get(truckId) ?? parse(read(`truck/${truckId}`));
    parsed.set(truckId, evidence);
    return evidence;
  }

  return {
    get,
    set(truckId: string, evidence: Evidence): void {
      const earlier = get(truckId);
      if (dequal(evidence, earlier)) return;
      parsed.set(truckId, evidence);
      const keys = indexKeys(evidence);
      // The index goes first: if the app is killed in between, the next scan writes both again.
      for (const key of new Set([...indexKeys(earlier), ...keys])) {
        const others = listed(key).filter((id) => id !== truckId);
        write(key, (keys.includes(key) ? [...others, truckId] : others).sort().join(' '));
      }
      write(`truck/${truckId}`, JSON.stringify(evidence));
    },
    truckIdsNamed: (name: string) => listed(nameKey(name)),
    truckIdsWithTicket: (serial: TicketSerial) => listed(numberKey(serial)),
    truckIdOfTag: (uid: string): string | null => read(`tag/${uid}`) ?? null,
    noteTag: (uid: string, truckId: string) => write(`tag/${uid}`, truckId),
  };
}

export type EvidenceStore = ReturnType<typeof createEvidenceStore>;
