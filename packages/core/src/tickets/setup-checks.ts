import type { FactBody } from '../facts/fact';
import type { Finding } from '../findings/finding';
import type { Position } from '../places/gps';
import { metresBetween } from '../places/point';
import type { Project, Setup, Site } from '../setup/rows';
import { UNIT_RULES, type UnitWork } from './work';

export function minimumSizeIn(project: Project, work: UnitWork): number {
  return project.minimumSizesIn[work] ?? UNIT_RULES[work].size?.usualMinimumIn ?? 0;
}

export function isAwayFrom(site: Site, position: Position): boolean {
  return metresBetween(site, position) > site.radiusM + (position.accuracyM ?? 0);
}

/**
 * Findings that depend on set-up which may change later. The server marks them on the receipt, so
 * moving a site or a size limit leaves old tickets as they were.
 */
export function checkAgainstSetup(
  fact: FactBody,
  { project, sites }: Pick<Setup, 'project' | 'sites'>,
): Finding[] {
  if (fact.type === 'closed') {
    const site = sites.get(fact.siteId);
    return site && fact.position && isAwayFrom(site, fact.position)
      ? [`awayFromSite:${site.id}`]
      : [];
  }
  if (fact.type === 'opened' && 'measure' in fact.job) {
    const { sizeIn } = fact.job.measure;
    return sizeIn !== null && sizeIn < minimumSizeIn(project, fact.job.work) ? ['undersize'] : [];
  }
  return [];
}
