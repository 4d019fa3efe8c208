import type { LocationPort } from '@debris/client/ports/location';
import type { LocationAccess } from '@debris/core/places/gps';
import { SECOND } from '@debris/core/time';

export function createBrowserLocation(): LocationPort {
  /** Safari, and Firefox after "allow once", go on reporting `prompt` once the user has agreed. */
  let agreed = false;

  /** The timeout starts once the user has answered the prompt. */
  const locate = (timeout: number) =>
    new Promise<GeolocationCoordinates | null>((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => {
          agreed = true;
          resolve(coords);
        },
        (error) => {
          agreed = error.code !== error.PERMISSION_DENIED;
          resolve(null);
        },
        { enableHighAccuracy: true, maximumAge: 0, timeout },
      );
    });

  async function access(): Promise<LocationAccess> {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'granted' || (state === 'prompt' && agreed) ? 'precise' : 'denied';
  }

  return {
    access,
    async requestAccess() {
      if ((await access()) === 'denied') await locate(SECOND);
      return access();
    },
    // `watchPosition` falls silent while the user stands still, so this asks again and again.
    watch(listener) {
      let watching = true;
      async function poll() {
        if (!watching) return;
        const coords = (await access()) === 'precise' ? await locate(10 * SECOND) : null;
        if (coords && watching) {
          const { latitude: lat, longitude: lng, accuracy: accuracyM } = coords;
          listener({ lat, lng, accuracyM, at: Date.now(), mocked: false });
        }
        setTimeout(poll, SECOND);
      }
      void poll();
      return () => {
        watching = false;
      };
    },
    openSettings: null,
  };
}
