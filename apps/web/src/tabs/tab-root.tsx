import { createApp } from '@debris/ui';
import { Loading } from '@debris/ui/kit/states';
import { StartPage } from '@debris/ui/start-page';
import type { ComponentType, ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { create } from 'zustand';
import { openPorts } from '../open-ports';
import { runWithTabLock, type TabOwner } from './tab-lock';

const WAITING = {
  moved: {
    title: 'Open in another tab',
    message: 'The app runs in one tab at a time, so that no ticket number is used twice.',
    label: 'Use here',
  },
  editing: {
    title: 'A form is unfinished in another tab',
    message: 'Save it there first. If you use the app here, what was typed there is lost.',
    label: 'Use here anyway',
  },
  failed: {
    title: 'This browser could not open its storage',
    message: 'Allow this site to store data, free some disk space, or use a newer browser.',
    label: 'Try again',
  },
};

/** The app while this tab owns the data called `name`, and a waiting page while another does. */
export function createTabRoot(name: string): ComponentType {
  const usePage = create<{ page: ReactNode }>(() => ({ page: null }));
  const show = (page: ReactNode) => usePage.setState({ page });

  async function start(): Promise<TabOwner> {
    const ports = await openPorts(name);
    const App = createApp(ports);
    show(<App />);
    return {
      // A form with typed text cancels this event, to guard against a reload.
      isEditing: () => !dispatchEvent(new Event('beforeunload', { cancelable: true })),
      stop() {
        flushSync(() => show(<Loading />));
        // `close` rejects if another tab has already taken over the storage, which is no storage
        // failure. Each save awaits its own flush, so none was confirmed and then dropped.
        return ports.storage.close().catch(() => {});
      },
    };
  }

  async function claimLock(force: boolean) {
    show(<Loading />);
    const outcome = await runWithTabLock({ name, force, start }).catch((error: unknown) => {
      console.error(error);
      return 'failed' as const;
    });
    const { label, ...words } = WAITING[outcome];
    const onPress = () => void claimLock(outcome === 'editing');
    show(<StartPage {...words} actions={[{ kind: 'main', label, onPress }]} />);
  }

  void claimLock(false);
  return function TabRoot() {
    return usePage().page;
  };
}
