import type { Boundary } from '@debris/core/places/boundary';
import {
  DEFAULT_VALIDITY_DAYS,
  SETUP_VALUES,
  shortCodeSchema,
  type Project,
} from '@debris/core/setup/rows';
import { UNIT_RULES, UNIT_WORK, type UnitWork, type Work } from '@debris/core/tickets/work';
import type { z } from 'zod';
import { deviceTimeZone } from './time-zones';

export const projectFormSchema = SETUP_VALUES.project.extend({ shortCode: shortCodeSchema });
export type CheckedProject = z.infer<typeof projectFormSchema> & { boundary: Boundary | null };

const USUAL_SIZES: Partial<Record<UnitWork, number | null>> = Object.fromEntries(
  UNIT_WORK.flatMap((work) => {
    const { size } = UNIT_RULES[work];
    return size ? [[work, size.usualMinimumIn]] : [];
  }),
);

export function projectValues(project: Project | null) {
  return {
    name: project?.name ?? '',
    eventName: project?.eventName ?? '',
    shortCode: project?.shortCode ?? '',
    timeZone: project?.timeZone ?? deviceTimeZone(),
    applicant: project?.applicant ?? '',
    disasterNo: project?.disasterNo ?? '',
    contractNo: project?.contractNo ?? '',
    certValidityDays: (project?.certValidityDays ?? DEFAULT_VALIDITY_DAYS) as number | null,
    status: project?.status ?? 'active',
    work: project?.work ?? (['load'] as Work[]),
    minimumSizesIn: { ...USUAL_SIZES, ...project?.minimumSizesIn } as typeof USUAL_SIZES,
    boundaryChanged: false,
  };
}
export type ProjectValues = ReturnType<typeof projectValues>;
