import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState } from 'react';
import { useTrucks } from '../app/use-data';
import { IconButton } from '../kit/button';
import { useFieldContext } from '../kit/form/context';
import { TextField } from '../kit/form/fields';
import { PickerSheet } from '../kit/select';

/** Offers the names already in use, since a second spelling would split a contractor's totals. */
export function ContractorField() {
  const field = useFieldContext<string>();
  const trucks = useTrucks();
  const [choosing, setChoosing] = useState(false);
  const known = useMemo(
    () => [...new Set(trucks.map(({ current }) => current.contractor))].sort(),
    [trucks],
  );
  return (
    <>
      <TextField
        label="Contractor"
        autoCapitalize="words"
        button={
          known.length > 0 && (
            <IconButton
              label="Choose from the list"
              icon={ChevronDown}
              onPress={() => setChoosing(true)}
            />
          )
        }
      />
      {choosing && (
        <PickerSheet
          title="Contractor"
          options={known.map((name) => ({ value: name, label: name }))}
          value={field.state.value}
          onChange={field.handleChange}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
