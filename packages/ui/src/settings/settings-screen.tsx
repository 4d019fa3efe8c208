import { formatDecimal } from '@debris/core/input/decimal';
import { ROLE_LABELS } from '@debris/core/permissions';
import { useStore } from 'zustand';
import { useClient } from '../app/client-context';
import { useSync } from '../app/sync-status';
import { unsentText } from '../app/sync-words';
import { useData } from '../app/use-data';
import { useNow } from '../app/use-now';
import { useSession } from '../app/use-session';
import { Screen } from '../kit/screen';
import { Text } from '../kit/text';
import { Cell, TitleBlock } from '../kit/title-block';
import { Menu } from '../navigation/menu';
import { SignOutButton } from '../sign-in/sign-out-button';
import { SyncNow } from './sync-now';

export function SettingsScreen() {
  const { user, current, deviceId } = useSession();
  const members = useData((data) => data.setup()?.members);
  const printer = useStore(useClient().printing.store, (printing) => printing.printer);
  const sync = useSync();
  const now = useNow();
  if (!user || !current) return null;

  return (
    <Screen action={<SyncNow explains />}>
      <TitleBlock>
        <Cell half label="Project" value={current.project.name}>
          {current.project.status === 'closed' && <Text kind="hint">Closed</Text>}
        </Cell>
        <Cell half label="Role" value={ROLE_LABELS[current.role]} />
        <Cell full label="User" value={members?.get(current.memberId)?.displayName}>
          <Text kind="hint">{user.email}</Text>
        </Cell>
        <Cell half label="Device ID">
          <Text kind="hint" color="ink" selectable>
            {deviceId}
          </Text>
        </Cell>
        <Cell half label="Pending sync" value={formatDecimal(sync.pending, 0)} />
      </TitleBlock>
      <Menu
        of="settings"
        details={{ Sync: unsentText(sync, now), PrinterSetup: printer?.name ?? 'None paired' }}
      />
      <SignOutButton />
    </Screen>
  );
}
