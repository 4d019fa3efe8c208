import type { CloseEntry } from '@debris/client/scan/create-scan';
import type { Route } from '@debris/core/scan/route';
import { ticketNoOf } from '@debris/core/tickets/ticket-id';
import { DUMP, LANDFILL } from '../support/county';
import { positionAt } from '../support/facts';
import { workFor } from '../support/phone-work';
import type { Chance } from './chance';
import type { Papers } from './curb';
import type { Day } from './day';
import type { Monitor } from './monitor';
import type { Truck } from './truck';

interface Arrival {
  tower: Monitor;
  truck: Truck;
  papers: Papers;
  site: 'dump' | 'landfill';
  measure: CloseEntry['measure'];
  /** What the monitor tries first. */
  by: 'tag' | 'paper' | 'typing';
}

/** Finds the ticket and closes it. Null if the phone knows it to be closed already. */
export function closeAtTower(day: Day, chance: Chance, arrival: Arrival): Promise<string | null> {
  const { tower, truck, papers, site, measure, by } = arrival;
  const { phone } = tower;
  const { tap, scan } = workFor(day.crew);
  const factId = chance.uuid();
  const matchesPaper = (route: Route) =>
    (route.to === 'closeTicket' || route.to === 'ticket') &&
    ticketNoOf(day.crew.shortCode, route.ticketId) === papers.ticketNo;

  async function identify(): Promise<Route> {
    if (by === 'tag') {
      const route = await tap(phone, truck.tag);
      if (matchesPaper(route)) return route;
      day.tagMisses.push(`${tower.name} with the tag of truck ${truck.number}: ${route.to}`);
    }
    if (papers.loadCopy && by !== 'typing') return scan(phone, papers.loadCopy);
    const route = scan(phone, papers.ticketNo.toLowerCase());
    return route.to === 'needTruck' ? scan(phone, truck.placard, route) : route;
  }

  return tower.use(async (client) => {
    const listed = client.data.tickets().find(({ closeId }) => closeId === factId);
    if (listed) return listed.id;
    const route = await identify();
    if (!matchesPaper(route)) throw new Error(`${papers.ticketNo} led to ${JSON.stringify(route)}`);
    if (route.to !== 'closeTicket') return null;
    const saving = await client.scan.close(factId, {
      ...route,
      siteId: day.crew.siteIds[site],
      position: positionAt(site === 'dump' ? DUMP : LANDFILL),
      outOfBoundary: false,
      measure,
    });
    return saving.to === 'saved' ? saving.ticketId : null;
  });
}
