import { formatDecimal } from '../input/decimal';
import type { Point } from '../places/point';
import { reductionsOf } from '../trucks/reductions';
import type { Rating } from '../trucks/truck';
import type { Measure } from './measure';
import { isUnitWork, UNIT_RULES, type Work } from './work';

/** Monitors type either `7` or `Crew 7`; both give `Crew 7`. */
export const formatCrew = (crew: string): string =>
  /\bcrew\b/i.test(crew) ? crew : `Crew ${crew}`;

export function positionText({ lat, lng }: Point, accuracyM: number | null): string {
  const accuracy = accuracyM === null ? '' : ` ±${Math.ceil(accuracyM)} m`;
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}${accuracy}`;
}

export function measureText(measure: Measure, work: Work): string {
  switch (measure.by) {
    case 'volume':
      return `${measure.percentFull}% full`;
    case 'weight': {
      const [gross, tare] = [measure.grossLb, measure.tareLb].map((lb) => formatDecimal(lb, 0));
      return `Gross ${gross} lb, tare ${tare} lb, receipt ${measure.receiptNo}`;
    }
    case 'unit': {
      const rule = isUnitWork(work) ? UNIT_RULES[work] : null;
      const size = measure.sizeIn !== null && `${rule?.size?.label ?? 'Size'} ${measure.sizeIn} in`;
      const count = rule?.count && `${rule.count.label}: ${measure.count}`;
      return [size, count].filter(Boolean).join(' · ');
    }
  }
}

export function ratingText(rating: Rating): string {
  const reductions = reductionsOf(rating).map((r) => `${r.label.toLowerCase()} (${r.percent}%)`);
  return [`${rating.capacityCy} CY`, ...reductions].join(', ');
}
