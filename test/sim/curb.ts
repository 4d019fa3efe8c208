import type { Client } from '@debris/client/client';
import type { HauledWork } from '@debris/core/tickets/work';
import { CURB, DUMP } from '../support/county';
import { positionAt } from '../support/facts';
import { workFor } from '../support/phone-work';
import type { Chance } from './chance';
import type { Day } from './day';
import type { Monitor } from './monitor';
import type { Truck } from './truck';

/** What the driver holds on the way to the tower. If the printer failed, the number is handwritten. */
export interface Papers {
  ticketNo: string;
  loadCopy: string | null;
}

interface Loading {
  loader: Monitor;
  truck: Truck;
  work: HauledWork;
  address: string;
}

/** Follows the app's advice from the tap to a saved ticket. Null if the truck is sent away empty. */
export async function loadAtCurb(
  day: Day,
  chance: Chance,
  { loader, truck, work, address }: Loading,
) {
  const { tap, scan, atCurb } = workFor(day.crew);
  const factId = chance.uuid();
  const photoId = chance.odds(0.3) ? (await loader.use(({ photos }) => photos.take()))! : undefined;

  async function identify(client: Client) {
    let route = await tap(loader.phone, truck.tag);
    if (route.to === 'repairTag')
      route = client.scan.resolve({ is: 'truck', truckId: route.truckId });
    if (route.to === 'needPlacard' || route.to === 'unknownTag')
      route = scan(loader.phone, truck.placard);
    if (route.to === 'blocked' && truck.finalCopy) route = scan(loader.phone, truck.finalCopy);
    return route;
  }

  const ticketId = await loader.use(async (client) => {
    // After a kill, the monitor looks in the list before writing the ticket again.
    const listed = client.data.tickets().find((ticket) => ticket.address === address);
    if (listed) return listed.id;
    const route = await identify(client);
    if (route.to !== 'newTicket') day.refusals.push(`${loader.name} at ${address}: ${route.to}`);
    if (route.to !== 'newTicket' && route.to !== 'blocked') return null;
    const saving = await client.scan.openLoad(factId, {
      ...atCurb,
      truckId: route.to === 'blocked' ? route.truckId : route.truck.truckId,
      backEmpty: route.to === 'blocked' ? { ticketId: route.ticketId, reason: 'Empty' } : undefined,
      siteId: work === 'load' ? day.crew.siteIds.curb : day.crew.siteIds.dump,
      position: positionAt(work === 'load' ? CURB : DUMP),
      work,
      address,
      photoId,
    });
    return saving.to === 'saved' ? saving.ticketId : null;
  });
  if (!ticketId) return null;

  day.log(`${loader.name} loads truck ${truck.number} at ${address}`);
  const papers: Papers = {
    ticketNo: await loader.use(async ({ data }) => data.ticket(ticketId)!.ticketNo),
    loadCopy: await loader.print(({ printing }) => printing.printTicket(ticketId)),
  };
  await updateTag(day, chance, loader, truck, ticketId);
  return { papers, photoIds: photoId ? [photoId] : [] };
}

/** Where tags are unreliable, a driver sometimes leaves before the first try, or before the second. */
export async function updateTag(
  day: Day,
  chance: Chance,
  monitor: Monitor,
  { tag }: Truck,
  ticketId: string,
) {
  let tries = day.faults.has('tornTags') ? chance.pick([0, 1, 1, 2, 2, 2]) : 1;
  while (tries-- > 0) if (await monitor.writeTag(tag, ({ tags }) => tags.update(ticketId))) return;
}
