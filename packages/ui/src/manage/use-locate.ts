import type { Point } from '@debris/core/places/point';
import { useClient } from '../app/client-context';
import { useDialogs } from '../kit/dialogs';

/** Returns a function that reads the position. Permission is not requested until it is called. */
export function useLocate() {
  const { gps } = useClient();
  const dialogs = useDialogs();

  return async ({ exact }: { exact: boolean }): Promise<Point | null> => {
    const stopWatching = gps.watch();
    const { state, position } = await gps.waitForResult().finally(stopWatching);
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
