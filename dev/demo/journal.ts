import { hash, randomUUID } from 'node:crypto';
import { FACT_FORMAT } from '@debris/core/facts/envelope';
import { sealFact, type Fact, type FactBody } from '@debris/core/facts/fact';
import type { Position } from '@debris/core/places/gps';
import type { Point } from '@debris/core/places/point';
import { deviceCodeOf, makeTicketId } from '@debris/core/tickets/ticket-id';
import { MINUTE } from '@debris/core/time';
import type { Scene, Subject } from '../stand-ins/camera/picture';
import type { SITES } from './county';
import type { Job } from './staff';

/** The project as it stands before any field work. */
export interface Stage {
  projectId: string;
  /** When the week ends. */
  now: number;
  timeZone: string;
  staff: Record<Job, { memberId: string; deviceId: string }>;
  siteId(site: keyof typeof SITES): string;
  debrisTypeId(code: string): string;
}

const METRES_PER_DEGREE = 111_000;
const STREETS = ['Sabal Ave', 'Heron St', 'Mangrove Dr', 'Tarpon Rd', 'Coquina Ln', 'Seagrape Ct'];

/** Collects the facts and photos that the staff's phones would record. */
export function createJournal(stage: Stage) {
  const facts: Fact[] = [];
  const photos = new Map<string, Scene>();
  const sequences = new Map<Job, number>();
  let draws = 0;

  const newId = (): string => randomUUID();
  // The same dice on every machine, so that a test of the week holds for every demo.
  const between = (low: number, high: number) =>
    low + (hash('sha256', `${draws++}`, 'buffer').readUInt32BE() % (high - low + 1));
  const oneOf = <T>(choices: readonly T[]) => choices[between(0, choices.length - 1)] as T;

  return {
    ...stage,
    facts,
    photos,
    newId,
    between,
    oneOf,
    address: () => `${between(100, 4999)} ${oneOf(STREETS)}`,
    near(point: Point, metres: number, at: number): Position {
      const stray = (degrees: number) =>
        Number((degrees + between(-metres, metres) / METRES_PER_DEGREE).toFixed(6));
      return { lat: stray(point.lat), lng: stray(point.lng), accuracyM: between(3, 12), at };
    },
    /** A phone numbers its tickets in the order that it is asked. */
    ticketId(job: Job, ownerId: string): string {
      const sequence = (sequences.get(job) ?? 0) + 1;
      sequences.set(job, sequence);
      const deviceCode = deviceCodeOf(stage.staff[job].deviceId);
      return makeTicketId(ownerId, { deviceCode, sequence });
    },
    photograph(subject: Subject, caption: string): string {
      const id = newId();
      photos.set(id, { subject, caption, variant: photos.size });
      return id;
    },
    record(job: Job, at: number, body: FactBody, id = newId()): Fact {
      const { memberId: authorId, deviceId } = stage.staff[job];
      const time = {
        at: Math.min(at, stage.now),
        offset: 0,
        syncedAt: Math.min(at, stage.now) - MINUTE,
      };
      const { projectId } = stage;
      const fact = sealFact({ id, v: FACT_FORMAT, projectId, authorId, deviceId, ...time }, body);
      facts.push(fact);
      return fact;
    },
  };
}

export type Journal = ReturnType<typeof createJournal>;
