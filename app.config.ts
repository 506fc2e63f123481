import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { dark, light } from './app/theme/colors.json';
import { version } from './package.json';

const GOOGLE_MAPS_API_KEY = process.env.GOOGLE_MAPS_API_KEY;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICE_INFO_PLIST = process.env.GOOGLE_SERVICE_INFO_PLIST;

const APP_ID = process.env.APP_ID ?? 'app.daymark';

const BACKGROUND_LOCATION_REASON =
  'Daymark records your work route while you are clocked in, even when the app is closed. You, your managers and admins can see it.';

// These plugins fail without the Firebase files. react-native.config.js has the same condition.
const firebasePlugins: ExpoConfig['plugins'] =
  GOOGLE_SERVICES_JSON || GOOGLE_SERVICE_INFO_PLIST
    ? [
        // Swift Package Manager rejects the static frameworks that react-native-maps needs.
        ['@react-native-firebase/app', { ios: { disableSPM: true } }],
        '@react-native-firebase/crashlytics',
        [
          'expo-build-properties',
          { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
        ],
      ]
    : [];

/** Google Play requires this declaration from an app that tracks employees. */
const withMonitoringDeclaration: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'isMonitoringTool',
      'enterprise_management',
    );
    return mod;
  });

const config: ExpoConfig = {
  name: 'Daymark',
  slug: 'daymark',
  scheme: 'daymark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    googleServicesFile: GOOGLE_SERVICE_INFO_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // A restored backup would replay another phone's queue and copy its track points to the cloud.
    allowBackup: false,
    // expo-task-manager schedules persisted jobs, which Android rejects without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
  },
  extra: { hasGoogleMapsKey: Boolean(GOOGLE_MAPS_API_KEY) },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 112,
        backgroundColor: light.background,
        dark: { image: './assets/logo.png', backgroundColor: dark.background },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Daymark uses your location to confirm where you clock in and out.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_REASON,
        locationAlwaysPermission: BACKGROUND_LOCATION_REASON,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        photosPermission: 'Daymark opens your photos so that you can attach one.',
        cameraPermission: 'Daymark uses the camera so that you can attach a photo.',
        microphonePermission: false,
      },
    ],
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: light.primary, defaultChannel: 'default' },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_API_KEY }],
    '@react-native-community/datetimepicker',
    'expo-localization',
    ...firebasePlugins,
  ],
};

export default withMonitoringDeclaration(config);
