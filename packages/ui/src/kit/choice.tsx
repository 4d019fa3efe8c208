import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Labelled, type Labels } from './labelled';
import { Tap } from './tap';
import { Text } from './text';
import { colors, control, size, space } from './theme';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

export interface Choosing<Value> {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** Options from a table of labels by value. */
export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

interface ChoiceProps<Value> extends Pick<Choosing<Value>, 'onChange'> {
  option: Option<Value>;
  selected: boolean;
  look: 'plain' | 'large' | 'chip';
}

function Choice<Value>({ option, selected, onChange, look }: ChoiceProps<Value>) {
  return (
    <Tap
      role="radio"
      aria-checked={selected}
      onPress={() => onChange(option.value)}
      pressedFill={selected ? 'deepBlue' : 'blueTint'}
      style={[styles.choice, look === 'chip' && styles.chip, selected && styles.chosen]}
    >
      <Text
        kind={look === 'large' ? 'title' : 'strong'}
        color={selected ? 'sheet' : 'ink'}
        align="center"
      >
        {option.label}
      </Text>
      {option.hint ? (
        <Text kind="hint" color={selected ? 'sheet' : 'softInk'} align="center">
          {option.hint}
        </Text>
      ) : null}
    </Tap>
  );
}

// A selection or a submit then renders at most two choices. The cast keeps the type parameter.
const MemoizedChoice = memo(Choice) as typeof Choice;

export interface ChoiceGridProps<Value> extends Labels, Choosing<Value> {
  /** Fewer are used when the phone's text is large. `fit` sizes each choice by its words. */
  columns?: number | 'fit';
  large?: boolean;
}

/** One of a few, each a single tap away. */
export function ChoiceGrid<Value>(props: ChoiceGridProps<Value>) {
  const { label, hint, error, options, columns = 2, large, value, onChange } = props;
  const { fontScale } = useWindowDimensions();
  const share = (across: number) =>
    99.99 / Math.max(1, Math.round(across / Math.max(1, fontScale)));
  const width = columns === 'fit' ? styles.fit : { width: `${share(columns)}%` as const };
  return (
    <Labelled label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <View key={String(option.value)} style={[styles.place, width]}>
            <MemoizedChoice
              option={option}
              look={large ? 'large' : 'plain'}
              selected={option.value === value}
              onChange={onChange}
            />
          </View>
        ))}
      </View>
    </Labelled>
  );
}

/** A few short filters, of which one is on. `label` is for screen readers. */
export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: Choosing<Value> & { label: string }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <Choice
          key={String(option.value)}
          option={option}
          look="chip"
          selected={option.value === value}
          onChange={onChange}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs / 2 },
  place: { padding: space.xs / 2 },
  fit: { flexGrow: 1, minWidth: size.target + space.l, maxWidth: '100%' },
  choice: { ...control, flexGrow: 1, justifyContent: 'center', padding: space.xs },
  chosen: { backgroundColor: colors.blue, borderColor: colors.blue },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  chip: { flexGrow: 0, minWidth: size.target, maxWidth: '100%', paddingHorizontal: space.m },
});
