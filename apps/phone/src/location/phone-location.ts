import type { Clock, Stop } from '@debris/client/ports/clock';
import type { LocationPort } from '@debris/client/ports/location';
import type { Fix, LocationAccess } from '@debris/core/places/gps';
import { SECOND } from '@debris/core/time';
import type * as Location from 'expo-location';
import type { Linking, Platform } from 'react-native';

interface LocationParts {
  location: Pick<
    typeof Location,
    | 'Accuracy'
    | 'getForegroundPermissionsAsync'
    | 'requestForegroundPermissionsAsync'
    | 'hasServicesEnabledAsync'
    | 'watchPositionAsync'
  >;
  linking: Pick<typeof Linking, 'openSettings' | 'sendIntent'>;
  os: typeof Platform.OS;
  clock: Clock;
}

const RESTART_AFTER = 2 * SECOND;

export function createPhoneLocation({ location, linking, os, clock }: LocationParts): LocationPort {
  let servicesOff = false;

  async function access(): Promise<LocationAccess> {
    // With location switched off, iOS reports every app as denied.
    servicesOff = !(await location.hasServicesEnabledAsync());
    if (servicesOff) return 'servicesOff';
    const { granted, android, ios } = await location.getForegroundPermissionsAsync();
    if (!granted) return 'denied';
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced'
      ? 'approximate'
      : 'precise';
  }

  function watch(listener: (fix: Fix) => void): Stop {
    let stopAttempt: Stop;
    let previousTimestamp = Infinity;

    function toFix({ coords, timestamp, mocked = false }: Location.LocationObject): Fix {
      // Android may stamp a fix with satellite time, which looks old on a phone whose clock is
      // fast. The first fix can be a stored one; those that follow it are live.
      const isLive = os === 'android' && timestamp > previousTimestamp;
      previousTimestamp = timestamp;
      const at = isLive ? clock.now() : Math.min(timestamp, clock.now());
      return {
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        at,
        mocked,
      };
    }

    /** A watch is refused without permission, and iOS ends it for good on an error. */
    function attempt() {
      let wanted = true;
      function restart() {
        if (!wanted) return;
        stopAttempt();
        stopAttempt = clock.after(RESTART_AFTER, attempt);
      }
      const started = location
        .watchPositionAsync(
          {
            accuracy: location.Accuracy.Highest,
            distanceInterval: 0,
            timeInterval: SECOND,
            // Refusing that dialog, as one must in airplane mode, would refuse satellites too.
            mayShowUserSettingsDialog: false,
          },
          (reading) => wanted && listener(toFix(reading)),
          restart,
        )
        .catch(restart);
      stopAttempt = () => {
        wanted = false;
        void started.then((subscription) => subscription?.remove());
      };
    }

    attempt();
    return () => stopAttempt();
  }

  return {
    access,
    watch,
    async requestAccess() {
      const { granted, canAskAgain } = await location.getForegroundPermissionsAsync();
      if (!granted && canAskAgain) await location.requestForegroundPermissionsAsync();
      return access();
    },
    openSettings() {
      void (servicesOff && os === 'android'
        ? linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : linking.openSettings());
    },
  };
}
