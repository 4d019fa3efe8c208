import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState } from 'react';
import { useDataStatus, useProject, useTrucks } from '../app/use-data';
import { useNow } from '../app/use-now';
import { useCan } from '../app/use-session';
import { Button } from '../kit/button';
import { optionsOf } from '../kit/choice';
import { SearchField } from '../kit/input';
import { Columns } from '../kit/layout';
import { List } from '../kit/list';
import { ListDetail } from '../kit/list-detail';
import { ListRow } from '../kit/list-row';
import { Screen } from '../kit/screen';
import { Select } from '../kit/select';
import { Empty, Loading } from '../kit/states';
import { Text } from '../kit/text';
import { useWide } from '../kit/use-wide';
import { useNav, type ScreenProps } from '../navigation/route';
import { TruckBadges } from './truck-badges';
import { TruckDetailScreen } from './truck-detail-screen';
import { filterTrucks, TRUCK_FILTERS, type TruckFilter } from './truck-filter';

const FILTER_OPTIONS = [{ value: null, label: 'All statuses' }, ...optionsOf(TRUCK_FILTERS)];

export function TrucksScreen({ params }: ScreenProps<'Trucks'>) {
  const truckId = params?.truckId;
  return (
    <ListDetail
      list={<TruckList chosenId={truckId} />}
      detail={truckId && <TruckDetailScreen key={truckId} params={{ truckId }} />}
      prompt="Choose a truck"
      drawing="truck"
    />
  );
}

function TruckList({ chosenId }: { chosenId: string | undefined }) {
  const nav = useNav();
  const wide = useWide();
  const now = useNow();
  const trucks = useTrucks();
  const { loading } = useDataStatus();
  const project = useProject();
  const certifies = useCan()('certify') && project.status === 'active';
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<TruckFilter | null>(null);
  const search = useDeferredValue(typed);
  const shown = useMemo(
    () => filterTrucks(trucks, { search, filter, now }),
    [trucks, search, filter, now],
  );

  const open = (truckId: string) =>
    wide ? nav.setParams({ truckId }) : nav.navigate('TruckDetail', { truckId });
  const showAll = () => {
    setTyped('');
    setFilter(null);
  };

  return (
    <Screen
      scroll={shown.length === 0}
      top={
        trucks.length > 0 && (
          <Columns min={140} gap="s">
            <SearchField
              label="Search trucks"
              placeholder="Search"
              value={typed}
              onChange={setTyped}
            />
            <Select
              compact
              label="Status"
              options={FILTER_OPTIONS}
              value={filter}
              onChange={setFilter}
            />
          </Columns>
        )
      }
      action={
        certifies && (
          <Button
            kind="main"
            label="Certify truck"
            icon={Plus}
            onPress={() => nav.navigate('CertifyTruck')}
          />
        )
      }
    >
      {shown.length > 0 ? (
        <List
          data={shown}
          keyExtractor={({ id }) => id}
          renderItem={({ item: truck }) => (
            <ListRow
              large
              title={truck.current.truckNumber}
              aside={<Text kind="title">{truck.current.capacityCy} CY</Text>}
              detail={`${truck.current.plate} · ${truck.current.contractor}`}
              selected={wide && truck.id === chosenId}
              onPress={() => open(truck.id)}
            >
              <TruckBadges truck={truck} now={now} />
            </ListRow>
          )}
        />
      ) : trucks.length > 0 ? (
        <Empty
          drawing="truck"
          title="No truck matches"
          message="Search by number, plate, contractor or driver."
        >
          <Button label="Show all trucks" onPress={showAll} />
        </Empty>
      ) : loading ? (
        <Loading label="Loading trucks…" />
      ) : (
        <Empty
          drawing="truck"
          title="No trucks yet"
          message={
            certifies
              ? 'Measure a truck’s bed to certify it. Only certified trucks can haul.'
              : 'Trucks appear here once a certifier has measured them.'
          }
        />
      )}
    </Screen>
  );
}
