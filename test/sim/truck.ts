import { createTag, type SimulatedTag } from '../../dev/stand-ins/nfc/simulated-tag';
import { bedOf } from '../support/facts';
import type { Body } from './arithmetic';
import type { Chance } from './chance';
import type { Monitor } from './monitor';

/** A truck, and all that it carries from one phone to the next. */
export interface Truck {
  id: string;
  number: string;
  body: Body;
  remeasured: boolean;
  tag: SimulatedTag;
  placard: string;
  finalCopy: string | null;
}

/** Certifies a new truck, or the same one with another body. It leaves with a tag and a placard. */
export async function certify(
  certifier: Monitor,
  chance: Chance,
  number: string,
  was?: Truck,
): Promise<Truck> {
  const truckId = was?.id ?? chance.uuid();
  const tag = was?.tag ?? createTag({ uid: truckId.slice(-12).toUpperCase() });
  const body: Body = {
    sides: [chance.between(120, 400), chance.between(60, 85), chance.between(30, 95)],
    deductionCy: chance.between(0, 3),
    handLoaded: chance.odds(0.2),
    noTailgate: chance.odds(0.2),
  };
  const { sides, deductionCy, ...reductions } = body;
  const factId = chance.uuid();
  await certifier.use(async ({ recorder, photos }) =>
    recorder.record(factId, {
      type: 'certified',
      truckId,
      contractor: 'Gulf Hauling',
      truckNumber: number,
      plate: `FL ${number}`,
      driverName: `Driver ${number}`,
      bodyType: 'dump',
      bed: bedOf(sides[0] / 10, sides[1] / 10, sides[2] / 10, deductionCy),
      ...reductions,
      photoIds: [(await photos.take())!],
      validityDays: 90,
      lifts: [],
    }),
  );

  let placard: string | null = null;
  let bound = was !== undefined;
  for (let tries = 0; !placard || !bound; tries++) {
    if (tries > 50) throw new Error(`Truck ${number} got no tag or placard`);
    bound ||= await certifier.writeTag(tag, ({ tags }) => tags.bind(truckId));
    placard ??= await certifier.print(({ printing }) => printing.printPlacard(truckId));
  }
  const finalCopy = was?.finalCopy ?? null;
  return { id: truckId, number, body, remeasured: was !== undefined, tag, placard, finalCopy };
}
