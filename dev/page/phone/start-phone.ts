import { createClient } from '@debris/client/client';
import { ClientError } from '@debris/client/client-error';
import type { ClientPorts } from '@debris/client/ports';
import { createApp } from '@debris/ui';
import { registerRootComponent } from 'expo';
import { fetchJson, type PhoneProfile } from '../profile';
import { createSimulatedPhone, type PhoneControls } from './simulated-phone';

declare global {
  interface Window {
    /** In a window that shows one phone: its controls, once the app has started. */
    phone: Promise<PhoneControls>;
  }
}

/** Signs in and pulls the project through a headless client, unless a user is signed in already. */
async function signIn(ports: ClientPorts, account: NonNullable<PhoneProfile['account']>) {
  const client = createClient(ports);
  try {
    if (client.session.store.getState().user) return;
    await client.session.signIn(account.email, account.password);
    if (!account.projectId) return;
    client.session.selectProject(account.projectId);
    await client.sync.syncNow();
  } catch (error) {
    // For example, the demo password was changed in the app. The app then starts on Sign-in.
    if (!(error instanceof ClientError)) throw error;
    console.warn(`Automatic sign-in as ${account.email} failed: ${error.message}`);
  } finally {
    client.stop();
    await ports.storage.flush();
  }
}

export async function startPhone(name: string): Promise<PhoneControls> {
  const profile = await fetchJson<PhoneProfile>(`/dev/phones/${encodeURIComponent(name)}`);
  // A phone shown alone is a second device, so that it can be open beside the whole page.
  const serial = window.parent === window ? `${profile.serial}-alone` : profile.serial;
  const { ports, controls } = await createSimulatedPhone({ ...profile, serial });
  if (profile.account && ports.network.isOnline()) await signIn(ports, profile.account);
  registerRootComponent(createApp(ports));
  return controls;
}
