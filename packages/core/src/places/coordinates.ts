import { z } from 'zod';
import { pointSchema, type Point } from './point';

type Axis = keyof Point;

const HEMISPHERES = { lat: 'NS', lng: 'EW' };
const NUMBER = String.raw`(\d+(?:[.,]\d+)?)`;
const ANGLE = new RegExp(
  String.raw`^([NSEW])? ?([+-])? ?${NUMBER}(?:[ °:-]+${NUMBER}(?:[ ':-]+${NUMBER})?)?[ °'"]*([NSEW])?$`,
);
/** A map link's pin comes first: what follows `@` is only the centre of the view. */
const IN_LINK = [/!3d(-?[\d.]+)!4d(-?[\d.]+)/, /[=@:/](-?\d+\.\d+)(?:,|%2C)\+?(-?\d+\.\d+)/i];
const LONGEST_PAIR = 100;

/** Seven decimals are a centimetre. */
export const roundDegrees = (value: number): number => Math.round(value * 1e7) / 1e7;

const plainMarks = (typed: string) =>
  typed
    .toUpperCase()
    .replace(/[−‐‑–—]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]/g, '"')
    .replace(/\s+/g, ' ')
    .trim()
    // A spreadsheet's scientific and accounting formats.
    .replace(/^-?\d\.\d+E[+-]\d+$/, (number) => Number(number).toFixed(7))
    .replace(/^\(([\d.,]+)\)$/, '-$1');

/**
 * Reads `-81.87`, `81,87 W`, `W 81° 52.2'` or `81°52'12"W`. Null if it is none of those, or names
 * the other axis. The range is not checked, so that a caller can tell swapped axes from nonsense.
 */
export function parseDegrees(typed: string, axis: Axis): number | null {
  const match = ANGLE.exec(plainMarks(typed));
  if (!match) return null;
  const [, before, sign, degrees, minutes, seconds, after] = match;
  const hemisphere = before ?? after;
  if ((before && after) || (hemisphere && !HEMISPHERES[axis].includes(hemisphere))) return null;
  const southOrWest = hemisphere === HEMISPHERES[axis][1];
  if (sign === '-' && hemisphere && !southOrWest) return null;
  const parts = [degrees, minutes, seconds].flatMap((part) =>
    part ? [Number(part.replace(',', '.'))] : [],
  );
  const wellFormed =
    parts.slice(0, -1).every(Number.isInteger) && parts.slice(1).every((n) => n < 60);
  if (!wellFormed) return null;
  const size = roundDegrees(parts.reduce((sum, part, place) => sum + part / 60 ** place, 0));
  return sign === '-' || southOrWest ? 0 - size : size;
}

function readPair(lat: string, lng: string): Point | null {
  const point = { lat: parseDegrees(lat, 'lat'), lng: parseDegrees(lng, 'lng') };
  return point.lat === null || point.lng === null ? null : { lat: point.lat, lng: point.lng };
}

/** Reads a pasted latitude and longitude, or a map link. Null unless there is exactly one reading. */
export function parsePoint(typed: string): Point | null {
  if (/^\s*(https?|geo):/i.test(typed)) {
    const [, lat = '', lng = ''] = IN_LINK.map((form) => form.exec(typed)).find(Boolean) ?? [];
    return readPair(lat, lng);
  }
  if (typed.length > LONGEST_PAIR) return null;
  const longitudeFirst = /^\W*(lon|lng)/i.test(typed);
  const text = typed.replace(/\b(lat(itude)?|lng|lon(g(itude)?)?)\b[.:=]?|[()[\]]/gi, ' ').trim();
  const readings = [...text.matchAll(/[\s,;/]+/g)].flatMap((gap) => {
    const halves = [text.slice(0, gap.index), text.slice(gap.index + gap[0].length)];
    const [first = '', second = ''] = longitudeFirst ? halves.reverse() : halves;
    // Whole degrees place nothing: `26,64` is half of a pair, not 26 north and 64 east.
    if (halves.every((half) => /^-?\d+$/.test(half))) return [];
    return readPair(first, second) ?? readPair(second, first) ?? [];
  });
  return readings.length === 1 ? (readings[0] ?? null) : null;
}

export const formatPoint = ({ lat, lng }: Point): string =>
  [lat, lng].map((value) => value.toFixed(7).replace(/0{1,3}$/, '')).join(', ');

/** With its axes swapped, a place in the Americas lands in Antarctica or beyond the pole. */
export const looksSwapped = ({ lat, lng }: Point): boolean =>
  (lat < -60 || lat > 90) && Math.abs(lat) <= 180 && Math.abs(lng) <= 90;

export const typedPointSchema = z.string().transform((typed, context) => {
  const point = parsePoint(typed);
  if (point && !looksSwapped(point) && pointSchema.safeParse(point).success) return point;
  context.addIssue(
    point && looksSwapped(point)
      ? 'Latitude and longitude look swapped'
      : 'Latitude, then longitude: 26.6406, -81.8723',
  );
  return z.NEVER;
});
