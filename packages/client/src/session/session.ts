import { can, type Action } from '@debris/core/permissions';
import type { SetupValues } from '@debris/core/setup/rows';
import { SECOND } from '@debris/core/time';
import type { Api } from '../api/api';
import { CreateProject, ReadMe, SignIn, SignOut } from '../api/documents';
import { refused } from '../client-error';
import type { CorrectedClock } from '../corrected-clock';
import type { ClientPorts } from '../ports';
import { flush } from '../storage/section';
import type { Account, SignedIn } from './account';
import { parseServerAddress } from './server-address';

interface Parts {
  ports: Pick<ClientPorts, 'storage' | 'system' | 'network'>;
  account: Account;
  api: Api;
  time: CorrectedClock;
}

const SHORT_TIMEOUT = { timeoutMs: 20 * SECOND };

export function createSession({ ports, account, api, time }: Parts) {
  const { store } = account;

  /** What a mutation that signs in takes as its `device`. */
  function deviceInput(): { id?: string; secret?: string; name: string } {
    const device = account.device();
    return { id: device?.deviceId, secret: device?.deviceSecret, name: ports.system.deviceName };
  }

  async function adopt(signedIn: SignedIn): Promise<void> {
    time.meet(signedIn.serverTime);
    account.begin(signedIn);
    await flush(ports.storage);
  }

  async function refresh(): Promise<void> {
    const { me } = await api.query(ReadMe, {}, SHORT_TIMEOUT);
    if (me.userId === store.getState().user?.userId) account.update({ me });
  }

  const selectProject = (projectId: string | null): void => account.update({ projectId });

  return {
    store,
    deviceInput,
    adopt,
    refresh,
    selectProject,

    async signIn(email: string, password: string): Promise<void> {
      if (!store.getState().serverUrl) throw refused('Enter the server’s address first');
      const variables = { email, password, device: deviceInput() };
      await adopt((await api.mutate(SignIn, variables, SHORT_TIMEOUT)).signIn);
    },

    /** Takes effect at once, with or without signal. Unsent work stays. */
    async signOut(): Promise<void> {
      const as = { serverUrl: store.getState().serverUrl, token: account.token() };
      account.end('user');
      await Promise.allSettled([
        ports.storage.flush(),
        as.token && api.mutate(SignOut, {}, { as, timeoutMs: 5 * SECOND }),
      ]);
    },

    async createProject(id: string, shortCode: string, values: SetupValues<'project'>) {
      await api.mutate(CreateProject, { id, shortCode, values }, SHORT_TIMEOUT);
      await refresh();
      selectProject(id);
    },

    changeServer(typed: string): void {
      if (!ports.network.canChangeServer) throw refused('This app works with one server only');
      if (store.getState().user) throw refused('Sign out before changing the server');
      const isDefault = typed !== '' && typed === ports.network.defaultServerUrl;
      const serverUrl = isDefault ? typed : parseServerAddress(typed);
      if (serverUrl !== store.getState().serverUrl)
        account.update({ serverUrl, signInEnded: false });
    },

    can(action: Action): boolean {
      const { current } = store.getState();
      return current !== null && can(current.role, action);
    },
  };
}
export type Session = ReturnType<typeof createSession>;
