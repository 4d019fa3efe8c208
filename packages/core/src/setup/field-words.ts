import { ROLE_LABELS, type Role } from '../permissions';
import { KINDS, type Work } from '../tickets/work';
import type { SetupEntity, SetupValues } from './rows';

export type SetupField = { [E in SetupEntity]: keyof SetupValues<E> }[SetupEntity];

/** What forms, messages and the change log call each value of the set-up. */
export const FIELD_LABELS: Record<SetupField | 'email', string> = {
  name: 'Name',
  eventName: 'Event name',
  timeZone: 'Time zone',
  applicant: 'Applicant',
  disasterNo: 'Disaster number',
  contractNo: 'Contract number',
  certValidityDays: 'Certification validity',
  status: 'Status',
  work: 'Kinds of work',
  minimumSizesIn: 'Smallest sizes',
  geometry: 'Boundary',
  kind: 'Kind',
  lat: 'Latitude',
  lng: 'Longitude',
  radiusM: 'Radius',
  temporary: 'Temporary site',
  weighs: 'Has a scale',
  active: 'In use',
  code: 'Code',
  label: 'Name',
  displayName: 'Name',
  role: 'Role',
  email: 'E-mail',
};

/** `debrisType` becomes `Debris type`. */
function spelledOut(name: string): string {
  return name.charAt(0).toUpperCase() + name.slice(1).replace(/[A-Z]/g, ' $&').toLowerCase();
}

function plainly(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return value.toLocaleString('en-US', { maximumFractionDigits: 7 });
  if (Array.isArray(value)) return value.map(plainly).join(', ');
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  return Object.entries(value)
    .map(([field, part]) => `${labelOf(field)}: ${wordsFor(field, part)}`)
    .join('; ');
}

const kindInWords = (kind: string) => KINDS[kind as Work]?.label ?? spelledOut(kind);

/** Only the values that do not read well as they are. */
const WORDS: Record<string, (value: never) => string> = {
  role: (role: Role) => ROLE_LABELS[role],
  status: spelledOut,
  kind: kindInWords,
  timeZone: (zone: string) => zone.replaceAll('_', ' '),
  certValidityDays: (days: number) => `${days} days`,
  radiusM: (metres: number) => `${plainly(metres)} m`,
  work: (work: Work[]) => work.map(kindInWords).join(', '),
  minimumSizesIn: (sizes: Record<Work, number>) =>
    Object.entries(sizes)
      .map(([work, inches]) => `${kindInWords(work)} ${inches} in`)
      .sort()
      .join(', ') || 'The usual',
};

export function labelOf(field: string): string {
  return FIELD_LABELS[field as SetupField] ?? spelledOut(field);
}

export function wordsFor(field: string, value: unknown): string {
  if (value === null || value === undefined) return 'None';
  return (WORDS[field] ?? plainly)(value as never) || 'None';
}
