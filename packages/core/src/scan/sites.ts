import type { Position } from '../places/gps';
import { nearestFirst } from '../places/point';
import type { Setup, Site } from '../setup/rows';
import { isAwayFrom } from '../tickets/setup-checks';
import { isPayable, type Ticket } from '../tickets/ticket';
import { HAULED_RULES, HAULED_WORK, type HauledWork, type Kind } from '../tickets/work';

/** The active sites that fit, nearest first, or by name without a position. */
export function sitesFor(
  setup: Pick<Setup, 'sites'>,
  fits: (site: Site) => boolean,
  position: Position | null,
): Site[] {
  const sites = [...setup.sites.values()].filter((site) => site.active && fits(site));
  return position
    ? nearestFirst(sites, position)
    : sites.sort((a, b) => a.name.localeCompare(b.name));
}

interface Clues {
  chosenId: string | null;
  lastUsedId: string | undefined;
  position: Position | null;
}

/** `sites` come from `sitesFor`. With nothing to go by, none is picked. */
export function pickSite(sites: Site[], { chosenId, lastUsedId, position }: Clues): Site | null {
  const withId = (id: string | null | undefined) => sites.find((site) => site.id === id);
  const likely = position || sites.length === 1 ? sites[0] : withId(lastUsedId);
  return withId(chosenId) ?? likely ?? null;
}

/** The nearest site of those that the monitor is standing in. */
export function siteAround(
  setup: Pick<Setup, 'sites'>,
  fits: (site: Site) => boolean,
  position: Position | null,
): Site | undefined {
  if (!position) return undefined;
  return sitesFor(setup, fits, position).find((site) => !isAwayFrom(site, position));
}

export const hauledWorkOf = ({ project }: Pick<Setup, 'project'>): HauledWork[] =>
  HAULED_WORK.filter((work) => project.work.includes(work));

/** A truck that is loaded inside a temporary site is hauling out of it. */
export function likelyWork(
  setup: Pick<Setup, 'project' | 'sites'>,
  position: Position | null,
): HauledWork {
  const offered = hauledWorkOf(setup);
  const haulsOut =
    offered.includes('haulOut') && siteAround(setup, HAULED_RULES.haulOut.startsAt, position);
  return haulsOut ? 'haulOut' : (offered[0] ?? 'load');
}

export interface SiteTotal {
  kind: Kind;
  held: boolean;
  loads: number;
  quantity: number;
}

/** What a site took in. Without signal every load is held, so those are summed too, apart. */
export function siteTotals(
  tickets: readonly Ticket[],
  siteId: string,
  { from, to }: { from: number; to: number },
): SiteTotal[] {
  const totals = new Map<string, SiteTotal>();
  for (const ticket of tickets) {
    const { kind, at, status, disposalSiteId } = ticket;
    if (disposalSiteId !== siteId || status !== 'closed' || at < from || at >= to) continue;
    const held = !isPayable(ticket);
    const total = totals.get(`${held} ${kind}`) ?? { kind, held, loads: 0, quantity: 0 };
    total.loads += 1;
    total.quantity += ticket.quantity ?? 0;
    totals.set(`${held} ${kind}`, total);
  }
  return [...totals.values()].sort((a, b) => Number(a.held) - Number(b.held));
}
