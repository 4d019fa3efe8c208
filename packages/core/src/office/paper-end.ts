import { z } from 'zod';
import { id } from '../input/fields';
import { isOutside, type Boundary } from '../places/boundary';
import { typedPointSchema } from '../places/coordinates';
import type { Project } from '../setup/rows';
import { clockTimeSchema, instantOf } from './clock-time';
import { daySchema } from './ticket-filter';

export interface PaperProject {
  project: Pick<Project, 'shortCode' | 'timeZone'>;
  boundary: Boundary | null;
}

/** The place, monitor and time of a load, a close or unit work, as typed from a paper copy. */
export const paperEndSchema = z.object({
  siteId: id,
  monitorId: id,
  day: daySchema,
  time: clockTimeSchema,
  point: z.preprocess((typed) => String(typed).trim() || null, typedPointSchema.nullable()),
});
type PaperEnd<SiteId> = Omit<z.infer<typeof paperEndSchema>, 'siteId'> & { siteId: SiteId };

export const getPaperTime = ({ day, time }: PaperEnd<unknown>, { project }: PaperProject): number =>
  instantOf(day, time, project.timeZone);

/** Returns the fields that an `opened` and a `closed` fact from paper have in common. */
export function buildEnteredEnd<SiteId>(
  end: PaperEnd<SiteId>,
  reason: string,
  context: PaperProject,
) {
  const at = getPaperTime(end, context);
  return {
    siteId: end.siteId,
    position: end.point && { ...end.point, accuracyM: null, at },
    outOfBoundary: end.point !== null && isOutside(context.boundary, end.point),
    entered: { at, monitorId: end.monitorId, reason },
  };
}
