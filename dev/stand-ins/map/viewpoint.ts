import type { Point } from '@debris/core/places/point';
import type { MapBounds } from '@debris/ui/map/map-provider';

export interface Size {
  width: number;
  height: number;
}

/** A flat view of a county-sized patch of the earth. */
export interface Viewpoint extends Size {
  centre: Point;
  /** Screen points to a degree of latitude. */
  scale: number;
}

const MARGIN = 0.88;
const SMALLEST_SPAN = 0.002;

const squeezeAt = (lat: number) => Math.cos((lat * Math.PI) / 180);
const wrap = (degrees: number) => degrees - 360 * Math.round(degrees / 360);

export function fit([west, south, east, north]: MapBounds, { width, height }: Size): Viewpoint {
  const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const across = Math.max(east - west, SMALLEST_SPAN) * squeezeAt(centre.lat);
  const down = Math.max(north - south, SMALLEST_SPAN);
  return { width, height, centre, scale: MARGIN * Math.min(width / across, height / down) };
}

export function toScreen({ width, height, centre, scale }: Viewpoint, { lat, lng }: Point) {
  return {
    x: width / 2 + wrap(lng - centre.lng) * scale * squeezeAt(centre.lat),
    y: height / 2 - (lat - centre.lat) * scale,
  };
}

export function toPoint({ width, height, centre, scale }: Viewpoint, x: number, y: number): Point {
  return {
    lat: centre.lat - (y - height / 2) / scale,
    lng: wrap(centre.lng + (x - width / 2) / (scale * squeezeAt(centre.lat))),
  };
}
