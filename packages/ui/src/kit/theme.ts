import type { TextStyle } from 'react-native';

export const colors = {
  ground: '#F1F5F9',
  sheet: '#FFFFFF',
  ink: '#0B1B2E',
  softInk: '#3A4A5E',
  blue: '#0B3B75',
  deepBlue: '#072850',
  blueTint: '#DDE8F6',
  rule: '#B9C6D6',
  green: '#0A4D2B',
  greenTint: '#DCF2E3',
  amber: '#FFC43D',
  red: '#8A1414',
  redTint: '#FDE8E6',
  scrim: 'rgba(11, 27, 46, 0.6)',
} as const;
export type Color = keyof typeof colors;

/** What a status is drawn in. Each pair of ink and fill has 7:1 contrast. */
export const tones = {
  neutral: { ink: 'softInk', fill: 'ground', edge: 'rule' },
  blue: { ink: 'blue', fill: 'blueTint', edge: 'blue' },
  green: { ink: 'green', fill: 'greenTint', edge: 'green' },
  amber: { ink: 'ink', fill: 'amber', edge: 'ink' },
  red: { ink: 'red', fill: 'redTint', edge: 'red' },
} as const satisfies Record<string, Record<'ink' | 'fill' | 'edge', Color>>;
export type Tone = keyof typeof tones;

/** Dots on a map carry no text, and need brighter colours to be told apart. */
export const mapColors = {
  open: '#2F7DE1',
  closed: '#178A4A',
  void: '#C92F26',
  position: '#8A2BE2',
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;

export const size = {
  corner: 4,
  rule: 1,
  edge: 2,
  target: 56,
  icon: 24,
  dialog: 480,
  column: 760,
  page: 1320,
  wideFrom: 900,
} as const;

export const type = {
  body: { fontSize: 17, lineHeight: 24 },
  strong: { fontSize: 17, lineHeight: 24, fontWeight: '700' },
  hint: { fontSize: 15, lineHeight: 21, color: colors.softInk },
  label: {
    fontSize: 14,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
    color: colors.softInk,
  },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  id: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.4 },
  figure: { fontSize: 48, lineHeight: 54, fontWeight: '800', letterSpacing: -1 },
} as const satisfies Record<string, TextStyle>;
export type TextKind = keyof typeof type;

/** The outline of anything that is typed into or chosen. */
export const control = {
  minHeight: size.target,
  borderWidth: size.edge,
  borderColor: colors.softInk,
  borderRadius: size.corner,
  backgroundColor: colors.sheet,
} as const;

/** A white sheet on the ground. */
export const sheet = {
  borderWidth: size.rule,
  borderColor: colors.rule,
  borderRadius: size.corner,
  backgroundColor: colors.sheet,
} as const;
