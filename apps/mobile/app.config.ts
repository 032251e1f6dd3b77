import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const APPLICATION_ID = 'app.fieldvisit.mobile';
const BRAND_COLOR = '#0D3134';
const GOOGLE_MAPS_ANDROID_API_KEY = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const config: ExpoConfig = {
  name: 'Field Visit',
  slug: 'field-visit',
  scheme: 'fieldvisit',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { es: './locales/es.json', pt: './locales/pt.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSCameraUsageDescription: 'Field Visit uses the camera to capture evidence of your visits.',
      NSMicrophoneUsageDescription:
        'Field Visit uses the microphone to record sound in your videos.',
      // Without it, "Save to Photos" on a web survey's image crashes the app.
      NSPhotoLibraryAddUsageDescription:
        'Field Visit lets you save an image from a web survey to your library.',
      NSPhotoLibraryUsageDescription:
        'Field Visit lets you attach a photo from your library to a web survey.',
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: BRAND_COLOR },
    // A restored outbox would share its device id and sequence numbers with the original phone.
    allowBackup: false,
    permissions: ['android.permission.CAMERA', 'android.permission.RECORD_AUDIO'],
    blockedPermissions: [
      'android.permission.ACCESS_BACKGROUND_LOCATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      { image: './assets/icon-foreground.png', imageWidth: 240, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Field Visit uses your location to confirm that you are at the store during a visit.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        // The library links Core Motion, and App Store Connect rejects a build without this text.
        motionUsagePermission: 'Field Visit does not read your motion or fitness activity.',
      },
    ],
    // From Android 12, `allowBackup` may not stop a transfer to a new phone. This plugin's backup
    // rules include shared preferences only, which leaves out the local store and the media.
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
    // On Android, the list would strip the libraries' regional resources, such as `pt-rBR`.
    ['expo-localization', { supportedLocales: { ios: ['en', 'es', 'pt'] } }],
    'expo-background-task',
    './plugins/with-capture-queries',
    ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY }],
  ],
  extra: { hasAndroidMapsKey: Boolean(GOOGLE_MAPS_ANDROID_API_KEY) },
};

export default config;
