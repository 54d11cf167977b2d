const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = require('expo/config-plugins');

const SERVICE_NAME = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';
const PERMISSIONS = ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MICROPHONE', 'POST_NOTIFICATIONS', 'WAKE_LOCK'];

/** The logo's bars. Android draws a notification's icon from its alpha channel only. */
const NOTIFICATION_ICON = `<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="72" android:viewportHeight="72">
  <path android:pathData="M8,25v22M22,14v44M36,29v14M50,14v44M64,25v22"
    android:strokeColor="#FFFFFF" android:strokeWidth="8.5" android:strokeLineCap="round" />
</vector>
`;

function withMicrophoneService(config) {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const otherServices = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME);
    const attributes = {
      'android:name': SERVICE_NAME,
      'android:exported': 'false',
      'android:foregroundServiceType': 'microphone',
      'android:stopWithTask': 'true',
    };
    application.service = [...otherServices, { $: attributes }];
    return mod;
  });
}

function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const drawableDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/drawable');
      await mkdir(drawableDirectory, { recursive: true });
      await writeFile(path.join(drawableDirectory, 'hands_free_notification.xml'), NOTIFICATION_ICON);
      return mod;
    },
  ]);
}

/** Declares the service of react-native-background-actions as a microphone foreground service. */
module.exports = function withHandsFreeService(config) {
  return withPlugins(config, [
    [AndroidConfig.Permissions.withPermissions, PERMISSIONS.map((name) => `android.permission.${name}`)],
    withMicrophoneService,
    withNotificationIcon,
  ]);
};
