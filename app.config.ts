import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#9333EA';
const CAMERA_PERMISSION = 'Medley uses the camera for photos that you want to ask about or scan.';

const config: ExpoConfig = {
  name: 'Medley',
  slug: 'medley',
  scheme: 'medley',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.medley', supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: 'app.medley',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    ],
  },
  plugins: [
    'expo-router',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 96,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#121212' },
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Medley opens the photos that you choose to ask about or edit.',
        cameraPermission: CAMERA_PERMISSION,
      },
    ],
    ['expo-camera', { cameraPermission: CAMERA_PERMISSION, barcodeScannerEnabled: false }],
    [
      'expo-audio',
      {
        microphonePermission: 'Medley uses the microphone when you speak to it or record a music sample.',
        enableBackgroundPlayback: false,
        enableBackgroundRecording: false,
      },
    ],
    // Both options default to false. Naming them would also remove other plugins' background audio mode.
    'expo-video',
    [
      'expo-media-library',
      {
        savePhotosPermission: 'Medley saves the images and videos that you choose to your photos.',
        granularPermissions: [],
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
