import type { SystemPort } from '@debris/client/ports/system';
import type * as Crypto from 'expo-crypto';
import type * as Device from 'expo-device';
import type * as Haptics from 'expo-haptics';
import type { AppState } from 'react-native';

interface SystemParts extends Pick<SystemPort, 'onBackgroundTurn'> {
  device: Pick<typeof Device, 'modelName'>;
  random: Pick<typeof Crypto, 'randomUUID'>;
  haptics: Pick<typeof Haptics, 'notificationAsync' | 'NotificationFeedbackType'>;
  appState: Pick<typeof AppState, 'addEventListener' | 'currentState'>;
}

export function createPhoneSystem(parts: SystemParts): SystemPort {
  const { device, random, haptics, appState, onBackgroundTurn } = parts;
  const { Success: success, Error: failure } = haptics.NotificationFeedbackType;
  return {
    deviceName: device.modelName ?? 'Phone',
    newId: () => random.randomUUID().toLowerCase(),
    vibrate(outcome) {
      // A tablet may have no motor, and the screen shows the outcome anyway.
      haptics.notificationAsync({ success, failure }[outcome]).catch(() => {});
    },
    onForeground(listener) {
      let previousState = appState.currentState;
      const subscription = appState.addEventListener('change', (state) => {
        // iOS reports `inactive` for every NFC sheet, while the app and its socket keep running.
        if (state === 'inactive' || state === previousState) return;
        previousState = state;
        if (state === 'active') listener();
      });
      return () => subscription.remove();
    },
    onBackgroundTurn,
  };
}
