import { createClient } from '@debris/client/client';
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

/** Does what a monitor does on the first morning, through a client without a screen. */
async function signIn(ports: ClientPorts, account: NonNullable<PhoneProfile['account']>) {
  const client = createClient(ports);
  if (!client.session.store.getState().user) {
    await client.session.signIn(account.email, account.password);
    if (account.projectId) {
      client.session.selectProject(account.projectId);
      await client.sync.syncNow();
    }
  }
  client.stop();
  await ports.storage.flush();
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
