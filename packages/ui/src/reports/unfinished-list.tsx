import { graphql } from '@debris/client/api/graphql';
import { formatDecimal } from '@debris/core/input/decimal';
import { UNFINISHED, type UnfinishedKind } from '@debris/core/reports/unfinished';
import type { ResultOf } from 'gql.tada';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../kit/badge';
import { Ruled } from '../kit/layout';
import { ListRow } from '../kit/list-row';
import { Text } from '../kit/text';
import { space } from '../kit/theme';
import { useNav } from '../navigation/route';

export const ListUnfinished = graphql(`
  query Unfinished($projectId: UUID!) {
    unfinished(projectId: $projectId) {
      kind
      count
      examples
    }
  }
`);
type Item = NonNullable<ResultOf<typeof ListUnfinished>['unfinished']>[number];

/** Uses one `Text` per example, so that a line never breaks at a ticket number's hyphen. */
function Examples({ count, examples }: Pick<Item, 'count' | 'examples'>) {
  return (
    <View style={styles.examples}>
      {count > examples.length && <Text kind="hint">Such as</Text>}
      {examples.map((example, index) => (
        <Text key={index} kind="hint">
          {index < examples.length - 1 ? `${example},` : example}
        </Text>
      ))}
    </View>
  );
}

/** Lists pending items first. Each links to the screen that resolves it. */
export function UnfinishedList({ items }: { items: Item[] }) {
  const nav = useNav();
  const navigateByKind: Record<UnfinishedKind, () => void> = {
    open: () => nav.navigate('Search', { status: 'open' }),
    held: () => nav.navigate('Review'),
    flagged: () => nav.navigate('Review'),
    photos: () => nav.navigate('Devices'),
    unsentPhones: () => nav.navigate('Devices'),
    quietPhones: () => nav.navigate('Devices'),
    setAside: () => nav.navigate('SetAside'),
    invoices: () => nav.navigate('Invoices'),
    changedInvoices: () => nav.navigate('Invoices'),
  };
  const pendingItems = items.filter(({ count }) => count > 0);
  const completedItems = items.filter(({ count }) => count === 0);
  return (
    <Ruled>
      {pendingItems.map(({ kind, count, examples }) => (
        <ListRow
          key={kind}
          title={UNFINISHED[kind].title}
          detail={UNFINISHED[kind].consequence}
          aside={<Badge tone="amber" label={formatDecimal(count, 0)} />}
          onPress={navigateByKind[kind]}
        >
          {examples.length > 0 && <Examples count={count} examples={examples} />}
        </ListRow>
      ))}
      {completedItems.map(({ kind }) => (
        <ListRow
          key={kind}
          title={UNFINISHED[kind].title}
          aside={<Badge tone="green" label="None" />}
        />
      ))}
    </Ruled>
  );
}

const styles = StyleSheet.create({
  examples: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
});
