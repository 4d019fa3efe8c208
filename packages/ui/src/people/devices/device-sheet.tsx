import { graphql } from '@debris/client/api/graphql';
import { deviceCodeOf } from '@debris/core/tickets/ticket-id';
import { formatDate, formatTime } from '@debris/core/time';
import LogOut from 'lucide-react-native/icons/log-out';
import { useClient } from '../../app/client-context';
import { useProject } from '../../app/use-data';
import { useCan, useSession } from '../../app/use-session';
import { Badge } from '../../kit/badge';
import { Button } from '../../kit/button';
import { Sheet } from '../../kit/sheet';
import { Text } from '../../kit/text';
import { Cell, TitleBlock } from '../../kit/title-block';
import { statusOf, userOf, type Device } from './device';

const SignOutDevice = graphql(`
  mutation SignOutDevice($projectId: UUID!, $deviceId: String!) {
    signOutDevice(projectId: $projectId, deviceId: $deviceId)
  }
`);

interface Props {
  device: Device;
  onSignedOut(): void;
  onClose(): void;
}

export function DeviceSheet({ device, onSignedOut, onClose }: Props) {
  const { api } = useClient();
  const project = useProject();
  const isThisOne = useSession().deviceId === device.id;
  const maySignOut = useCan()('manage') && device.signedIn.length > 0 && !isThisOne;
  const { id, name, lastSyncAt, unsent } = device;

  async function signOut() {
    await api.mutate(SignOutDevice, { projectId: project.id, deviceId: id });
    onSignedOut();
    onClose();
  }

  return (
    <Sheet
      title={`Device ${deviceCodeOf(id)}`}
      onClose={onClose}
      action={
        maySignOut && (
          <Button kind="danger" label="Sign out this device" icon={LogOut} onPress={signOut} />
        )
      }
    >
      <TitleBlock>
        <Cell label="Used by" value={userOf(device)} kind="title" full />
        <Cell label="Model" value={name} />
        <Cell label="Status">
          <Badge {...statusOf(device)} />
        </Cell>
        <Cell
          label="Last sync"
          value={
            lastSyncAt
              ? [formatDate, formatTime]
                  .map((format) => format(lastSyncAt, project.timeZone))
                  .join('\n')
              : 'Never'
          }
        />
        <Cell label="Unsent then" value={unsent} />
        <Cell label="Device ID" value={id} full />
      </TitleBlock>
      {isThisOne && <Text kind="hint">You are using this device now.</Text>}
      {maySignOut && (
        <Text kind="hint">
          Sign it out if it is lost. Unsent work stays on it, and is sent when a member signs in on
          it again.
        </Text>
      )}
    </Sheet>
  );
}
