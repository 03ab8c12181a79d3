import type { ExpoConfig } from 'expo/config';
import { join } from 'node:path';

// Absolute, because the dev entry in dev/app shares this config from another folder.
const asset = (name: string) => join(__dirname, 'assets', name);

const GREEN = '#2E7D32';
const GROUND = '#F5F7F5';
const APP_ID = 'app.frutear';
const CAMERA_REASON = 'Frutear uses the camera when you add a photo of a tree.';

const config: ExpoConfig = {
  name: 'Frutear',
  slug: 'frutear',
  scheme: 'frutear',
  description: "A map of a city's fruit trees, made by the people who walk it.",
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: asset('icon.png'),
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    adaptiveIcon: { foregroundImage: asset('adaptive-icon.png'), backgroundColor: GROUND },
  },
  web: { output: 'single', favicon: asset('favicon.png'), themeColor: GREEN },
  experiments: { baseUrl: '/app' },
  plugins: [
    'expo-font',
    ['expo-secure-store', { faceIDPermission: false }],
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['en', 'pt-BR'] }],
    [
      'expo-splash-screen',
      { image: asset('splash.png'), imageWidth: 200, backgroundColor: GROUND },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_GOOGLE_MAPS_API_KEY }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Frutear reads your location when you tap GPS, confirm a tree or walk together.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_REASON, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Frutear opens your photos when you add one to a tree.',
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
  ],
};

export default config;
