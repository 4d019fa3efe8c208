import { formatDecimal } from '@debris/core/input/decimal';
import type { Setup, SetupValues, Site } from '@debris/core/setup/rows';
import { counted } from '../../kit/counted';

export const sitesInUse = ({ sites }: Setup): Site[] =>
  [...sites.values()].filter(({ active }) => active);

export function describeSite({ kind, temporary, weighs, radiusM }: SetupValues<'site'>): string {
  const disposal = temporary ? 'Temporary disposal' : 'Final disposal';
  return [
    kind === 'loading' ? 'Loading' : disposal,
    weighs && 'Scale',
    `${formatDecimal(radiusM, 0)} m`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export const farWarning = (sites: number) => ({
  title: `${sites === 1 ? 'A site is' : `${counted(sites, 'site')} are`} far from the project`,
  message: 'Check the coordinates. A longitude in the Americas needs a minus sign or a W.',
});
