import { isOutside, type Boundary } from '../places/boundary';
import { nearestCorner } from '../places/boundary-corners';
import { METRES_PER_MILE, metresBetween, type Point } from '../places/point';
import { HAULED_RULES, isUnitWork, type HauledWork, type Work } from '../tickets/work';
import type { Setup } from './rows';

const SITE_PREDICATES = {
  loadingSite: HAULED_RULES.load.startsAt,
  disposalSite: HAULED_RULES.load.endsAt,
  temporarySite: HAULED_RULES.haulOut.startsAt,
  finalSite: HAULED_RULES.haulOut.endsAt,
};
type SiteNeed = keyof typeof SITE_PREDICATES;

export type Need = 'boundary' | SiteNeed | 'debrisType' | 'crew';

const SITE_NEEDS_BY_WORK: Record<HauledWork, SiteNeed[]> = {
  load: ['loadingSite', 'disposalSite'],
  haulOut: ['temporarySite', 'finalSite'],
};
const UNIT_WORK_SITE_NEEDS: SiteNeed[] = ['loadingSite'];

function listSiteNeeds(projectWork: readonly Work[]): SiteNeed[] {
  const needs = new Set(
    projectWork.flatMap((work) =>
      isUnitWork(work) ? UNIT_WORK_SITE_NEEDS : SITE_NEEDS_BY_WORK[work],
    ),
  );
  // A final site also satisfies `disposalSite`.
  if (needs.has('finalSite')) needs.delete('disposalSite');
  return (Object.keys(SITE_PREDICATES) as SiteNeed[]).filter((need) => needs.has(need));
}

const listActiveRows = <Row extends { active: boolean }>(rows: ReadonlyMap<string, Row>) =>
  [...rows.values()].filter(({ active }) => active);

/** Returns the prerequisites of the project's first ticket, and whether each is met. */
export function listProjectNeeds(
  setup: Setup,
  hasBoundary: boolean,
): { need: Need; met: boolean }[] {
  const sites = listActiveRows(setup.sites);
  return [
    { need: 'boundary', met: hasBoundary },
    ...listSiteNeeds(setup.project.work).map((need) => ({
      need,
      met: sites.some(SITE_PREDICATES[need]),
    })),
    { need: 'debrisType', met: listActiveRows(setup.debrisTypes).length > 0 },
    { need: 'crew', met: listActiveRows(setup.members).length > 1 },
  ];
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
