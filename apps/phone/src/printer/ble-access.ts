import { LinkError, type LinkFault } from '@debris/client/ports/printer';
import type { Permission } from 'react-native';
import type { State } from 'react-native-ble-plx';
import type { BleLibraries, Bluetooth } from './ble-library';

export type BleUse = 'scan' | 'connect';

const ANDROID_12 = 31;

function permissionsFor(use: BleUse, apiLevel: number): Permission[] {
  const nearby: Permission[] = [
    'android.permission.BLUETOOTH_SCAN',
    'android.permission.BLUETOOTH_CONNECT',
  ];
  // Android 12 ignores a request for fine location that does not also ask for coarse.
  const location: Permission[] = [
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ];
  return [...(apiLevel >= ANDROID_12 ? nearby : []), ...(use === 'scan' ? location : [])];
}

/** iOS has no such call: it asks by itself, and a refusal shows as the radio's state. */
export async function askPermission({ Platform, PermissionsAndroid }: BleLibraries, use: BleUse) {
  const needed = Platform.OS === 'android' ? permissionsFor(use, Number(Platform.Version)) : [];
  if (needed.length === 0) return;
  const answers = await PermissionsAndroid.requestMultiple(needed);
  if (needed.some((name) => answers[name] !== 'granted')) throw new LinkError('permissionDenied');
}

const STATE_FAULTS: Partial<Record<`${State}`, LinkFault>> = {
  Unsupported: 'noBluetooth',
  Unauthorized: 'permissionDenied',
  PoweredOff: 'bluetoothOff',
};

/** Waits out Unknown and Resetting, which pass by themselves. Also resolves if `signal` aborts. */
export function poweredOn(manager: Bluetooth, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) return resolve();
    const subscription = manager.onStateChange((state: `${State}`) => {
      const fault = STATE_FAULTS[state];
      if (fault) reject(new LinkError(fault));
      if (fault || state === 'PoweredOn') finish();
    }, true);
    function finish() {
      subscription.remove();
      signal.removeEventListener('abort', finish);
      resolve();
    }
    signal.addEventListener('abort', finish);
  });
}
