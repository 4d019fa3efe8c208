import type { Point } from '@debris/core/places/point';
import { colors } from '../../kit/theme';
import type { MapLine } from '../../map/map-provider';

const METRES_PER_DEGREE = 111_195;
const SIDES = 48;

/** The edge of the ground that counts as at a site. */
export function siteCircle({ lat, lng, radiusM }: Point & { radiusM: number }): MapLine {
  const north = radiusM / METRES_PER_DEGREE;
  const east = north / Math.cos((lat * Math.PI) / 180);
  const points = Array.from({ length: SIDES + 1 }, (_, side) => {
    const turn = (2 * Math.PI * side) / SIDES;
    return { lat: lat + north * Math.sin(turn), lng: lng + east * Math.cos(turn) };
  });
  return { points, color: colors.softInk };
}
