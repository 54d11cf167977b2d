import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#9333EA';
const CAMERA_PERMISSION = 'Medley uses the camera for photos that you want to ask about or scan.';
const WIDGET_DESCRIPTION = 'Opens Medley already listening.';
const WIDGET_TEXTS = {
  widget_talk_label: 'Talk',
  widget_ask_label: 'Ask Medley',
  widget_talk_description: WIDGET_DESCRIPTION,
  widget_ask_description: WIDGET_DESCRIPTION,
};

const config: ExpoConfig = {
  name: 'Medley',
  slug: 'medley',
  scheme: 'medley',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  // The texts that the system shows: permission prompts and the widget gallery.
  locales: { es: './plugins/locales/es.json', 'zh-Hans': './plugins/locales/zh-Hans.json' },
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
    [
      'expo-speech-recognition',
      { speechRecognitionPermission: 'Medley turns what you say into text, for dictation and hands-free questions.' },
    ],
    './plugins/with-hands-free-service',
    ['./plugins/with-widget-translations', WIDGET_TEXTS],
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            name: 'Talk',
            label: '@string/widget_talk_label',
            description: WIDGET_DESCRIPTION,
            minWidth: '40dp',
            minHeight: '40dp',
            targetCellWidth: 1,
            targetCellHeight: 1,
            resizeMode: 'horizontal|vertical',
            previewImage: './assets/icon.png',
          },
          {
            name: 'Ask',
            label: '@string/widget_ask_label',
            description: WIDGET_DESCRIPTION,
            minWidth: '180dp',
            minHeight: '56dp',
            targetCellWidth: 4,
            targetCellHeight: 1,
            resizeMode: 'horizontal',
          },
        ],
      },
    ],
    './plugins/without-push-entitlement',
    [
      'expo-widgets',
      {
        bundleIdentifier: 'app.medley.widgets',
        groupIdentifier: 'group.app.medley',
        widgets: [
          {
            name: 'Talk',
            displayName: WIDGET_TEXTS.widget_talk_label,
            description: WIDGET_DESCRIPTION,
            supportedFamilies: ['systemSmall', 'systemMedium', 'accessoryCircular'],
            contentMarginsDisabled: true,
          },
        ],
      },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
