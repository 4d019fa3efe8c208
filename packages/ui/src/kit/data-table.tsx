import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Fragment, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from './icon';
import { Rule } from './layout';
import { List } from './list';
import { Tap } from './tap';
import { Text } from './text';
import { colors, sheet, size, space } from './theme';

export interface Column<Item> {
  title: string;
  cell(item: Item): ReactNode;
  /** Its share of the width; 1 unless given. */
  flex?: number;
  align?: 'right';
  /** In a narrow row: opposite the first column, without its title, or left out. */
  narrow?: 'aside' | 'plain' | 'hide';
}

interface Props<Item> {
  label: string;
  /** The first names the row. */
  columns: readonly Column<Item>[];
  rows: readonly Item[];
  keyOf(item: Item): string;
  onPress?(item: Item): void;
  selectedKey?: string | null;
  /** Fills its parent and draws only the rows in view. Otherwise it is part of a scrolling page. */
  scroll?: boolean;
  onEndReached?(): void;
  /** Shown in its place when there are no rows. */
  empty?: ReactElement;
}

/** The least width of one share. With less, each row is stacked. */
const SHARE = 96;

export function DataTable<Item>(props: Props<Item>) {
  const { label, columns, rows, keyOf, onPress, selectedKey, scroll, onEndReached, empty } = props;
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const shares = columns.reduce((sum, { flex = 1 }) => sum + flex, 0);
  const tabular = width >= shares * SHARE * window.fontScale;
  if (rows.length === 0 && empty) return empty;

  const renderRow = (item: Item) => {
    const Line = onPress ? Tap : View;
    const Cells = tabular ? TabularCells : StackedCells;
    return (
      <Line
        role={tabular ? 'row' : undefined}
        {...(onPress && { onPress: () => onPress(item) })}
        style={[tabular ? styles.row : styles.stacked, keyOf(item) === selectedKey && styles.on]}
      >
        <Cells columns={columns} item={item} />
        {onPress && !tabular && (
          <View style={styles.chevron}>
            <Icon of={ChevronRight} color="softInk" size={20} />
          </View>
        )}
      </Line>
    );
  };

  return (
    <View
      role={tabular ? 'table' : 'group'}
      aria-label={label}
      // A screen that another covers is measured as empty.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={scroll ? styles.fill : styles.sheet}
    >
      {tabular && (
        <View role="row" style={[styles.row, styles.head]}>
          {columns.map((column) => (
            <View key={column.title} role="columnheader" style={placeOf(column)}>
              <Text kind="label" color="blue" align={column.align}>
                {column.title}
              </Text>
            </View>
          ))}
        </View>
      )}
      {scroll ? (
        <List
          role={tabular ? 'rowgroup' : undefined}
          data={rows}
          keyExtractor={keyOf}
          renderItem={({ item }) => renderRow(item)}
          onEndReached={onEndReached}
        />
      ) : (
        rows.map((item, index) => (
          <Fragment key={keyOf(item)}>
            {index > 0 && <Rule />}
            {renderRow(item)}
          </Fragment>
        ))
      )}
    </View>
  );
}

interface CellsProps<Item> {
  columns: readonly Column<Item>[];
  item: Item;
}

function placeOf<Item>({ flex = 1, align }: Column<Item>) {
  return [styles.cell, { flex }, align && styles.right];
}

function contentOf<Item>(column: Column<Item>, item: Item, strong = false) {
  const content = column.cell(item) ?? '—';
  if (typeof content !== 'string' && typeof content !== 'number') return content;
  return (
    <Text kind={strong ? 'strong' : 'body'} align={column.align}>
      {content}
    </Text>
  );
}

function TabularCells<Item>({ columns, item }: CellsProps<Item>) {
  return columns.map((column, index) => (
    <View key={column.title} role="cell" style={placeOf(column)}>
      {contentOf(column, item, index === 0)}
    </View>
  ));
}

function StackedCells<Item>({ columns, item }: CellsProps<Item>) {
  const heads = columns.filter(({ narrow }, index) => index === 0 || narrow === 'aside');
  const others = columns.filter((column) => !heads.includes(column) && column.narrow !== 'hide');
  return (
    <View style={styles.stackedCells}>
      <View style={styles.pair}>
        {heads.map((column) =>
          column.narrow === 'aside' ? (
            <View key={column.title} style={styles.value}>
              {contentOf(column, item, true)}
            </View>
          ) : (
            <Fragment key={column.title}>{contentOf(column, item, true)}</Fragment>
          ),
        )}
      </View>
      {others.map((column) => (
        <View key={column.title} style={styles.pair}>
          {column.narrow === 'plain' ? (
            contentOf(column, item)
          ) : (
            <>
              <Text kind="label">{column.title}</Text>
              <View style={styles.value}>{contentOf(column, item)}</View>
            </>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { ...sheet, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.s,
    backgroundColor: colors.sheet,
  },
  head: { borderBottomWidth: size.edge, borderColor: colors.blue },
  cell: { paddingHorizontal: space.s, paddingVertical: space.m },
  right: { alignItems: 'flex-end' },
  stacked: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
    backgroundColor: colors.sheet,
  },
  stackedCells: { flex: 1, gap: space.xs },
  chevron: { marginRight: -space.s },
  // Stays right-aligned when it wraps onto a line of its own.
  value: { flexGrow: 1, alignItems: 'flex-end', maxWidth: '100%' },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
  },
  on: { backgroundColor: colors.blueTint },
});
