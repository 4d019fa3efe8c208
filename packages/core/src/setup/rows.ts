import { z } from 'zod';
import { requiredText, text, wholeNumber } from '../input/fields';
import { LIMITS } from '../limits';
import { ROLES } from '../permissions';
import { boundarySchema } from '../places/boundary';
import { pointSchema } from '../places/point';
import { SHORT_CODE } from '../tickets/ticket-id';
import { ALL_WORK, UNIT_WORK } from '../tickets/work';
import { isTimeZone } from '../time';

export const DEFAULT_VALIDITY_DAYS = 90;
export const validityDaysSchema = wholeNumber(1, 730, 'days');

/** Chosen once, because it is printed in every ticket number. */
export const shortCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(SHORT_CODE, '2–6 letters or digits, starting with a letter');

/** What an admin may set on each kind of set-up row. Forms, imports and the server share these. */
export const SETUP_VALUES = {
  project: z.object({
    name: requiredText(LIMITS.name),
    eventName: requiredText(LIMITS.name),
    timeZone: z.string().max(60).refine(isTimeZone, 'Choose a time zone'),
    applicant: text(LIMITS.name),
    disasterNo: text(LIMITS.reference),
    contractNo: text(LIMITS.reference),
    certValidityDays: validityDaysSchema,
    status: z.enum(['active', 'closed']),
    work: z.array(z.enum(ALL_WORK)).min(1, 'Choose at least one').max(ALL_WORK.length),
    /** A smaller tree, limb or stump is flagged. Work that is left out has its usual minimum. */
    minimumSizesIn: z.partialRecord(z.enum(UNIT_WORK), wholeNumber(1, 200, 'in')),
  }),
  boundary: z.object({ geometry: boundarySchema }),
  site: pointSchema.extend({
    name: requiredText(LIMITS.name),
    kind: z.enum(['loading', 'disposal']),
    radiusM: wholeNumber(10, 50_000, 'm'),
    /** A disposal site from which debris is hauled out again. */
    temporary: z.boolean(),
    /** A disposal site that closes tickets by weight. */
    weighs: z.boolean(),
    active: z.boolean(),
  }),
  debrisType: z.object({
    code: z.string().toUpperCase().pipe(requiredText(8)),
    label: requiredText(40),
    active: z.boolean(),
  }),
  member: z.object({
    displayName: requiredText(LIMITS.name),
    role: z.enum(ROLES),
    active: z.boolean(),
  }),
};

export type SetupEntity = keyof typeof SETUP_VALUES;
export type SetupValues<E extends SetupEntity> = z.infer<(typeof SETUP_VALUES)[E]>;

type Row<E extends SetupEntity> = SetupValues<E> & { id: string; version: number };
type ProjectRow<E extends SetupEntity> = Row<E> & { projectId: string };

export type Project = Row<'project'> & { shortCode: string; createdAt: number };
/** A row of its own, under the project's id, so that it is sent only when it changes. */
export type BoundaryRow = ProjectRow<'boundary'>;
export type Site = ProjectRow<'site'>;
export type DebrisType = ProjectRow<'debrisType'>;
export type Member = ProjectRow<'member'> & {
  /** Null until the invitation is redeemed. */
  userSub: string | null;
  /** Null for readers who may not see addresses. */
  email: string | null;
};

export interface SetupRows {
  project: Project;
  boundary: BoundaryRow;
  site: Site;
  debrisType: DebrisType;
  member: Member;
}

/** A project's set-up by id, deactivated rows included, since old tickets name them. */
export interface Setup {
  project: Project;
  sites: ReadonlyMap<string, Site>;
  debrisTypes: ReadonlyMap<string, DebrisType>;
  members: ReadonlyMap<string, Member>;
}

export const USUAL_DEBRIS_TYPES = [
  { code: 'VEG', label: 'Vegetative' },
  { code: 'C&D', label: 'Construction and demolition' },
  { code: 'MIXED', label: 'Mixed' },
  { code: 'WHITE', label: 'White goods' },
  { code: 'HHW', label: 'Household hazardous' },
  { code: 'SAND', label: 'Sand, soil and mud' },
];
