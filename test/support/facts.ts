import type { Envelope } from '@debris/core/facts/envelope';
import { sealFact, type FactBody, type FactOf, type FactType } from '@debris/core/facts/fact';
import type { Point } from '@debris/core/places/point';
import { deviceCodeOf, makeTicketId } from '@debris/core/tickets/ticket-id';
import type { UnitWork } from '@debris/core/tickets/work';
import type { Bed } from '@debris/core/trucks/capacity';
import { FOOT } from '@debris/core/trucks/length';
import { summaryOf, type TruckSummary } from '@debris/core/trucks/summary';
import { deriveTruck } from '@debris/core/trucks/truck';
import { randomUUID } from 'node:crypto';
import { CURB, DUMP } from './county';

/** A plain box, in feet and cubic yards. */
export function bedOf(length: number, width: number, height: number, deductionCy = 0): Bed {
  const side = (feet: number) => Math.round(feet * FOOT);
  const sides = { length: side(length), width: side(width), height: side(height) };
  return { style: 'feet', ...sides, shapes: [], deduction: Math.round(deductionCy * 100) };
}

/** What the placard printed for this certification says. */
export function placardOf(certified: FactOf<'certified'>): TruckSummary {
  return summaryOf(deriveTruck([certified])!.current);
}

export const positionAt = (point: Point) => ({ ...point, accuracyM: 5, at: 0 });

interface Author extends Pick<Envelope, 'projectId' | 'authorId' | 'deviceId'> {
  siteIds: { curb: string; dump: string };
  debrisTypeId: string;
  now(): number;
}

/** Builds valid facts with usual values. The last argument of each replaces any field, `at` too. */
export function factsBy({ siteIds, debrisTypeId, now, ...author }: Author) {
  let sequence = 0;
  const nextTicketId = (ownerId: string) =>
    makeTicketId(ownerId, { deviceCode: deviceCodeOf(author.deviceId), sequence: ++sequence });

  function any<T extends FactType>(
    body: FactBody<T> & { type: T },
    changes: Partial<FactOf<T>> = {},
  ) {
    const envelope = {
      ...author,
      id: randomUUID(),
      v: 1,
      at: now(),
      offset: 0,
      syncedAt: 0,
    } as const;
    return sealFact(envelope, { ...body, ...changes } as FactBody) as FactOf<T>;
  }

  const atCurb = {
    type: 'opened',
    debrisTypeId,
    siteId: siteIds.curb,
    position: positionAt(CURB),
    outOfBoundary: false,
    address: '',
    notes: '',
  } as const;

  return {
    any,
    /** A new 25 CY truck. */
    certified: (changes?: Partial<FactOf<'certified'>>) =>
      any<'certified'>(
        {
          type: 'certified',
          truckId: randomUUID(),
          contractor: 'Gulf Hauling',
          truckNumber: '101',
          plate: 'ABC123',
          driverName: 'Driver 1',
          bodyType: 'dump',
          bed: bedOf(18, 8, 5, 2),
          handLoaded: false,
          noTailgate: false,
          photoIds: [randomUUID()],
          validityDays: 90,
          lifts: [],
        },
        changes,
      ),
    opened(certified: FactOf<'certified'>, changes?: Partial<FactOf<'opened'>>) {
      const job = { work: 'load', truck: placardOf(certified) } as const;
      return any<'opened'>({ ...atCurb, ticketId: nextTicketId(certified.truckId), job }, changes);
    },
    closed: (
      { ticketId, job }: FactOf<'opened'>,
      percentFull: number,
      changes?: Partial<FactOf<'closed'>>,
    ) =>
      any<'closed'>(
        {
          type: 'closed',
          ticketId,
          truckId: 'truck' in job ? job.truck.truckId : randomUUID(),
          via: 'tag',
          siteId: siteIds.dump,
          measure: { by: 'volume', percentFull },
          position: positionAt(DUMP),
          outOfBoundary: false,
        },
        changes,
      ),
    unit(
      work: UnitWork,
      measured: { sizeIn?: number; count?: number },
      changes?: Partial<FactOf<'opened'>>,
    ) {
      const id = randomUUID();
      const job = {
        work,
        contractor: 'Gulf Hauling',
        crew: 'Crew 1',
        measure: { by: 'unit', sizeIn: null, count: 1, ...measured },
        beforePhotoId: randomUUID(),
        afterPhotoId: randomUUID(),
      } as const;
      return any<'opened'>({ ...atCurb, ticketId: nextTicketId(id), job }, { id, ...changes });
    },
  };
}
