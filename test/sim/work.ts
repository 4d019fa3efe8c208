import { UNIT_WORK } from '@debris/core/tickets/work';
import { MINUTE } from '@debris/core/time';
import { workFor } from '../support/phone-work';
import { cubicYards, stumpYards, tons } from './arithmetic';
import type { Chance } from './chance';
import { loadAtCurb, updateTag } from './curb';
import type { Day } from './day';
import type { Staff } from './monitor';
import { closeAtTower } from './tower';
import { certify, type Truck } from './truck';

const minutes = (chance: Chance, least: number, most: number) =>
  chance.between(least * MINUTE, most * MINUTE);

function observe(chance: Chance, { body }: Truck, weighed: boolean) {
  if (!weighed) {
    const percentFull = 5 * chance.between(0, 20);
    return {
      measure: { by: 'volume', percentFull },
      quantity: cubicYards(body, percentFull),
    } as const;
  }
  const [grossLb, tareLb] = [chance.between(30_001, 80_000), chance.between(15_000, 30_000)];
  const measure = { by: 'weight', grossLb, tareLb, receiptNo: `R${grossLb}` } as const;
  return { measure, quantity: tons(grossLb, tareLb) };
}

async function makeTrip(day: Day, chance: Chance, staff: Staff, truck: Truck, address: string) {
  const [loader, tower] = [chance.pick(staff.loaders), chance.pick(staff.towers)];
  const work = chance.odds(0.3) ? 'haulOut' : 'load';
  const loaded = await loadAtCurb(day, chance, { loader, truck, work, address });
  if (!loaded) return;
  const loadAt = day.world.clock.now();
  await day.sleep(minutes(chance, 7, 9));

  const weighed = chance.odds(0.3);
  const { measure, quantity } = observe(chance, truck, weighed);
  const site = weighed || work === 'haulOut' ? 'landfill' : 'dump';
  const by = chance.pick(['tag', 'tag', 'paper', 'paper', 'typing'] as const);
  const arrival = { tower, truck, papers: loaded.papers, site, measure, by } as const;
  const ticketId = await closeAtTower(day, chance, arrival);
  if (!ticketId) throw new Error(`${tower.name} could not close the load from ${address}`);
  day.log(`${tower.name} closes the load from ${address}, by ${by}`);
  day.jobs.push({
    address,
    kind: weighed ? `${work}ByWeight` : work,
    truckNumber: truck.number,
    loadBy: loader.memberId,
    loadAt,
    closeBy: tower.memberId,
    quantity,
    photoIds: loaded.photoIds,
    remeasured: truck.remeasured,
  });
  const finalCopy = await tower.print(({ printing }) => printing.printTicket(ticketId));
  truck.finalCopy = finalCopy ?? truck.finalCopy;
  await updateTag(day, chance, tower, truck, ticketId);

  // Which close came first cannot be known once a clock has been changed unseen.
  if (day.faults.has('changedClocks') || !chance.odds(0.1)) return;
  await day.sleep(minutes(chance, 2, 3));
  day.log(`the driver shows the paper from ${address} again`);
  const again = { ...observe(chance, truck, weighed), tower: chance.pick(staff.towers) };
  await closeAtTower(day, chance, { ...arrival, ...again, by: 'paper' });
}

/** One truck's day. */
export async function haul(day: Day, chance: Chance, staff: Staff, number: string): Promise<void> {
  await day.sleep(minutes(chance, 1, 4));
  let truck = await certify(staff.certifier, chance, number);
  for (let trip = 1, trips = chance.between(3, 4); trip <= trips; trip++) {
    await day.sleep(minutes(chance, 4, 5));
    await makeTrip(day, chance, staff, truck, `${trip} Route ${number}`);
    if (chance.odds(0.08) && !day.faults.has('changedClocks')) {
      day.log(`truck ${number} is measured again`);
      truck = await certify(staff.certifier, chance, number, truck);
    }
  }
}

/** A crew that does one job of each kind that needs no truck. */
export async function doUnitWork(day: Day, chance: Chance, { loaders }: Staff): Promise<void> {
  for (const work of UNIT_WORK) {
    await day.sleep(minutes(chance, 3, 12));
    const loader = chance.pick(loaders);
    const [factId, address] = [chance.uuid(), `1 ${work} Lane`];
    const sizeIn = work === 'whiteGoods' ? null : chance.between(25, 90);
    const count = work === 'whiteGoods' || work === 'hanger' ? chance.between(1, 9) : 1;
    const take = async () => (await loader.use(({ photos }) => photos.take()))!;
    const [beforePhotoId, afterPhotoId] = [await take(), await take()];
    const measure = { by: 'unit', sizeIn, count } as const;
    const job = {
      work,
      contractor: 'Gulf Hauling',
      crew: 'Crew 1',
      measure,
      beforePhotoId,
      afterPhotoId,
    };
    // After a kill the form returns with the same id, and the monitor simply saves again.
    await loader.use(({ scan }) =>
      scan.openUnit(factId, { ...workFor(day.crew).atCurb, job, address }),
    );
    day.log(`${loader.name} completes the job at ${address}`);
    day.jobs.push({
      address,
      kind: work,
      truckNumber: null,
      loadBy: loader.memberId,
      loadAt: day.world.clock.now(),
      closeBy: loader.memberId,
      quantity: {
        leaner: 100,
        hanger: 100,
        stump: stumpYards(sizeIn ?? 0),
        whiteGoods: 100 * count,
      }[work],
      photoIds: [beforePhotoId, afterPhotoId],
    });
  }
}

/** An admin who voids one finished ticket, if any has reached the office. */
export async function voidOne(day: Day, chance: Chance, { admin }: Staff): Promise<void> {
  await day.sleep(minutes(chance, 25, 45));
  const closed = await admin.use(async ({ data }) =>
    data.tickets().filter((t) => t.status === 'closed'),
  );
  const job = day.jobs.find(({ address }) => closed.some((ticket) => ticket.address === address));
  const ticketId = closed.find(({ address }) => address === job?.address)?.id;
  if (!job || !ticketId) return;
  const factId = chance.uuid();
  await admin.use(({ recorder }) =>
    recorder.record(factId, { type: 'voided', ticketId, reason: 'Private road' }),
  );
  day.log(`${admin.name} voids the ticket from ${job.address}`);
  job.voided = true;
}
