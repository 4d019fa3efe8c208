import type { PermissionsAndroid } from 'react-native';
import type { BleManager } from 'react-native-ble-plx';

export type Bluetooth = Pick<
  BleManager,
  | 'onStateChange'
  | 'startDeviceScan'
  | 'stopDeviceScan'
  | 'connectToDevice'
  | 'cancelDeviceConnection'
  | 'requestMTUForDevice'
  | 'discoverAllServicesAndCharacteristicsForDevice'
  | 'servicesForDevice'
  | 'monitorCharacteristicForDevice'
  | 'writeCharacteristicWithResponseForDevice'
>;

export interface BleLibraries {
  /** Called on first use, because iOS asks for Bluetooth as soon as a manager exists. */
  createManager(): Bluetooth;
  Platform: { OS: string; Version?: number | string };
  PermissionsAndroid: Pick<typeof PermissionsAndroid, 'requestMultiple'>;
}
