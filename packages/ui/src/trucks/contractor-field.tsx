import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTrucks } from '../app/use-data';
import { IconButton } from '../kit/button';
import { useFieldContext } from '../kit/form/context';
import { TextField } from '../kit/form/fields';
import { PickerSheet } from '../kit/select';

/**
 * Offers the contractors of all trucks and `otherNames`, since a second spelling would split a
 * contractor's totals.
 */
export function ContractorField({ otherNames = [] }: { otherNames?: readonly string[] }) {
  const field = useFieldContext<string>();
  const trucks = useTrucks();
  const [isPickerOpen, setPickerOpen] = useState(false);
  const truckContractors = trucks.map(({ current }) => current.contractor);
  const names = [...new Set([...truckContractors, ...otherNames])].sort();
  return (
    <>
      <TextField
        label="Contractor"
        autoCapitalize="words"
        button={
          names.length > 0 && (
            <IconButton
              label="Choose from the list"
              icon={ChevronDown}
              onPress={() => setPickerOpen(true)}
            />
          )
        }
      />
      {isPickerOpen && (
        <PickerSheet
          title="Contractor"
          options={names.map((name) => ({ value: name, label: name }))}
          value={field.state.value}
          onChange={field.handleChange}
          onClose={() => setPickerOpen(false)}
        />
      )}
    </>
  );
}
