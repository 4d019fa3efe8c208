import { use } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { MaxFontScaleContext } from './font-scale';
import { colors, type, type Color, type TextKind } from './theme';

interface Props extends TextProps {
  kind?: TextKind;
  color?: Color;
  align?: 'left' | 'center' | 'right';
}

/** Large text kinds scale less, so that quantities fit on one line. */
const MAX_FONT_SCALES: Partial<Record<TextKind, number>> = { title: 1.7, id: 1.3, figure: 1.2 };

export function Text({ kind = 'body', color, align, style, ...rest }: Props) {
  const maxFontScale = use(MaxFontScaleContext) ?? MAX_FONT_SCALES[kind];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        styles.base,
        styles[kind],
        color && colorStyles[color],
        align && { textAlign: align },
        style,
      ]}
      {...rest}
    />
  );
}

/** The screen's title is the first level. */
export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 }) {
  return <Text kind="title" role="heading" aria-level={level} {...rest} />;
}

const colorStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

const styles = StyleSheet.create({
  base: { color: colors.ink, fontVariant: ['tabular-nums'], flexShrink: 1, minWidth: 0 },
  ...type,
});
