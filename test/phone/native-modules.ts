import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { phoneClock as clock } from '../../apps/phone/src/system/phone-clock';
import { createFakeNfc } from '../../dev/stand-ins/nfc/fake-nfc-library';
import { createFakeBle } from '../../dev/stand-ins/printer/fake-ble-plx';
import { createZebra } from '../../dev/stand-ins/printer/simulated-zebra';
import { createFakeCamera } from './fakes/camera';
import { createFakeFileSystem } from './fakes/file-system';
import { createFakeLocation } from './fakes/location';
import { createFakeMapLibre } from './fakes/map-libre';
import { createFakeMmkv } from './fakes/mmkv';
import { createFakeNetwork, SERVER_URL } from './fakes/network';
import { createFakeSecureStore } from './fakes/secure-store';
import { createFakeNativeSentry } from './fakes/sentry';

const SETTINGS = {
  serverUrl: SERVER_URL,
  baseMapUrl: '',
  sentryDsn: 'https://key@sentry.example.org/1',
};

/** Replaces what needs a phone with fakes, and returns their controls. jest-expo mocks the rest. */
export function fakeNativeModules() {
  const os = Platform.OS;
  const disk = createFakeFileSystem();
  const zebra = createZebra();
  const phone = {
    disk,
    zebra,
    ble: createFakeBle({ os, zebra, clock }),
    nfc: createFakeNfc({ os, clock }),
    gps: createFakeLocation(os),
    camera: createFakeCamera(os, disk.library),
    keychain: createFakeSecureStore(os),
    network: createFakeNetwork(globalThis.expo),
    sentry: createFakeNativeSentry(),
    tasks: { defineTask: jest.fn() },
  };

  const libraries = {
    '@react-native-community/netinfo': { default: { configure() {}, addEventListener() {} } },
    'expo-background-task': {
      BackgroundTaskResult: { Success: 1, Failed: 2 },
      async registerTaskAsync() {},
    },
    'expo-constants': { default: { expoConfig: { extra: { settings: SETTINGS } } } },
    'expo-crypto': {
      randomUUID: () => crypto.randomUUID(),
      getRandomValues: (bytes) => crypto.getRandomValues(bytes),
    },
    'expo-device': { modelName: 'Test phone' },
    'expo-file-system': disk.library,
    'expo-image-manipulator': phone.camera.manipulator,
    'expo-image-picker': phone.camera.picker,
    'expo-location': phone.gps.library,
    'expo-secure-store': phone.keychain.library,
    'expo-task-manager': phone.tasks,
    'react-native-ble-plx': { BleManager: jest.fn(() => phone.ble.manager) },
    'react-native-mmkv': createFakeMmkv(disk),
    'react-native-nfc-manager': phone.nfc.library,
    'react-native-safe-area-context': jest.requireActual('react-native-safe-area-context/jest/mock')
      .default,
  };
  for (const [name, library] of Object.entries(libraries)) {
    jest.doMock(name, () => ({ __esModule: true, ...library }));
  }

  Object.assign(NativeModules, createFakeMapLibre().nativeModules, {
    RNSentry: phone.sentry.nativeModule,
  });
  Object.assign(PermissionsAndroid, phone.ble.PermissionsAndroid);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(phone.ble.Platform.Version);
  globalThis.expo.modules.ExpoFetchModule = phone.network.nativeModule;
  // A socket that never opens.
  globalThis.WebSocket = class {
    static CONNECTING = 0;
    static OPEN = 1;
    static CLOSING = 2;
    static CLOSED = 3;
    close() {}
  };
  // On a phone this handler ends the app; under Jest it would throw.
  ErrorUtils.setGlobalHandler(() => {});
  return phone;
}
