import { createApp } from '@debris/ui';
import * as mapLibre from '@maplibre/maplibre-react-native';
import netInfo from '@react-native-community/netinfo';
import * as sentry from '@sentry/react-native';
import { registerRootComponent } from 'expo';
import * as background from 'expo-background-task';
import * as camera from 'expo-camera';
import Constants from 'expo-constants';
import * as random from 'expo-crypto';
import * as device from 'expo-device';
import * as documentPicker from 'expo-document-picker';
import * as fileSystem from 'expo-file-system';
import * as haptics from 'expo-haptics';
import * as manipulator from 'expo-image-manipulator';
import * as imagePicker from 'expo-image-picker';
import * as location from 'expo-location';
import * as secureStore from 'expo-secure-store';
import * as sharing from 'expo-sharing';
import * as tasks from 'expo-task-manager';
import { AppState, Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import * as mmkv from 'react-native-mmkv';
import * as nfc from 'react-native-nfc-manager';
import type { BuildSettings } from '../app.config';
import { createCodeScanner } from './camera/code-scanner';
import { createPhonePhotos } from './camera/phone-photos';
import { createPhoneFiles } from './files/phone-files';
import { createPhoneLocation } from './location/phone-location';
import { createPhoneMap } from './map/phone-map';
import { createSentryReporter } from './monitoring/sentry-reporter';
import { createPhoneRoot } from './phone-root';
import { createBlePrinter } from './printer/ble-printer';
import { beginInstallation, openPhoneStorage } from './storage/phone-storage';
import { defineBackgroundTurns } from './system/background-turns';
import { phoneClock as clock } from './system/phone-clock';
import { createPhoneNetwork } from './system/phone-network';
import { createPhoneSystem } from './system/phone-system';
import { createNfcTags } from './tags/nfc-tags';

const settings: BuildSettings = Constants.expoConfig?.extra?.settings;

const reporter = createSentryReporter({ sentry, dsn: settings.sentryDsn, clock });
const system = createPhoneSystem({
  device,
  random,
  haptics,
  appState: AppState,
  onBackgroundTurn: defineBackgroundTurns({ tasks, background, reporter }),
});
const { onForeground } = system;
const storageParts = { mmkv, secureStore, fileSystem, random, reporter };

const openApp = () =>
  createApp({
    clock,
    system,
    reporter,
    storage: openPhoneStorage(storageParts),
    network: createPhoneNetwork({ netInfo, serverUrl: settings.serverUrl }),
    location: createPhoneLocation({ location, linking: Linking, os: Platform.OS, clock }),
    photos: createPhonePhotos({ picker: imagePicker, manipulator, fileSystem }),
    files: createPhoneFiles({ picker: documentPicker, sharing, fileSystem }),
    printer: createBlePrinter({
      createManager: () => new BleManager(),
      Platform,
      PermissionsAndroid,
    }),
    tags: createNfcTags({ nfc, Platform, clock }),
    map: createPhoneMap({ mapLibre, baseMapUrl: settings.baseMapUrl || null }),
    CodeScanner: createCodeScanner({ camera, linking: Linking, onForeground }),
    usesUrls: false,
  });
const startAnew = () => beginInstallation(storageParts);

registerRootComponent(createPhoneRoot({ openApp, startAnew, reporter, onForeground }));
