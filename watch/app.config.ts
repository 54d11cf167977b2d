import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Medley',
  slug: 'medley-watch',
  scheme: 'medley',
  version: '0.1.0',
  platforms: ['android'],
  icon: '../assets/icon.png',
  backgroundColor: '#000000',
  userInterfaceStyle: 'dark',
  android: {
    // Google Play lists a Wear OS app under the phone app's package, with version codes of its own.
    package: 'app.medley',
    versionCode: 1_000_001,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: '../assets/adaptive-icon.png', backgroundColor: '#9333EA' },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: ['expo-localization', 'expo-secure-store', 'expo-speech-recognition', './plugins/with-wear-os'],
  experiments: { reactCompiler: true },
};

export default config;
