import type { FactBody } from '@debris/core/facts/fact';
import { routeAtLoading, type LoadingRoute } from '@debris/core/scan/at-loading';
import { incomingOf, routeToClose, type Incoming } from '@debris/core/scan/at-tower';
import { isTruckCode, learn, truckIdOf, type TruckCode } from '@debris/core/scan/evidence';
import type { CloseTarget, Halt, Route, Scanned } from '@debris/core/scan/route';
import { routeScan } from '@debris/core/scan/route-scan';
import { tripTime } from '@debris/core/tickets/trips';
import pLimit from 'p-limit';
import { ClientError } from '../client-error';
import type { ProjectData } from '../data/project-data';
import type { ClientPorts } from '../ports';
import type { KeyValueStore } from '../ports/storage';
import type { Recorder } from '../recording/recorder';
import type { Session } from '../session/session';
import { createEvidenceStore, type EvidenceStore } from './evidence-store';
import { knownHere } from './known-here';

type Opening = Omit<FactBody<'opened'>, 'type' | 'ticketId' | 'entered'>;
type Haul = Extract<Opening['job'], { truck: unknown }>;
type Entry = Omit<Opening, 'job' | 'address' | 'notes'> & { address?: string; notes?: string };

type LoadEntry = Entry & Omit<Haul, 'truck'> & { truckId: string };
type UnitEntry = Entry & { job: Exclude<Opening['job'], Haul> };
export type CloseEntry = Omit<FactBody<'closed'>, 'type' | 'paper' | 'entered'>;
export type Saving = { to: 'saved'; ticketId: string } | Halt;

interface Parts {
  ports: Pick<ClientPorts, 'reporter'>;
  now(): number;
  session: Pick<Session, 'store'>;
  data: ProjectData;
  recorder: Recorder;
  kept(name: string): KeyValueStore;
}

/** The path from a scan to a saved ticket. It reads only what is on the phone. */
export function createScan({ ports, now, session, data, recorder, kept }: Parts) {
  const stores = new Map<string, EvidenceStore>();
  let tagInHand: { code: TruckCode; at: number } | null = null;
  // Each save is checked against the one before it.
  const enqueueSave: (save: () => Promise<Saving>) => Promise<Saving> = pLimit(1);

  function here() {
    const role = session.store.getState().current?.role;
    const project = data.setup()?.project;
    if (!role || !project) {
      throw new ClientError('REFUSED', 'This project has not reached the phone yet.');
    }
    const evidence =
      stores.get(project.id) ?? createEvidenceStore(kept('scan'), project.id, ports.reporter);
    stores.set(project.id, evidence);
    return { role, evidence, known: knownHere(data, evidence, { project, now: now() }) };
  }

  function keep(code: TruckCode, at: number, loadedBefore = Infinity) {
    const { evidence } = here();
    const truckId = truckIdOf(code);
    const trips = data.trips(truckId).filter((trip) => tripTime(trip) < loadedBefore);
    evidence.set(truckId, learn(evidence.get(truckId), code, trips, at));
    if (code.is === 'tag') evidence.noteTag(code.uid, truckId);
  }

  function atLoading(truckId: string, passing?: string): LoadingRoute {
    const { role, known } = here();
    return routeAtLoading(role, { truckId, via: 'truck', passing }, known);
  }

  const has = (ticketId: string, factId: string) =>
    data.facts(ticketId).some(({ id }) => id === factId);

  return {
    /** Keeps what the code shows, then says where it leads. `after` is the route it answers. */
    resolve(code: Scanned, after?: Route): Route {
      const { role, known } = here();
      if (isTruckCode(code)) keep(code, known.now);
      const route = routeScan(role, code, known, after);
      tagInHand = code.is === 'tag' && route.to === 'newTicket' ? { code, at: known.now } : null;
      return route;
    },

    atLoading,

    /** Returns the route for `truckId` like `resolve`, but has no side effects. */
    getTruckRoute(truckId: string): Route {
      const { role, known } = here();
      return routeScan(role, { is: 'truck', truckId }, known);
    },

    incoming({ truckId, ticketId }: Omit<CloseTarget, 'via'>): Incoming {
      const { known } = here();
      return incomingOf(known.truck(truckId), ticketId, known.now);
    },

    openLoad: (factId: string, { truckId, work, backEmpty, ...entry }: LoadEntry) =>
      enqueueSave(async () => {
        const repeat = data.trips(truckId).find((t) => t.status === 'open' && has(t.id, factId));
        if (repeat) return { to: 'saved', ticketId: repeat.id };
        // The tag also speaks for tickets that arrived while the form was open.
        if (tagInHand) keep(tagInHand.code, tagInHand.at, tagInHand.at);
        const route = atLoading(truckId, backEmpty?.ticketId);
        if (route.to !== 'newTicket') return route;
        const job = { work, truck: route.truck, backEmpty };
        const body = { address: '', notes: '', ...entry, job };
        const ticketId = await recorder.openTicket(factId, body);
        tagInHand = null;
        return { to: 'saved', ticketId };
      }),

    openUnit: (factId: string, entry: UnitEntry) =>
      enqueueSave(async () => ({
        to: 'saved',
        ticketId: await recorder.openTicket(factId, { address: '', notes: '', ...entry }),
      })),

    close: (factId: string, entry: CloseEntry) =>
      enqueueSave(async () => {
        const { ticketId, truckId } = entry;
        if (has(ticketId, factId)) return { to: 'saved', ticketId };
        const { role, known } = here();
        const route = routeToClose(role, entry, known);
        if (route.to !== 'closeTicket') return route;
        const { paper } = incomingOf(known.truck(truckId), ticketId, known.now);
        await recorder.record(factId, { ...entry, type: 'closed', paper });
        return { to: 'saved', ticketId };
      }),
  };
}
