import type { SystemPort } from '@debris/client/ports/system';

export const browserSystem: SystemPort = {
  deviceName: 'Browser',
  newId: () => crypto.randomUUID(),
  vibrate() {},
  onForeground(listener) {
    const onChange = () => {
      if (document.visibilityState === 'visible') listener();
    };
    document.addEventListener('visibilitychange', onChange);
    return () => document.removeEventListener('visibilitychange', onChange);
  },
  // A hidden tab's timers keep running, so it needs no turn of its own.
  onBackgroundTurn: () => () => {},
};
