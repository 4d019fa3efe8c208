import type { Clock } from '@debris/client/ports/clock';
import type { LocationPort } from '@debris/client/ports/location';
import type { LocationAccess } from '@debris/core/places/gps';
import type { Point } from '@debris/core/places/point';
import { SECOND } from '@debris/core/time';
import type { StoreApi } from 'zustand/vanilla';

export interface Whereabouts {
  locationAccess: LocationAccess;
  /** Null where no satellite is in view. */
  position: Point | null;
  accuracyM: number | null;
  mocked: boolean;
}

type Watched<T> = Pick<StoreApi<T>, 'getState' | 'subscribe'>;

/** A receiver that reports wherever it is told it is: once a second, and at once when moved. */
export function createLocation(
  whereabouts: Watched<Whereabouts>,
  clock: Clock,
  openSettings: () => void,
): LocationPort {
  const access = async () => whereabouts.getState().locationAccess;
  return {
    access,
    requestAccess: access,
    openSettings,
    watch(listener) {
      let stopTimer = clock.after(0, report);
      const unsubscribe = whereabouts.subscribe(report);

      function report() {
        stopTimer();
        stopTimer = clock.after(SECOND, report);
        const { locationAccess, position, accuracyM, mocked } = whereabouts.getState();
        if (!position || locationAccess === 'denied' || locationAccess === 'servicesOff') return;
        listener({ lat: position.lat, lng: position.lng, accuracyM, mocked, at: clock.now() });
      }

      return () => {
        stopTimer();
        unsubscribe();
      };
    },
  };
}
