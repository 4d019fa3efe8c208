import { formatDecimal } from '@debris/core/input/decimal';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../kit/badge';
import { Row, Ruled, Section } from '../../kit/layout';
import { Sheet } from '../../kit/sheet';
import { Tap } from '../../kit/tap';
import { Text } from '../../kit/text';
import { colors, size, space } from '../../kit/theme';
import { useWide } from '../../kit/use-wide';
import { useNav } from '../../navigation/route';
import type { InvoiceKey } from '../invoices/invoice';
import type { Check } from './documents';
import { useResults, type Result } from './use-results';

function ResultRow({
  result,
  selected,
  onPress,
}: {
  result: Result;
  selected: boolean;
  onPress(): void;
}) {
  const { label, tone, count, amount } = result;
  return (
    <Tap
      aria-current={selected}
      onPress={onPress}
      style={[styles.result, selected && styles.selected]}
    >
      <Row spread wrap={false}>
        <Badge label={label} tone={tone} />
        {count !== null && <Text kind="title">{formatDecimal(count, 0)}</Text>}
      </Row>
      <Text kind="hint">{amount}</Text>
    </Tap>
  );
}

/** Master-detail view of the results. The detail is a side pane in a wide window, otherwise a sheet. */
export function Results({ invoiceKey, check }: { invoiceKey: InvoiceKey; check: Check }) {
  const nav = useNav();
  const wide = useWide();
  const isFocused = useIsFocused();
  const results = useResults(invoiceKey, check);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const defaultResult =
    results.find(({ tone }) => tone === 'amber' || tone === 'red') ?? results[0];
  const selectedResult =
    results.find((result) => result.key === selectedKey) ?? (wide ? defaultResult : undefined);

  const menu = (
    <Section title="Result">
      <Ruled>
        {results.map((result) => (
          <ResultRow
            key={result.key}
            result={result}
            selected={result === selectedResult}
            onPress={() => setSelectedKey(result.key)}
          />
        ))}
      </Ruled>
    </Section>
  );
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
  if (!wide) {
    return (
      <>
        {menu}
        {selectedResult && isFocused && (
          <Sheet title={selectedResult.label} width="column" onClose={() => setSelectedKey(null)}>
            {detail}
          </Sheet>
        )}
      </>
    );
  }
  return (
    <View style={styles.split}>
      <View style={styles.menu}>{menu}</View>
      <View style={styles.detail}>
        {selectedResult && <Section title={selectedResult.label}>{detail}</Section>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  split: { flexDirection: 'row', gap: space.l },
  menu: { width: 300 },
  detail: { flex: 1 },
  result: {
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderLeftWidth: 2 * size.edge,
    borderColor: colors.sheet,
    backgroundColor: colors.sheet,
  },
  selected: { borderColor: colors.blue, backgroundColor: colors.blueTint },
});
