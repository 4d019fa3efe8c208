import type { Reporter } from '@debris/client/ports/reporter';
import { StartPage } from '@debris/ui/start-page';
import { useEffect, useState, type ComponentType } from 'react';
import type { SystemPort } from '@debris/client/ports/system';
import { KeyUnavailableError } from './storage/phone-storage';

interface RootParts extends Pick<SystemPort, 'onForeground'> {
  /** Opens the stores and builds the app on them. */
  openApp(): ComponentType;
  /** Sets the present stores aside and begins empty ones. */
  startAnew(): void;
  reporter: Reporter;
}

type Start = { App: ComponentType } | { fault: 'key' | 'other' };

const START_ANEW = {
  title: 'Set up as a new phone?',
  message:
    'Tickets that this phone had not sent will stay locked, and an admin must enter them from their paper copies. Everything that was sent comes back when you sign in.',
  confirm: 'Set up as new',
  danger: true,
};

/** Opens the app at once, as a background turn mounts nothing; or says why it cannot. */
export function createPhoneRoot(parts: RootParts): ComponentType {
  const { openApp, startAnew, reporter, onForeground } = parts;

  function attempt(): Start {
    try {
      return { App: openApp() };
    } catch (error) {
      const fault = error instanceof KeyUnavailableError ? 'key' : 'other';
      if (fault === 'key') reporter.report('storage', 'keyUnavailable');
      else reporter.crash(error);
      return { fault };
    }
  }

  /** Kept outside React: Android can mount the root again, and there must be only one client. */
  let latest = attempt();
  const retry = () => (latest = 'App' in latest ? latest : attempt());

  return function PhoneRoot() {
    const [start, setStart] = useState(latest);
    // iOS may launch the app before the first unlock, when no key can be read.
    useEffect(() => onForeground(() => setStart(retry())), []);
    if ('App' in start) return <start.App />;

    const again = { kind: 'main', label: 'Try again', onPress: () => setStart(retry()) } as const;
    function setUpAsNew() {
      startAnew();
      again.onPress();
    }
    return start.fault === 'key' ? (
      <StartPage
        title="This phone’s records are locked"
        message="The phone did not give the app its key. Nothing has been deleted. Restart the phone, unlock it and try again; do not reinstall the app. If this phone was restored or copied from another, set it up as new."
        actions={[
          again,
          { label: 'Set up as a new phone', question: START_ANEW, onPress: setUpAsNew },
        ]}
      />
    ) : (
      <StartPage
        title="The app could not open its records"
        message="Nothing has been deleted. Free some space on the phone and try again; do not reinstall the app."
        actions={[again]}
      />
    );
  };
}
