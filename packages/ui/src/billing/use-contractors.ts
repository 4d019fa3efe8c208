import { useTrucks } from '../app/use-data';
import type { Option } from '../kit/choice';
import { buildContractorOptions, usePayableContractors } from '../office/contractor-options';

/** Lists the contractors that have trucks or payable tickets. */
export function useContractors(selected?: string | null): Option<string>[] {
  const truckContractors = useTrucks().map(({ current }) => current.contractor);
  return buildContractorOptions([...usePayableContractors(), ...truckContractors], selected);
}
