import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Tap } from './tap';
import { Text } from './text';
import { colors, control, size, space } from './theme';

export interface CheckboxProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
  /** The box alone, as in a table's row. Screen readers still get the label. */
  bare?: boolean;
}

/** On or off. The whole row is the target. */
export function Checkbox({ label, hint, value, onChange, disabled, bare }: CheckboxProps) {
  return (
    <Tap
      role="checkbox"
      aria-label={bare ? label : undefined}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, bare && styles.bare]}
    >
      <View style={[styles.box, value && styles.checked, disabled && styles.disabled]}>
        {value && <Icon of={Check} color="sheet" />}
      </View>
      {!bare && (
        <View style={styles.words}>
          <Text kind="strong">{label}</Text>
          {hint ? <Text kind="hint">{hint}</Text> : null}
        </View>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.xs,
    borderRadius: size.corner,
  },
  bare: { width: size.target, justifyContent: 'center' },
  box: { ...control, minHeight: 32, width: 32, alignItems: 'center', justifyContent: 'center' },
  checked: { backgroundColor: colors.blue, borderColor: colors.blue },
  disabled: { opacity: 0.4 },
  words: { flex: 1 },
});
