import LogOut from 'lucide-react-native/icons/log-out';
import { useClient } from '../app/client-context';
import { Button } from '../kit/button';
import { useDialogs } from '../kit/dialogs';

export function SignOutButton() {
  const { session, sync } = useClient();
  const dialogs = useDialogs();

  async function signOut() {
    const { pending, photos } = sync.store.getState();
    const unsent =
      pending + photos > 0
        ? 'Some work has not been sent yet. It stays on this phone and is sent after the next sign-in. '
        : '';
    const agreed = await dialogs.confirm({
      title: 'Sign out?',
      message: `${unsent}Signing in again needs a connection.`,
      confirm: 'Sign out',
    });
    if (agreed) await session.signOut();
  }

  return <Button label="Sign out" icon={LogOut} onPress={signOut} />;
}
