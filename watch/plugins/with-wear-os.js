const { AndroidConfig, withAndroidColors, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

/** Wear OS 3. The tiles library needs at least 26. */
const MIN_SDK_VERSION = '30';

const TILE_SERVICE = {
  $: {
    'android:name': 'app.medley.tile.TalkTileService',
    'android:exported': 'true',
    'android:label': '@string/app_name',
    'android:description': '@string/tile_hint',
    'android:icon': '@drawable/tile_button',
    'android:permission': 'com.google.android.wearable.permission.BIND_TILE_PROVIDER',
  },
  'intent-filter': [{ action: [{ $: { 'android:name': 'androidx.wear.tiles.action.BIND_TILE_PROVIDER' } }] }],
  'meta-data': [{ $: { 'android:name': 'androidx.wear.tiles.PREVIEW', 'android:resource': '@drawable/tile_preview' } }],
};

const LISTEN_ACTIVITY = {
  $: {
    'android:name': 'app.medley.tile.ListenActivity',
    'android:exported': 'true',
    'android:excludeFromRecents': 'true',
    'android:taskAffinity': '',
    'android:theme': '@android:style/Theme.NoDisplay',
  },
};

/** Returns `elements` with `element` in place of any that has its name, so that prebuild can run again. */
function upsertElement(elements = [], element) {
  return [...elements.filter(({ $ }) => $['android:name'] !== element.$['android:name']), element];
}

function addWearOsEntries(androidManifest) {
  const { manifest } = androidManifest;
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  manifest['uses-feature'] = upsertElement(manifest['uses-feature'], {
    $: { 'android:name': 'android.hardware.type.watch' },
  });
  // False would tell Google Play that the watch needs the phone in reach. It needs it only to pair.
  AndroidConfig.Manifest.addMetaDataItemToMainApplication(
    application,
    'com.google.android.wearable.standalone',
    'true',
  );
  application.service = upsertElement(application.service, TILE_SERVICE);
  application.activity = upsertElement(application.activity, LISTEN_ACTIVITY);
}

/** Makes the Android project a standalone Wear OS app, and declares the components of modules/talk-tile. */
module.exports = function withWearOs(config) {
  config = withAndroidManifest(config, (mod) => {
    addWearOsEntries(mod.modResults);
    return mod;
  });
  config = withAndroidColors(config, (mod) => {
    AndroidConfig.Colors.assignColorValue(mod.modResults, { name: 'splashscreen_background', value: '#000000' });
    return mod;
  });
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, 'android.minSdkVersion', MIN_SDK_VERSION);
    return mod;
  });
};
