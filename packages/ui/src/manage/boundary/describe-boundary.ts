import { formatDecimal } from '@debris/core/input/decimal';
import type { Boundary } from '@debris/core/places/boundary';
import { squareMilesOf } from '@debris/core/places/boundary-shapes';
import { counted } from '../../kit/counted';

export function formatSquareMiles(squareMiles: number): string {
  const decimals = squareMiles < 1 ? 2 : squareMiles < 100 ? 1 : 0;
  return `${formatDecimal(Math.round(squareMiles * 10 ** decimals), decimals)} sq mi`;
}

export function describeBoundary({ coordinates }: Boundary): string {
  const holes = coordinates.flat().length - coordinates.length;
  return [
    formatSquareMiles(squareMilesOf(coordinates)),
    coordinates.length > 1 && counted(coordinates.length, 'part'),
    holes > 0 && counted(holes, 'hole'),
  ]
    .filter(Boolean)
    .join(' · ');
}
