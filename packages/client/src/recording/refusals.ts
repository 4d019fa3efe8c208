import type { FactBody } from '@debris/core/facts/fact';
import { NO_EVIDENCE } from '@debris/core/scan/evidence';
import { refusal } from '@debris/core/scan/halts';
import { certificationOf, statusUnder } from '@debris/core/scan/known';
import type { RefusalReason } from '@debris/core/scan/route';
import type { TruckSummary } from '@debris/core/trucks/summary';
import { z } from 'zod';
import { refused } from '../client-error';
import type { ProjectData } from '../data/project-data';

export const refusedBecause = (reason: RefusalReason) => refused(refusal(reason).message);

function checkTruck(placard: TruckSummary, data: ProjectData, now: number): void {
  const id = placard.truckId;
  const truck = { id, record: data.truck(id), trips: [], evidence: { ...NO_EVIDENCE, placard } };
  const status = statusUnder(truck, certificationOf(truck, now) ?? placard, now);
  if (status !== 'certified') throw refusedBecause(status);
}

/**
 * Throws if what this phone knows forbids the fact. A print, a tag write or a half entered from
 * paper has already happened, so it is never refused.
 */
export function checkAllowed(body: FactBody, data: ProjectData, now: number): void {
  if ('entered' in body && body.entered) return;
  const isNewWork = body.type === 'certified' || body.type === 'opened' || body.type === 'closed';
  if (isNewWork && data.setup()?.project.status === 'closed') throw refusedBecause('projectClosed');

  if (body.type === 'opened' && 'truck' in body.job) checkTruck(body.job.truck, data, now);
  if (body.type === 'closed' && (data.ticket(body.ticketId)?.status ?? 'open') !== 'open') {
    throw refusedBecause('alreadyClosed');
  }
  if (body.type === 'voided' || body.type === 'corrected') {
    if (data.ticket(body.ticketId)?.status === 'void') throw refused('This ticket is void');
  }
}

/** Turns a schema's complaint into a refusal that names it. */
export function validated<T>(parse: () => T): T {
  try {
    return parse();
  } catch (error) {
    if (!(error instanceof z.ZodError)) throw error;
    throw refused(`Not saved: ${error.issues[0]?.message}`);
  }
}
