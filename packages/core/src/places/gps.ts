import { z } from 'zod';
import { instant } from '../input/fields';
import { SECOND } from '../time';
import { pointSchema, type Point } from './point';

export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'servicesOff';

/** A reading as the system gives it. Systems report unknown accuracy as null, 0 or negative. */
export interface Fix extends Point {
  accuracyM: number | null;
  /** By the phone's own clock. */
  at: number;
  mocked: boolean;
}

/** Where a fact was recorded. */
export const positionSchema = pointSchema.extend({
  accuracyM: z.number().positive().max(1e8).nullable(),
  at: instant,
  mocked: z.literal(true).optional(),
  approximate: z.literal(true).optional(),
});
export type Position = z.infer<typeof positionSchema>;

const WEAK_ABOVE_M = 50;
const STALE_AFTER = 30 * SECOND;
const WAIT_FOR_FIX = 15 * SECOND;

export type Gps =
  | { state: 'denied' | 'servicesOff' | 'searching' | 'noFix' | 'stale'; position: null }
  | { state: 'mocked' | 'approximate' | 'weak' | 'good'; position: Position };

export interface GpsWatch {
  /** Null until the system has answered. */
  access: LocationAccess | null;
  fix: Fix | null;
  startedAt: number;
}

/** Six decimals are a tenth of a metre. */
const degrees = (value: number) => Math.round(value * 1e6) / 1e6;

/** `now` is by the phone's own clock, like the times in `watch`. */
export function judgeGps({ access, fix, startedAt }: GpsWatch, now: number): Gps {
  if (access === 'denied' || access === 'servicesOff') return { state: access, position: null };
  if (access === null) return { state: 'searching', position: null };
  if (fix === null || now - fix.at > STALE_AFTER) {
    if (now - startedAt < WAIT_FOR_FIX) return { state: 'searching', position: null };
    return { state: fix ? 'stale' : 'noFix', position: null };
  }
  const accuracyM = fix.accuracyM && fix.accuracyM > 0 ? Math.ceil(fix.accuracyM * 10) / 10 : null;
  const position: Position = {
    lat: degrees(fix.lat),
    lng: degrees(fix.lng),
    accuracyM,
    at: Math.round(fix.at),
    ...(fix.mocked && { mocked: true }),
    ...(access === 'approximate' && { approximate: true }),
  };
  if (fix.mocked) return { state: 'mocked', position };
  if (access === 'approximate') return { state: 'approximate', position };
  return { state: accuracyM === null || accuracyM > WEAK_ABOVE_M ? 'weak' : 'good', position };
}
