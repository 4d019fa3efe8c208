import { formatDecimal } from '@debris/core/input/decimal';
import { DAY, HOUR, MINUTE } from '@debris/core/time';
import { counted } from '../kit/counted';

export function ago(at: number, now: number): string {
  const age = now - at;
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < 2 * DAY) return `${Math.floor(age / HOUR)} h ago`;
  return `${Math.floor(age / DAY)} days ago`;
}

interface Unsent {
  pending: number;
  photos: number;
  lastSuccessAt: number | null;
}

/** Null when the server has everything. */
export function unsentText({ pending, photos, lastSuccessAt }: Unsent, now: number): string | null {
  if (pending + photos === 0) return null;
  const what = pending > 0 ? formatDecimal(pending, 0) : counted(photos, 'photo');
  const last = lastSuccessAt === null ? '' : ` · last sent ${ago(lastSuccessAt, now)}`;
  return `${what} saved on this phone${last}`;
}
