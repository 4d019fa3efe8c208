import { deviceCodeOf } from '@debris/core/tickets/ticket-id';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useQuery } from 'urql';
import { ago } from '../../app/sync-words';
import { useProject } from '../../app/use-data';
import { useNow } from '../../app/use-now';
import { Badge } from '../../kit/badge';
import { IconButton } from '../../kit/button';
import { DataTable, type Column } from '../../kit/data-table';
import { SearchField } from '../../kit/input';
import { Row, Stack } from '../../kit/layout';
import { Online } from '../../kit/online';
import { Screen } from '../../kit/screen';
import { Empty } from '../../kit/states';
import { matches } from '../matches';
import { ListDevices, statusOf, userOf, type Device } from './device';
import { DeviceSheet } from './device-sheet';

const columnsAt = (now: number): Column<Device>[] => [
  { title: 'Used by', cell: userOf, flex: 2 },
  {
    title: 'Device',
    cell: ({ id, name }) => `${deviceCodeOf(id)} · ${name}`,
    flex: 2,
    narrow: 'plain',
  },
  {
    title: 'Last sync',
    cell: ({ lastSyncAt }) => (lastSyncAt ? ago(lastSyncAt, now) : 'Never'),
    flex: 1.2,
  },
  {
    title: 'Unsent',
    cell: ({ unsent }) => (unsent ? <Badge label={`${unsent} unsent`} tone="amber" /> : unsent),
    flex: 1.4,
  },
  {
    title: 'Status',
    cell: (device) => <Badge {...statusOf(device)} />,
    flex: 1.4,
    narrow: 'aside',
  },
];

export function DevicesScreen() {
  const now = useNow();
  const query = useQuery({ query: ListDevices, variables: { projectId: useProject().id } });
  const refresh = () => query[1]({ requestPolicy: 'network-only' });
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<Device | null>(null);
  const isFound = (device: Device) =>
    matches(search, [
      userOf(device),
      device.id,
      device.name,
      statusOf(device).label,
      device.unsent ? 'unsent' : null,
    ]);

  return (
    <Screen
      scroll={false}
      width="full"
      top={
        <Row wrap={false}>
          <Stack grow>
            <SearchField
              label="Search devices"
              placeholder="Person or device"
              value={search}
              onChange={setSearch}
            />
          </Stack>
          <IconButton label="Refresh" icon={RefreshCw} onPress={refresh} />
        </Row>
      }
    >
      <Online query={query}>
        {({ devices }) => (
          <DataTable<Device>
            scroll
            label="Devices"
            columns={columnsAt(now)}
            rows={devices.filter(isFound)}
            keyOf={({ id }) => id}
            onPress={setChosen}
            empty={
              <Empty
                title="No device matches"
                message="Try a name, or the four characters in the middle of a ticket number."
              />
            }
          />
        )}
      </Online>
      {chosen && (
        <DeviceSheet device={chosen} onSignedOut={refresh} onClose={() => setChosen(null)} />
      )}
    </Screen>
  );
}
