import { formatMoney } from '@debris/core/billing/money';
import { NO_RATE } from '@debris/core/billing/price';
import type { Rate } from '@debris/core/billing/rate';
import {
  ANY_CONTRACTOR,
  formatBandName,
  debrisScope,
  paidPer,
  rateName,
} from '@debris/core/billing/rate-words';
import { ALL_KINDS, KINDS, kindsInUse, type Kind } from '@debris/core/tickets/work';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { useSetup } from '../../app/use-data';
import { useCan } from '../../app/use-session';
import { Badge } from '../../kit/badge';
import { Button } from '../../kit/button';
import { DataTable, type Column } from '../../kit/data-table';
import { Row, Stack } from '../../kit/layout';
import { Online } from '../../kit/online';
import { Screen } from '../../kit/screen';
import { Empty } from '../../kit/states';
import { Text } from '../../kit/text';
import { useNav } from '../../navigation/route';
import { useRates } from './use-rates';

/** `rate` is undefined for a kind of work that is in use but has no rate. */
interface RateRow {
  kind: Kind;
  rate?: Rate;
}

function Bands({ rate }: { rate: Rate }) {
  return (
    <View style={styles.bands}>
      {rate.bands.map(({ upTo, cents }, index) => (
        <Row key={upTo} spread>
          <Text color="softInk">{formatBandName(rate, index)}</Text>
          <Text kind="strong">
            {formatMoney(cents)}
            <Text color="softInk" style={styles.per}>{` per ${paidPer(rate)}`}</Text>
          </Text>
        </Row>
      ))}
    </View>
  );
}

function RateTable({ rates }: { rates: Rate[] }) {
  const nav = useNav();
  const canManage = useCan()('manage');
  const { project, sites, debrisTypes } = useSetup();
  if (rates.length === 0) {
    const instruction = canManage ? 'Enter' : 'An admin enters';
    return (
      <Empty
        title="No rates yet"
        message={`${instruction} the contract’s rates here, to price tickets and check invoices. Monitors never see them.`}
      />
    );
  }

  const activeKinds = kindsInUse(project.work, [...sites.values()]);
  const rows = ALL_KINDS.flatMap((kind): RateRow[] => {
    const kindRates = rates
      .filter((rate) => rate.kind === kind)
      .sort((a, b) => rateName(a, debrisTypes).localeCompare(rateName(b, debrisTypes)));
    return kindRates.length === 0 && activeKinds.includes(kind)
      ? [{ kind }]
      : kindRates.map((rate) => ({ kind, rate }));
  });
  const columns: Column<RateRow>[] = [
    { title: 'Work', cell: ({ kind }) => KINDS[kind].label, flex: 1.4 },
    {
      title: 'Debris type',
      cell: ({ rate }) => rate && debrisScope(rate.debrisTypeId, debrisTypes),
      flex: 1.8,
    },
    {
      title: 'Contractor',
      cell: ({ rate }) => rate && (rate.contractor ?? ANY_CONTRACTOR),
      flex: 1.4,
    },
    {
      title: 'Rate',
      cell: ({ rate }) => (rate ? <Bands rate={rate} /> : <Badge label={NO_RATE} tone="amber" />),
      flex: 2.6,
      narrow: 'plain',
    },
  ];
  const openRate = ({ kind, rate }: RateRow) =>
    rate ? nav.navigate('Rate', { rateId: rate.id }) : nav.navigate('NewRate', { kind });
  return (
    <Stack>
      <DataTable
        label="Rates"
        columns={columns}
        rows={rows}
        keyOf={({ kind, rate }) => rate?.id ?? kind}
        onPress={canManage ? openRate : undefined}
      />
      <Text kind="hint">
        Miles are a straight line from load to close; an admin can correct them on a ticket. A
        contractor’s own rate comes before a general one, and then a debris type’s before any.
      </Text>
    </Stack>
  );
}

export function RatesScreen() {
  const nav = useNav();
  const addButton = (
    <Button kind="main" label="Add rate" icon={Plus} onPress={() => nav.navigate('NewRate')} />
  );
  return (
    <Screen width="page" action={useCan()('manage') && addButton}>
      <Online query={useRates()}>{({ rates }) => <RateTable rates={rates} />}</Online>
    </Screen>
  );
}

const styles = StyleSheet.create({ bands: { width: '100%' }, per: { fontWeight: '400' } });
