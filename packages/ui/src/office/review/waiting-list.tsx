import type { Ticket } from '@debris/core/tickets/ticket';
import { ratingText } from '@debris/core/tickets/value-text';
import type { Certification } from '@debris/core/trucks/truck';
import Truck from 'lucide-react-native/icons/truck';
import { StyleSheet, View } from 'react-native';
import { useTruck } from '../../app/use-data';
import { Checkbox } from '../../kit/checkbox';
import { Rule, Stack } from '../../kit/layout';
import { List } from '../../kit/list';
import { ListRow } from '../../kit/list-row';
import { colors } from '../../kit/theme';
import { useNav } from '../../navigation/route';
import { TicketRow } from '../../tickets/ticket-row';

function CertificationRow({ certification }: { certification: Certification }) {
  const nav = useNav();
  const { truckId, certificationId, truckNumber, certifiedAt } = certification;
  const all = useTruck(truckId)?.certifications ?? [];
  const before = all.filter((other) => other.certifiedAt < certifiedAt).at(-1);
  return (
    <>
      <ListRow
        icon={Truck}
        title={`Certification of truck ${truckNumber}`}
        detail={ratingText(certification) + (before ? `, was ${ratingText(before)}` : '')}
        onPress={() => nav.navigate('Certification', { truckId, certificationId })}
      />
      <Rule />
    </>
  );
}

interface Props {
  certifications: Certification[];
  tickets: Ticket[];
  shownId: string | undefined;
  ticked: string[];
  onOpen(ticket: Ticket): void;
  /** Without it, rows have no box to tick. */
  onTick?(ids: string[]): void;
}

export function WaitingList({ certifications, tickets, shownId, ticked, onOpen, onTick }: Props) {
  return (
    <List
      data={tickets}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <>
          {certifications.map((each) => (
            <CertificationRow key={each.certificationId} certification={each} />
          ))}
        </>
      }
      renderItem={({ item }) => (
        <View style={[styles.row, item.id === shownId && styles.shown]}>
          {onTick && (
            <Checkbox
              bare
              label={`Select ${item.ticketNo}`}
              value={ticked.includes(item.id)}
              onChange={(on) =>
                onTick(on ? [...ticked, item.id] : ticked.filter((id) => id !== item.id))
              }
            />
          )}
          <Stack grow>
            <TicketRow ticket={item} selected={item.id === shownId} onPress={onOpen} />
          </Stack>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', backgroundColor: colors.sheet },
  shown: { backgroundColor: colors.blueTint },
});
