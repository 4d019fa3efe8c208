import type { ExpoConfig } from 'expo/config';

const BLUE = '#0B3B75';
const CAMERA_USE = 'The camera photographs trucks and loads, and scans printed tickets.';

/** A setting that is unset or a full HTTPS address. Anything else stops the build. */
function address(name: string): string {
  const value = process.env[name]?.trim() ?? '';
  if (value && !(/^https:\/\//i.test(value) && URL.canParse(value))) {
    throw new Error(`${name} must be an address that starts with https://`);
  }
  return value;
}

function readSettings() {
  const server = address('EXPO_PUBLIC_SERVER_URL');
  return {
    serverUrl: server && new URL(server).origin,
    baseMapUrl: address('EXPO_PUBLIC_BASE_MAP_URL'),
    sentryDsn: address('EXPO_PUBLIC_SENTRY_DSN'),
  };
}
export type BuildSettings = ReturnType<typeof readSettings>;

export default function config(): ExpoConfig {
  const { APP_ID, APP_VARIANT, EAS_PROJECT_ID, SENTRY_ORG, SENTRY_PROJECT } = process.env;
  const id = APP_ID || 'org.debrisoperations.field';
  const plugins: ExpoConfig['plugins'] = [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 288, backgroundColor: BLUE }],
    ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
    // Its backup rules also cover phone-to-phone transfers, which ignore `allowBackup`.
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Each ticket records where the load was picked up and dumped.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_USE, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_USE,
        microphonePermission: false,
        // Never asked for, but the App Store refuses a build that links this library without it.
        photosPermission: 'The app takes its own photos and does not read your library.',
      },
    ],
    [
      'react-native-nfc-manager',
      // The App Store refuses the NDEF entitlement.
      {
        nfcPermission: 'Truck tags identify each truck and its load.',
        includeNdefEntitlement: false,
      },
    ],
    // `neverForLocation` stays off: it would cap the location permission at Android 11.
    ['react-native-ble-plx', { bluetoothAlwaysPermission: 'Tickets print over Bluetooth.' }],
    '@maplibre/maplibre-react-native',
    'expo-background-task',
    ['expo-dev-client', { addGeneratedScheme: APP_VARIANT === 'development' }],
  ];
  if (SENTRY_ORG) {
    plugins.push([
      '@sentry/react-native/expo',
      { organization: SENTRY_ORG, project: SENTRY_PROJECT },
    ]);
  }

  return {
    name: 'Debris Field',
    slug: 'debris-operations-field',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    icon: './assets/icon.png',
    userInterfaceStyle: 'light',
    ios: {
      bundleIdentifier: id,
      supportsTablet: true,
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          // A development build loads its code from the developer's machine.
          NSAllowsLocalNetworking: APP_VARIANT === 'development',
        },
      },
    },
    android: {
      package: id,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/mark.png',
        monochromeImage: './assets/mark.png',
        backgroundColor: BLUE,
      },
      // WRITE_EXTERNAL_STORAGE stays: up to Android 9 the camera does not open without it.
      blockedPermissions: [
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
      ].map((name) => `android.permission.${name}`),
    },
    plugins,
    extra: { settings: readSettings(), eas: { projectId: EAS_PROJECT_ID } },
  };
}
