import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Heading } from './text';
import { colors, sheet, size, space } from './theme';

interface Props {
  children?: ReactNode;
  gap?: keyof typeof space;
}

/** `grow` takes the room that its parent has left. */
export function Stack({ children, gap = 'm', grow }: Props & { grow?: boolean }) {
  return <View style={[{ gap: space[gap] }, grow && styles.grow]}>{children}</View>;
}

/** Wraps unless told not to. `spread` pushes the first and last child apart. */
export function Row({
  children,
  gap = 's',
  wrap = true,
  spread,
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <View style={[styles.row, { gap: space[gap] }, wrap && styles.wrap, spread && styles.spread]}>
      {children}
    </View>
  );
}

/** Equal columns, side by side while each has `min` points and stacked otherwise. */
export function Columns({ children, gap = 'l', min = 320 }: Props & { min?: number }) {
  const flexBasis = min * useWindowDimensions().fontScale;
  return (
    <View style={[styles.columns, { gap: space[gap] }]}>
      {Children.map(children, (child) =>
        child ? <View style={[styles.column, { flexBasis }]}>{child}</View> : null,
      )}
    </View>
  );
}

export function Rule() {
  return <View style={styles.rule} />;
}

/** A padded white sheet. */
export function Panel({ children, gap = 'm' }: Props) {
  return <View style={[styles.panel, { gap: space[gap] }]}>{children}</View>;
}

/** A white sheet with a rule between its children, which are usually ListRows. */
export function Ruled({ children }: { children: ReactNode }) {
  return (
    <View style={styles.ruled}>
      <View style={styles.hideFirstRule}>
        {Children.map(children, (child) =>
          child ? (
            <>
              <Rule />
              {child}
            </>
          ) : null,
        )}
      </View>
    </View>
  );
}

export function SectionHeading({ title, aside }: { title: string; aside?: ReactNode }) {
  return (
    <Row wrap={false}>
      <Heading kind="label" color="blue" style={styles.heading}>
        {title}
      </Heading>
      <View style={styles.leader}>
        <View style={styles.leaderLine} />
      </View>
      {aside}
    </Row>
  );
}

export function Section({
  children,
  gap = 'm',
  ...heading
}: Props & { title: string; aside?: ReactNode }) {
  return (
    <View style={[styles.section, { gap: space[gap] }]}>
      <SectionHeading {...heading} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  column: { flexGrow: 1, flexShrink: 1 },
  rule: { height: size.rule, backgroundColor: colors.rule },
  panel: { ...sheet, padding: space.l },
  ruled: { ...sheet, overflow: 'hidden' },
  hideFirstRule: { marginTop: -size.rule },
  section: { paddingTop: space.xs },
  heading: { fontWeight: '800' },
  leader: {
    flexGrow: 1,
    height: 9,
    justifyContent: 'center',
    borderRightWidth: size.rule,
    borderColor: colors.blue,
  },
  leaderLine: { height: size.rule, backgroundColor: colors.blue },
});
