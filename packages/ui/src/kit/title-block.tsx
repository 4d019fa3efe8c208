import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './text';
import { colors, size, space, tones, type Color, type TextKind, type Tone } from './theme';

/** A record laid out like the title block of a drawing. Its children are Cells. */
export function TitleBlock({ children }: { children: ReactNode }) {
  return (
    <View style={styles.frame}>
      <View style={styles.cells}>{children}</View>
    </View>
  );
}

interface CellProps {
  label: string;
  /** A dash stands for no value. */
  value?: string | number | null;
  kind?: TextKind;
  /** Takes a whole row. */
  full?: boolean;
  /** Shares its row with one other cell at most. */
  half?: boolean;
  tone?: Tone;
  children?: ReactNode;
}

const CELL_WIDTH = 140;

/** Prevents a line break between a number and its unit, as in `5:57 PM` or `±5 m`. */
const joinUnits = (text: string) => text.replace(/(\d) (AM|PM|m)\b/g, '$1\u00a0$2');

export function Cell({ label, value, kind = 'strong', full, half, tone, children }: CellProps) {
  const { fontScale } = useWindowDimensions();
  const ink = tone && tones[tone].ink;
  const displayValue = value === 0 || value ? value : children ? null : '—';
  return (
    <View
      role="group"
      aria-label={label}
      style={[
        styles.cell,
        { flexBasis: full ? '100%' : CELL_WIDTH * fontScale },
        half && styles.half,
        tone && { backgroundColor: colors[tones[tone].fill] },
      ]}
    >
      <Text kind="label" color={ink}>
        {label}
      </Text>
      {displayValue !== null && (
        <Text kind={kind} color={ink} selectable>
          {joinUnits(String(displayValue))}
        </Text>
      )}
      {children}
    </View>
  );
}

interface FigureProps {
  value: string | number;
  unit?: string;
  kind?: 'figure' | 'id';
  color?: Color;
}

/** A very large quantity with its unit. It reads as one text, such as `20.0 CY`. */
export function Figure({ value, unit, kind = 'figure', color }: FigureProps) {
  return (
    <Text kind={kind} color={color}>
      {value}
      {unit ? (
        <Text kind={kind === 'id' ? 'strong' : 'title'} color={color} style={styles.unit}>
          {` ${unit}`}
        </Text>
      ) : null}
    </Text>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderWidth: size.edge,
    borderColor: colors.blue,
    borderRadius: size.corner,
    backgroundColor: colors.sheet,
    overflow: 'hidden',
  },
  // Every cell rules its right and bottom, and the outermost rules slip under the frame.
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginRight: -size.rule,
    marginBottom: -size.rule,
  },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '33%',
    gap: 2,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRightWidth: size.rule,
    borderBottomWidth: size.rule,
    borderColor: colors.rule,
  },
  half: { minWidth: '50%' },
  unit: { letterSpacing: 0 },
});
