// Expo transpiles only this file. The hook lets it import other TypeScript modules.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { assertReleaseApiUrl } from './plugins/assertReleaseApiUrl';
import { BRAND_COLORS, PALETTES } from './src/constants/tokens';

const APPLICATION_ID = 'com.amberlane.driver';
const BUILD_NUMBER = 1;
const NOTIFICATION_ICON = './assets/notification-icon.png';

const PERMISSION_TEXTS = {
  camera:
    'Amberlane uses the camera to scan your vehicle’s code, check your face when you start duty and photograph bills.',
  microphone:
    'Amberlane records only while you hold the Talk button, so the office and other drivers can hear you.',
  photos: 'Amberlane attaches the photo you choose to your bill.',
  location:
    'Amberlane shares your location with the office while you are on duty, so they can dispatch and follow trips.',
  backgroundLocation:
    'Choose Always so the office can follow your trips while your phone is locked or showing directions. Sharing stops when you end duty.',
  motion: 'Amberlane does not read your motion or fitness activity.',
};

const UNUSED_ANDROID_PERMISSIONS = [
  // From Expo's template, expo-file-system and expo-image-picker. The system photo picker needs none.
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  // From Notifee, for scheduled notifications and for closing the notification drawer.
  'SCHEDULE_EXACT_ALARM',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  // From androidx.biometric, a dependency of expo-secure-store.
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  // From NetInfo, for the Wi-Fi name and signal strength.
  'ACCESS_WIFI_STATE',
];

// Expo CLI sets NODE_ENV to production whenever it creates a release bundle.
if (process.env.NODE_ENV === 'production') assertReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY?.trim();

const config: ExpoConfig = {
  name: 'Amberlane',
  slug: 'amberlane',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BRAND_COLORS.navy,
  primaryColor: BRAND_COLORS.navy,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    config: { usesNonExemptEncryption: false },
    // Plain HTTP is allowed only to a development server on the local network.
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true } },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLORS.gold },
    // A restored backup would replay another phone's outbox and location queue.
    allowBackup: false,
    // react-native-screens 4 does not support it.
    predictiveBackGestureEnabled: false,
    // expo-task-manager schedules persisted jobs, which throw without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: BRAND_COLORS.navy },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PERMISSION_TEXTS.location,
        locationAlwaysAndWhenInUsePermission: PERMISSION_TEXTS.backgroundLocation,
        // Only iOS 10 and earlier read this key.
        locationAlwaysPermission: false,
        // Never shown, but the library links Core Motion and App Store Connect rejects a build without it.
        motionUsagePermission: PERMISSION_TEXTS.motion,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-audio', { microphonePermission: PERMISSION_TEXTS.microphone, enableBackgroundPlayback: true }],
    'expo-background-task',
    ['expo-camera', { cameraPermission: PERMISSION_TEXTS.camera }],
    // microphonePermission: false would remove RECORD_AUDIO from the whole app.
    ['expo-image-picker', { photosPermission: PERMISSION_TEXTS.photos }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ['./plugins/withAccentColor.ts', { light: PALETTES.light.secondary, dark: PALETTES.dark.primary }],
    ['./plugins/withNotifee.ts', { icon: NOTIFICATION_ICON }],
    './plugins/withoutBackgroundFetch.ts',
  ],
  extra: { hasGoogleMapsApiKey: Boolean(googleMapsApiKey) },
};

export default config;
