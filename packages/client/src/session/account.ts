import type { Role } from '@debris/core/permissions';
import type { Project } from '@debris/core/setup/rows';
import { dequal } from 'dequal/lite';
import { createStore } from 'zustand/vanilla';
import type { ClientPorts } from '../ports';
import { paired } from '../storage/paired';
import { mustWrite, parseStored, STORED_FORMAT, tryWrite } from '../storage/section';

export interface Membership {
  memberId: string;
  role: Role;
  project: Pick<Project, 'id' | 'name' | 'eventName' | 'shortCode' | 'status'>;
}

interface User {
  userId: string;
  email: string;
  isServerAdmin: boolean;
}

interface Me extends User {
  memberships: Membership[];
}

export interface SignedIn {
  token: string;
  deviceId: string;
  deviceSecret: string;
  serverTime: number;
  me: Me;
}

export interface SessionState {
  serverUrl: string;
  deviceId: string | null;
  /** Null while nobody is signed in. */
  user: User | null;
  /** The server ended the last sign-in; the user did not. */
  signInEnded: boolean;
  /** Goes up whenever a sign-in begins or ends. */
  signIns: number;
  lastEmail: string;
  memberships: Membership[];
  current: Membership | null;
}

/** One secret, so that a token can never be found beside another server's address. */
interface Credentials extends Pick<SignedIn, 'deviceId' | 'deviceSecret'> {
  serverUrl: string;
  userId: string;
  token: string | null;
}

interface Saved extends Pick<SessionState, 'serverUrl' | 'deviceId' | 'signInEnded'> {
  me: Me | null;
  projectId: string | null;
}

const CREDENTIALS = `${STORED_FORMAT}.credentials`;

/** Who is signed in on this device, as it is stored. It makes no requests. */
export function createAccount({ storage, network, reporter }: ClientPorts) {
  const home = paired<Saved>(storage, 'account');
  let credentials = parseStored<Credentials>(storage.secrets.get(CREDENTIALS));
  let signIns = 0;
  const saved = (): Saved =>
    home.get() ?? { serverUrl: '', deviceId: null, signInEnded: false, me: null, projectId: null };
  const serverUrl = () =>
    (network.canChangeServer && saved().serverUrl) || network.defaultServerUrl;

  // A reinstall can keep the secrets and a restore the stores. Either way the counter is in doubt,
  // so the device is its old self only when both agree.
  const device = () =>
    credentials?.serverUrl === serverUrl() && credentials.deviceId === saved().deviceId
      ? credentials
      : undefined;
  const token = () => (device()?.userId === saved().me?.userId && device()?.token) || null;

  function describe(previous?: SessionState): SessionState {
    const { me, projectId, signInEnded } = saved();
    const active = token() ? me : null;
    const user = active && {
      userId: active.userId,
      email: active.email,
      isServerAdmin: active.isServerAdmin,
    };
    const memberships = active?.memberships ?? [];
    const current = memberships.find(({ project }) => project.id === projectId) ?? null;
    const steady = <T>(was: T | undefined, is: T) => (was && dequal(was, is) ? was : is);
    return {
      serverUrl: serverUrl(),
      deviceId: device()?.deviceId ?? null,
      user: steady(previous?.user, user),
      signInEnded,
      signIns,
      lastEmail: me?.email ?? '',
      memberships: steady(previous?.memberships, memberships),
      current: steady(previous?.current, current),
    };
  }

  const store = createStore<SessionState>(() => describe());
  const identify = ({ deviceId, current }: SessionState) =>
    reporter.identify({ deviceId, projectId: current?.project.id ?? null });
  identify(store.getState());
  store.subscribe(identify);

  function update(changes: Partial<Saved>) {
    const next = { ...saved(), ...changes };
    if (!dequal(next, saved())) tryWrite(() => home.set(next));
    const state = describe(store.getState());
    if (!dequal(state, store.getState())) store.setState(state);
  }

  function keep(next: Credentials) {
    mustWrite(() => storage.secrets.set(CREDENTIALS, JSON.stringify(next)));
    credentials = next;
  }

  function setToken(next: string | null) {
    if (!credentials) return;
    const changed = (credentials = { ...credentials, token: next });
    const kept = tryWrite(() => keep(changed));
    if (!kept && next === null) tryWrite(() => storage.secrets.delete(CREDENTIALS));
  }

  return {
    store,
    device,
    token,
    setToken,
    update,
    begin({ token, deviceId, deviceSecret, me }: SignedIn): void {
      const projectId = me.userId === saved().me?.userId ? saved().projectId : null;
      home.set({ serverUrl: serverUrl(), deviceId, signInEnded: false, me, projectId });
      keep({ serverUrl: serverUrl(), deviceId, deviceSecret, userId: me.userId, token });
      signIns++;
      update({});
    },
    end(by: 'user' | 'server'): void {
      setToken(null);
      signIns++;
      update(by === 'server' ? { signInEnded: true } : { me: null, projectId: null });
    },
    /** What a pull revealed about the user's place in a project. Null if there is none any more. */
    setMembership(projectId: string, membership: Membership | null): void {
      const { me } = saved();
      if (!me) return;
      const memberships = me.memberships.flatMap((known) =>
        known.project.id === projectId ? (membership ?? []) : known,
      );
      update({ me: { ...me, memberships }, ...(!membership && { projectId: null }) });
    },
  };
}
export type Account = ReturnType<typeof createAccount>;
