import { ROLE_LABELS, type Role } from '@debris/core/permissions';
import { KINDS, type Kind } from '@debris/core/tickets/work';

/** `eventName` becomes `event name`. */
export const spaced = (name: string): string => name.replace(/[A-Z]/g, ' $&').toLowerCase();

const capitalised = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);

function plainly(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return value.toLocaleString('en-US', { maximumFractionDigits: 7 });
  if (Array.isArray(value)) return value.map(plainly).join(', ');
  if (typeof value !== 'object' || value === null) return String(value ?? '');
  return Object.entries(value)
    .map(([field, part]) => `${labelOf(field)}: ${wordsFor(field, part)}`)
    .join('; ');
}

/** Only the fields whose names or values do not read well as they are. */
const FIELDS: Record<string, { label?: string; words?(value: never): string }> = {
  displayName: { label: 'Name' },
  email: { label: 'E-mail' },
  role: { words: (role: Role) => ROLE_LABELS[role] },
  label: { label: 'Name' },
  status: { words: (status: string) => capitalised(status) },
  kind: { words: (kind: string) => capitalised(kind) },
  timeZone: { words: (zone: string) => zone.replaceAll('_', ' ') },
  disasterNo: { label: 'Disaster number' },
  contractNo: { label: 'Contract number' },
  certValidityDays: { label: 'Certification validity', words: (days: number) => `${days} days` },
  work: {
    label: 'Kinds of work',
    words: (work: Kind[]) => work.map((kind) => KINDS[kind].label).join(', '),
  },
  minimumSizesIn: {
    label: 'Minimum sizes',
    words: (sizes: Record<Kind, number>) =>
      Object.entries(sizes)
        .map(([kind, inches]) => `${KINDS[kind as Kind].label} ${inches} in`)
        .sort()
        .join(', ') || 'The usual',
  },
  lat: { label: 'Latitude' },
  lng: { label: 'Longitude' },
  radiusM: { label: 'Radius', words: (metres: number) => `${plainly(metres)} m` },
  temporary: { label: 'Temporary site' },
  weighs: { label: 'Weighs loads' },
};

export function labelOf(field: string): string {
  return FIELDS[field]?.label ?? capitalised(spaced(field).trim());
}

export function wordsFor(field: string, value: unknown): string {
  if (value === null || value === undefined) return 'None';
  return (FIELDS[field]?.words ?? plainly)(value as never) || 'None';
}
