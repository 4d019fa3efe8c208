import type { Boundary } from '@debris/core/places/boundary';
import type { Point } from '@debris/core/places/point';
import type { MapBounds } from './map-provider';

const UNITED_STATES: MapBounds = [-125, 24, -66, 50];
/** About a kilometre. */
const LEAST_SPAN = 0.01;

type Span = [from: number, to: number];

const emptySpan = (): Span => [Infinity, -Infinity];
const lengthOf = ([from, to]: Span) => to - from;

function stretch(span: Span, value: number) {
  if (value < span[0]) span[0] = value;
  if (value > span[1]) span[1] = value;
}

function widened(span: Span): Span {
  const missing = Math.max(0, LEAST_SPAN - lengthOf(span)) / 2;
  return [span[0] - missing, span[1] + missing];
}

/** The box around everything given, across the 180th meridian where that way is shorter. */
export function boundsOf(points: readonly Point[], boundary?: Boundary | null): MapBounds {
  const [lats, lngs, eastward] = [emptySpan(), emptySpan(), emptySpan()];
  const add = (lng: number, lat: number) => {
    stretch(lats, lat);
    stretch(lngs, lng);
    stretch(eastward, lng < 0 ? lng + 360 : lng);
  };
  for (const { lng, lat } of points) add(lng, lat);
  for (const [outline = []] of boundary?.coordinates ?? []) {
    for (const corner of outline) add(corner[0], corner[1]);
  }
  if (lengthOf(lats) < 0) return UNITED_STATES;

  const crosses = lengthOf(lngs) > 180 && lengthOf(eastward) < lengthOf(lngs);
  const [west, east] = widened(crosses ? eastward : lngs);
  const [south, north] = widened(lats);
  return [west, Math.max(south, -90), east, Math.min(north, 90)];
}
