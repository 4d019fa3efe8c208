import type { TagCode } from '@debris/core/codes/code';
import type { FactBody } from '@debris/core/facts/fact';
import type { Action } from '@debris/core/permissions';
import type { ProjectData } from '../data/project-data';
import type { ClientPorts } from '../ports';
import { TagError } from '../ports/tags';
import type { Recorder } from '../recording/recorder';
import type { Session } from '../session/session';
import { checkUsable, readCode, writeCode } from './tag-contents';
import { tagFailure, TagRefusal, type TagFailure, type TagPurpose } from './tag-faults';
import { createTagSessions } from './tag-sessions';
import { ticketOnTag } from './ticket-on-tag';

interface Parts {
  ports: ClientPorts;
  now(): number;
  session: Pick<Session, 'can'>;
  data: Pick<ProjectData, 'setup' | 'ticket' | 'truck' | 'truckByTag' | 'trips'>;
  recorder: Pick<Recorder, 'record'>;
}

export type TagResult<T = unknown> = ({ ok: true } & T) | TagFailure;

interface Write {
  needs: Action;
  truckId: string;
  /** Whether a tag that is not this truck's may become so. `owner` is null if it is nobody's. */
  mayTake?(uid: string, owner: string | null): boolean;
  /** The ticket to name, given what the truck's own tag names, or undefined if it is unreadable. */
  ticketId(named: string | null | undefined): string | null;
  facts(uid: string, ticketId: string | null): FactBody[];
}

/** No tag was touched, and nothing is wrong with the app. */
const UNREMARKABLE = ['cancelled', 'timeout', 'off', 'absent'];

/** Reads and writes truck tags, and records each write that was read back. Nothing here rejects. */
export function createTags({ ports, now, session, data, recorder }: Parts) {
  const { tags, system, reporter } = ports;
  const withTag = createTagSessions(ports);
  /** Whose each tag was when last readable, so a torn write can be redone for an unknown truck. */
  const lastOwners = new Map<string, string>();

  async function settle<T>(purpose: TagPurpose, work: () => Promise<T>): Promise<TagResult<T>> {
    try {
      const outcome = await work();
      system.vibrate('success');
      return { ...outcome, ok: true };
    } catch (error) {
      const known = error instanceof TagRefusal || error instanceof TagError;
      const fault = known ? error.fault : 'unexpected';
      if (!UNREMARKABLE.includes(fault)) {
        system.vibrate('failure');
        reporter.report('nfc', fault);
      }
      return tagFailure(purpose, fault, error instanceof TagRefusal ? error.uid : null);
    }
  }

  function ownerOf(code: TagCode): string | null {
    if (code.is === 'tag') lastOwners.set(code.uid, code.truckId);
    return lastOwners.get(code.uid) ?? data.truckByTag(code.uid)?.id ?? null;
  }

  const write = (signal: AbortSignal | undefined, plan: () => Write): Promise<TagResult> =>
    settle('write', async () => {
      const { needs, truckId, mayTake, ticketId: choose, facts } = plan();
      if (!session.can(needs)) throw new TagRefusal('notAllowed');
      const projectId = data.setup()?.project.id;
      const written = await withTag('write', signal, async (tag) => {
        if (data.setup()?.project.id !== projectId) throw new TagError('cancelled');
        const code = await readCode(tag);
        const owner = ownerOf(code);
        if (owner !== truckId) {
          if (owner && (!mayTake || data.truck(owner))) throw new TagRefusal('otherTruck');
          if (!mayTake) throw new TagRefusal('notItsTag');
          if (!mayTake(tag.uid, owner)) throw new TagRefusal('unknownTruck', tag.uid);
        }
        const named = code.is === 'tag' && owner === truckId ? code.ticketId : undefined;
        const ticketId = choose(named);
        await checkUsable(tag);
        if (named !== ticketId) await writeCode(tag, truckId, ticketId);
        lastOwners.set(tag.uid, truckId);
        return facts(tag.uid, ticketId);
      });
      try {
        for (const body of written) await recorder.record(system.newId(), body);
      } catch {
        throw new TagRefusal('notSaved');
      }
      return {};
    });

  const naming = (ticketId: string | null): FactBody[] =>
    ticketId && !data.ticket(ticketId)?.tagged
      ? [{ type: 'tagWritten', ticketId, names: true }]
      : [];

  const bind = (truckId: string, reusedUid: string | null, signal?: AbortSignal) =>
    write(signal, () => {
      const truck = data.truck(truckId);
      if (!truck) throw new TagRefusal('unknownRecord');
      const trip = data.trips(truckId).at(-1);
      const open = trip?.status === 'open' ? trip.id : null;
      return {
        needs: 'certify',
        truckId,
        mayTake: (uid, owner) => owner === null || uid === reusedUid,
        ticketId: (named) => (named === undefined ? open : named),
        facts: (tagUid, ticketId) => [
          ...(tagUid === truck.tagUid ? [] : [{ type: 'tagBound', truckId, tagUid } as const]),
          ...naming(ticketId),
        ],
      };
    });

  return {
    state: () => tags.state(),
    showsSheet: tags.showsSheet,
    openSettings: tags.openSettings,

    read: (signal?: AbortSignal): Promise<TagResult<{ code: TagCode }>> =>
      settle('read', async () => {
        const code = await withTag('read', signal, readCode);
        if (code.is === 'tag') lastOwners.set(code.uid, code.truckId);
        return { code };
      }),

    /** Gives the truck a tag that is blank, holds something foreign, or is its own already. */
    bind: (truckId: string, signal?: AbortSignal) => bind(truckId, null, signal),

    /** Binds the tag that `bind` refused as `unknownTruck`, once the certifier has confirmed it. */
    reuse: (truckId: string, uid: string, signal?: AbortSignal) => bind(truckId, uid, signal),

    /** Rewrites the truck's own tag, known by its UID. One that is readable is left as it is. */
    repair: (truckId: string, openTicketId: string | null, signal?: AbortSignal) =>
      write(signal, () => ({
        needs: 'updateTag',
        truckId,
        ticketId: (named) => (named === undefined ? openTicketId : named),
        facts: (_, ticketId) => naming(ticketId),
      })),

    /** Makes the truck's tag name this ticket while it is open, and stop naming it afterwards. */
    update: (ticketId: string, signal?: AbortSignal) =>
      write(signal, () => {
        const ticket = data.ticket(ticketId);
        if (!ticket?.truckId) throw new TagRefusal('unknownRecord');
        return {
          needs: 'updateTag',
          truckId: ticket.truckId,
          ticketId: (id) => ticketOnTag(ticket, id ? { id, ticket: data.ticket(id) } : null, now()),
          facts: (_, named) => [{ type: 'tagWritten', ticketId, names: named === ticketId }],
        };
      }),
  };
}
