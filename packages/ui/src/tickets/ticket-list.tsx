import type { Ticket } from '@debris/core/tickets/ticket';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNextTaskValue } from '../app/use-next-task-value';
import { SectionHeading } from '../kit/layout';
import { List } from '../kit/list';
import { space } from '../kit/theme';
import { isWithin, type Period } from './ticket-groups';
import { TicketRow } from './ticket-row';

/** A string is the heading of a group. */
type Row = string | Ticket;

interface Props {
  rows: Row[];
  period: Period | null;
  selectedId: string | undefined;
  onPress(ticket: Ticket): void;
}

const getRowKey = (row: Row) => (typeof row === 'string' ? row : row.id);
const getRowType = (row: Row) => typeof row;

const MemoizedList = memo(function MemoizedList({ rows, period, selectedId, onPress }: Props) {
  const renderRow = ({ item }: { item: Row }) =>
    typeof item === 'string' ? (
      <View style={styles.heading}>
        <SectionHeading title={item} />
      </View>
    ) : (
      <TicketRow
        ticket={item}
        timeOnly={period !== null && isWithin(period, item.at)}
        selected={item.id === selectedId}
        onPress={onPress}
      />
    );
  return (
    <List data={rows} renderItem={renderRow} keyExtractor={getRowKey} getItemType={getRowType} />
  );
});

/** Renders new `rows` in a task after the one in which a pull or a filter changed them. */
export function TicketList({ rows, period, ...props }: Props) {
  return (
    <MemoizedList {...props} rows={useNextTaskValue(rows)} period={useNextTaskValue(period)} />
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: space.l, paddingTop: space.m, paddingBottom: space.s },
});
