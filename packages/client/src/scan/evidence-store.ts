import { evidenceSchema, NO_EVIDENCE, type Evidence } from '@debris/core/scan/evidence';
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

/**
 * What this phone has read from one project's tags and paper, one key to a truck. Losing it costs
 * only another scan, so a full or damaged store never stops a ticket.
 */
export function createEvidenceStore(store: KeyValueStore, projectId: string, reporter: Reporter) {
  const trucks = `${projectId}/truck/`;
  const tags = `${projectId}/tag/`;
  const parsed = new Map<string, Evidence>();
  let allParsed = false;

  function write(key: string, value: string) {
    try {
      store.set(key, value);
    } catch {
      reporter.report('storage', 'evidenceNotKept');
    }
  }

  function get(truckId: string): Evidence {
    const evidence = parsed.get(truckId) ?? parse(store.get(trucks + truckId));
    parsed.set(truckId, evidence);
    return evidence;
  }

  return {
    get,
    set(truckId: string, evidence: Evidence): void {
      if (dequal(evidence, get(truckId))) return;
      parsed.set(truckId, evidence);
      write(trucks + truckId, JSON.stringify(evidence));
    },
    all(): [truckId: string, evidence: Evidence][] {
      for (const key of allParsed ? [] : store.keys()) {
        if (key.startsWith(trucks)) get(key.slice(trucks.length));
      }
      allParsed = true;
      return [...parsed];
    },
    truckIdOfTag: (uid: string): string | null => store.get(tags + uid) ?? null,
    noteTag(uid: string, truckId: string): void {
      if (store.get(tags + uid) !== truckId) write(tags + uid, truckId);
    },
  };
}

export type EvidenceStore = ReturnType<typeof createEvidenceStore>;
