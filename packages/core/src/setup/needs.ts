import { isOutside, type Boundary } from '../places/boundary';
import { nearestCorner } from '../places/boundary-corners';
import { METRES_PER_MILE, metresBetween, type Point } from '../places/point';
import { HAULED_RULES } from '../tickets/work';
import type { Setup } from './rows';

export type Need =
  | 'boundary'
  | 'loadingSite'
  | 'disposalSite'
  | 'temporarySite'
  | 'finalSite'
  | 'debrisType'
  | 'crew';

/** What the project's kinds of work need before the first ticket, and whether each is there. */
export function projectNeeds(setup: Setup, hasBoundary: boolean): { need: Need; met: boolean }[] {
  const inUse = <T extends { active: boolean }>(rows: ReadonlyMap<string, T>) =>
    [...rows.values()].filter(({ active }) => active);
  const sites = inUse(setup.sites);
  const { work } = setup.project;
  const { load, haulOut } = HAULED_RULES;
  const needs: [need: Need, applies: boolean, met: boolean][] = [
    ['boundary', true, hasBoundary],
    ['loadingSite', work.some((kind) => kind !== 'haulOut'), sites.some(load.startsAt)],
    ['disposalSite', work.includes('load') && !work.includes('haulOut'), sites.some(load.endsAt)],
    ['temporarySite', work.includes('haulOut'), sites.some(haulOut.startsAt)],
    ['finalSite', work.includes('haulOut'), sites.some(haulOut.endsAt)],
    ['debrisType', true, inUse(setup.debrisTypes).length > 0],
    ['crew', true, inUse(setup.members).length > 1],
  ];
  return needs.filter(([, applies]) => applies).map(([need, , met]) => ({ need, met }));
}

const FARTHEST_HAUL_MILES = 200;

/** A landfill may lie outside the boundary, but one this far off has lost a digit or a minus. */
export function isFarFromProject(boundary: Boundary | null, site: Point): boolean {
  const [lng, lat] = boundary?.coordinates[0]?.[0]?.[0] ?? [site.lng, site.lat];
  const isFar = (point: Point) =>
    metresBetween(point, site) > FARTHEST_HAUL_MILES * METRES_PER_MILE;
  // Any one corner settles the usual case without a search.
  if (!boundary || !isFar({ lat, lng })) return false;
  return isOutside(boundary, site) && isFar(nearestCorner(boundary, site));
}
