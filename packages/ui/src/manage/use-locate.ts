import type { Client } from '@debris/client/client';
import type { Gps } from '@debris/core/places/gps';
import type { Point } from '@debris/core/places/point';
import { useClient } from '../app/client-context';
import { useDialogs } from '../kit/dialogs';

function firstAnswer({ gps }: Client): Promise<Gps> {
  const stopWatching = gps.watch();
  return new Promise<Gps>((resolve) => {
    const unsubscribe = gps.store.subscribe(check);
    function check() {
      const now = gps.current();
      if (now.state === 'searching') return;
      unsubscribe();
      resolve(now);
    }
    check();
  }).finally(stopWatching);
}

/** Finds the admin's position on request, so that an office browser is not asked for it unbidden. */
export function useLocate() {
  const client = useClient();
  const dialogs = useDialogs();

  return async ({ exact }: { exact: boolean }): Promise<Point | null> => {
    const { state, position } = await firstAnswer(client);
    if (!position) {
      const isOff = state === 'denied' || state === 'servicesOff';
      await dialogs.tell({
        title: isOff ? 'Location is off' : 'No position yet',
        message: isOff
          ? 'Allow location for this app in the system settings, then try again.'
          : 'Move into the open and try again.',
      });
      return null;
    }
    const accepted =
      !exact ||
      state === 'good' ||
      (await dialogs.warn({
        title: 'Weak GPS – wait or continue',
        message: 'This position may be well off. Check it on the map before you save.',
        cancel: 'Wait',
      }));
    return accepted ? { lat: position.lat, lng: position.lng } : null;
  };
}
