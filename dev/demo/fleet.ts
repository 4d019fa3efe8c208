import { DEFAULT_VALIDITY_DAYS } from '@debris/core/setup/rows';
import { DAY, MINUTE } from '@debris/core/time';
import type { Bed, Shape } from '@debris/core/trucks/capacity';
import { FOOT, INCH } from '@debris/core/trucks/length';
import { summaryOf, type BodyType, type TruckSummary } from '@debris/core/trucks/summary';
import { deriveTruck } from '@debris/core/trucks/truck';
import type { Journal } from './journal';
import { ROUTES, type Route } from './routes';
import { shiftOf } from './shifts';

interface Rig {
  number: string;
  contractor: string;
  bodyType: BodyType;
  bed: Bed;
  route: Route;
  handLoaded?: true;
  noTailgate?: true;
  certifiedDaysAgo?: number;
  /** It has stood idle since this many days ago. */
  lastWorked?: number;
  revokedFor?: string;
}

export type FleetTruck = Rig & { summary: TruckSummary };

const bed = (length: number, width: number, height: number, more: Partial<Bed> = {}): Bed => ({
  style: 'feet',
  length: length * FOOT,
  width: width * FOOT,
  height: height * FOOT,
  shapes: [],
  deduction: 0,
  ...more,
});

const inches = (length: number, width: number, height: number) => ({
  length: length * INCH,
  width: width * INCH,
  height: height * INCH,
});
const SIDEBOARDS: Shape = {
  name: 'Sideboards',
  form: 'box',
  effect: 'add',
  ...inches(360, 96, 16),
};
const DOG_BOX: Shape = { name: 'Dog box', form: 'box', effect: 'subtract', ...inches(24, 24, 60) };
const SLOPE: Shape = {
  name: 'Sloped front',
  form: 'wedge',
  effect: 'subtract',
  ...inches(36, 96, 48),
};
const shaped = (...shapes: Shape[]): Partial<Bed> => ({ style: 'feetAndInches', shapes });

const ownedBy =
  (contractor: string) =>
  (number: string, bodyType: BodyType, size: Bed, route: Route, more: Partial<Rig> = {}): Rig => ({
    number,
    contractor,
    bodyType,
    bed: size,
    route,
    ...more,
  });
const prime = ownedBy('Prime Hauling');
const sub = ownedBy('Sabal Grapple');
const longHaul = ownedBy('Long Haul Transfer');

const RIGS = [
  prime('101', 'dump', bed(18, 8, 5, { deduction: 200 }), ROUTES.downtown),
  prime('102', 'knuckleboom', bed(22.5, 8, 8), ROUTES.downtown),
  prime('103', 'knuckleboom', bed(24, 8, 7.5, shaped(SLOPE)), ROUTES.downtown),
  prime('104', 'trailer', bed(30, 8, 6, shaped(SIDEBOARDS)), ROUTES.bayshore),
  prime('105', 'dump', bed(20, 7.5, 6, shaped(DOG_BOX)), ROUTES.bayshore),
  sub('201', 'knuckleboom', bed(22, 8, 7), ROUTES.groves),
  sub('202', 'dump', bed(17, 7.5, 4.5), ROUTES.northside, { noTailgate: true }),
  sub('203', 'trailer', bed(14, 6.5, 3), ROUTES.northside, { handLoaded: true }),
  sub('204', 'knuckleboom', bed(23, 8, 7.5), ROUTES.northside, { certifiedDaysAgo: 86 }),
  sub('205', 'dump', bed(18, 7.5, 6), ROUTES.groves, { certifiedDaysAgo: 92, lastWorked: 3 }),
  sub('206', 'trailer', bed(26, 8, 6), ROUTES.bayshore, {
    lastWorked: 4,
    revokedFor: 'Sideboards were removed after measuring',
  }),
  longHaul('301', 'trailer', bed(45, 8, 8), ROUTES.mulch),
  longHaul('302', 'trailer', bed(40, 8, 7), ROUTES.landfill),
];

function certify(journal: Journal, rig: Rig, index: number): FleetTruck {
  const truckId = journal.newId();
  const at = shiftOf(journal, rig.certifiedDaysAgo ?? 7).from + (index + 1) * 25 * MINUTE;
  const certified = journal.record('Certifier', at, {
    type: 'certified',
    truckId,
    contractor: rig.contractor,
    truckNumber: rig.number,
    plate: `DMO ${journal.between(1000, 9999)}`,
    driverName: `Driver ${index + 1}`,
    bodyType: rig.bodyType,
    bed: rig.bed,
    handLoaded: rig.handLoaded ?? false,
    noTailgate: rig.noTailgate ?? false,
    photoIds: [journal.photograph('emptyTruck', `Truck ${rig.number}`)],
    validityDays: DEFAULT_VALIDITY_DAYS,
    lifts: [],
  });
  const tagUid = `04${truckId.slice(-12).toUpperCase()}`;
  journal.record('Certifier', at + MINUTE, { type: 'tagBound', truckId, tagUid });
  journal.record('Certifier', at + 2 * MINUTE, {
    type: 'placardPrinted',
    truckId,
    certificationId: certified.id,
  });
  if (rig.revokedFor) {
    const nextMorning = shiftOf(journal, rig.lastWorked ?? 0).from + DAY;
    journal.record('Admin', nextMorning, { type: 'revoked', truckId, reason: rig.revokedFor });
  }
  return { ...rig, summary: summaryOf(deriveTruck([certified])!.current) };
}

export const certifyFleet = (journal: Journal): FleetTruck[] =>
  RIGS.map((rig, index) => certify(journal, rig, index));
