import { formatDecimal } from '@debris/core/input/decimal';
import { useIsFocused } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Badge } from '../../kit/badge';
import { Icon } from '../../kit/icon';
import { Row, Section } from '../../kit/layout';
import { Sheet } from '../../kit/sheet';
import { Tap } from '../../kit/tap';
import { Text } from '../../kit/text';
import { colors, sheet, size, space } from '../../kit/theme';
import { useWide } from '../../kit/use-wide';
import { useNav } from '../../navigation/route';
import type { InvoiceKey } from '../invoices/invoice';
import type { Check } from './documents';
import { useResults, type Result } from './use-results';

const MIN_TILE_WIDTH = 260;
const MAX_COLUMN_COUNT = Math.floor(size.page / MIN_TILE_WIDTH);

const useTileWidth = () => MIN_TILE_WIDTH * useWindowDimensions().fontScale;

interface TileProps {
  result: Result;
  selected: boolean;
  onPress(): void;
}

function ResultTile({ result: { label, tone, count, amount }, selected, onPress }: TileProps) {
  const wide = useWide();
  const flexBasis = useTileWidth();
  return (
    <Tap
      aria-current={selected}
      onPress={onPress}
      style={[styles.tile, { flexBasis }, selected && styles.selected]}
    >
      <View style={styles.tileText}>
        <Row>
          <Badge label={label} tone={tone} />
        </Row>
        <Text kind="hint">{amount}</Text>
      </View>
      {count !== null && <Text kind="title">{formatDecimal(count, 0)}</Text>}
      {!wide && <Icon of={ChevronRight} color="softInk" />}
    </Tap>
  );
}

/** Fills the last row with empty cells, so that its tiles keep the width of those above. */
function TileSpacers() {
  const flexBasis = useTileWidth();
  return Array.from({ length: MAX_COLUMN_COUNT - 1 }, (_, index) => (
    <View key={index} style={[styles.spacer, { flexBasis }]} />
  ));
}

/** A tile for each result. The selected one is listed below in a wide window, otherwise in a sheet. */
export function Results({ invoiceKey, check }: { invoiceKey: InvoiceKey; check: Check }) {
  const nav = useNav();
  const wide = useWide();
  const isFocused = useIsFocused();
  const results = useResults(invoiceKey, check);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const defaultResult =
    results.find(({ tone }) => tone === 'amber' || tone === 'red') ?? results[0];
  const selectedResult =
    results.find(({ key }) => key === selectedKey) ?? (wide ? defaultResult : undefined);

  const detail = selectedResult && (
    <>
      <Text color="softInk">{selectedResult.meaning}</Text>
      {selectedResult.renderList({
        invoiceKey,
        label: selectedResult.label,
        totalCount: selectedResult.count ?? 0,
        onOpen: (ticketId) => nav.navigate('OfficeTicket', { ticketId }),
      })}
    </>
  );
  return (
    <>
      <View style={styles.frame}>
        <View style={styles.grid}>
          {results.map((result) => (
            <ResultTile
              key={result.key}
              result={result}
              selected={result === selectedResult}
              onPress={() => setSelectedKey(result.key)}
            />
          ))}
          <TileSpacers />
        </View>
      </View>
      {selectedResult && wide && <Section title={selectedResult.label}>{detail}</Section>}
      {selectedResult && !wide && isFocused && (
        <Sheet title={selectedResult.label} width="column" onClose={() => setSelectedKey(null)}>
          {detail}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { ...sheet, overflow: 'hidden' },
  // The negative margins clip the borders of the last column and row.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginRight: -size.rule,
    marginBottom: -size.rule,
  },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingLeft: space.s,
    paddingRight: space.m,
    paddingVertical: space.s,
    borderLeftWidth: 2 * size.edge,
    borderRightWidth: size.rule,
    borderBottomWidth: size.rule,
    borderColor: colors.rule,
    borderLeftColor: 'transparent',
  },
  spacer: { flexGrow: 1, flexShrink: 1 },
  tileText: { flex: 1, gap: space.xs },
  selected: { borderLeftColor: colors.blue, backgroundColor: colors.blueTint },
});
