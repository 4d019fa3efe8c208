// What is probably a slip when a truck is certified. The certifier may still save it.
import { DAY } from '../time';
import { capacityOf, type Bed } from './capacity';
import { FOOT, formatLength } from './length';
import { BODY_TYPES, getNameKey, type BodyType } from './summary';
import { truckStatus, type Truck } from './truck';

interface Named {
  truckId: string;
  truckNumber: string;
  plate: string;
}

/** A second record for one truck would let it carry two open tickets. */
export function repeatWarnings(truck: Named, known: readonly Truck[]): string[] {
  const sharing = (key: 'truckNumber' | 'plate') =>
    known.find(
      ({ id, current }) =>
        id !== truck.truckId && getNameKey(current[key]) === getNameKey(truck[key]),
    )?.current;
  const [byNumber, byPlate] = [sharing('truckNumber'), sharing('plate')];
  return [
    byNumber && `Truck number ${byNumber.truckNumber} is already used by ${byNumber.contractor}.`,
    byPlate && `Plate ${byPlate.plate} is already on truck ${byPlate.truckNumber}.`,
  ].filter((warning) => warning !== undefined);
}

// Road limits are about 8.5 ft wide and 13.5 ft high, wheels included, and 53 ft for a trailer.
const WIDEST = 9 * FOOT;
const NARROWEST = 4 * FOOT;
const TALLEST = 11 * FOOT;
const LARGEST: Record<BodyType, { length: number; capacityCy: number }> = {
  dump: { length: 40 * FOOT, capacityCy: 100 },
  knuckleboom: { length: 32 * FOOT, capacityCy: 100 },
  trailer: { length: 53 * FOOT, capacityCy: 160 },
};

export function sizeWarnings(bed: Bed, bodyType: BodyType): string[] {
  const largest = LARGEST[bodyType];
  const body = `a ${BODY_TYPES[bodyType].toLowerCase()} body`;
  const shown = (length: number) => formatLength(length, bed.style);
  const capacity = capacityOf(bed);
  return [
    bed.length > largest.length && `${shown(bed.length)} is unusually long for ${body}.`,
    bed.width > WIDEST && `${shown(bed.width)} is wider than roads allow.`,
    bed.width < NARROWEST && `${shown(bed.width)} is unusually narrow.`,
    bed.width > bed.length && 'The bed is wider than it is long.',
    bed.height > TALLEST && `${shown(bed.height)} is taller than roads allow.`,
    capacity > largest.capacityCy && `${capacity} CY is unusually large for ${body}.`,
  ].filter((warning) => warning !== false);
}

const EXPIRES_SOON = 7 * DAY;

export const expiresSoon = (truck: Truck, now: number): boolean =>
  truckStatus(truck, now) === 'certified' && truck.current.expiresAt - now <= EXPIRES_SOON;
