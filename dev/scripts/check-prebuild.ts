// Generates the native projects in a temporary copy, and checks what they declare. It compiles nothing.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { AndroidConfig, XML } from 'expo/config-plugins';

const PROJECT_FILES = ['app.config.ts', 'assets', 'index.ts', 'package.json', 'plugins'];

const EXPECTED_ANDROID_PERMISSIONS = [
  'CAMERA',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

/** expo-dev-client adds it, and removes it again in a build phase of release builds. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

async function checkAndroid(projectDirectory: string) {
  const mainDirectory = join(projectDirectory, 'android/app/src/main');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(join(mainDirectory, 'AndroidManifest.xml'));
  const { service = [], receiver = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);

  const permissions = (manifest.manifest['uses-permission'] ?? [])
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);

  const foregroundServices = service
    .filter(({ $ }) => $['android:foregroundServiceType'])
    .map(({ $ }) => [$['android:name'], $['android:foregroundServiceType'], $['android:exported']]);
  assert.deepEqual(foregroundServices, [
    ['com.asterinet.react.bgactions.RNBackgroundActionsTask', 'microphone', 'false'],
  ]);
  await XML.readXMLAsync({ path: join(mainDirectory, 'res/drawable/hands_free_notification.xml') });

  assert.ok(AndroidConfig.Scheme.hasScheme('medley', manifest), 'AndroidManifest.xml lacks the scheme medley');
  assert.match(JSON.stringify(manifest.manifest.queries), /android\.speech\.RecognitionService/);

  for (const widgetName of ['Talk', 'Ask']) {
    const hasReceiver = receiver.some(({ $ }) => $['android:name'].endsWith(`.widget.${widgetName}`));
    assert.ok(hasReceiver, `AndroidManifest.xml lacks the receiver of the widget ${widgetName}`);
    const providerPath = join(mainDirectory, `res/xml/widgetprovider_${widgetName.toLowerCase()}.xml`);
    assert.ok(existsSync(providerPath), `${providerPath} does not exist`);
  }
  const readStrings = (directory: string) => readFileSync(join(mainDirectory, 'res', directory, 'strings.xml'), 'utf8');
  for (const directory of ['values', 'values-b+es', 'values-b+zh+Hans']) {
    assert.equal(
      readStrings(directory).match(/<string name="widget_\w+">/g)?.length,
      4,
      `widget texts in ${directory}`,
    );
  }
  console.log(`android: ${permissions.length} permissions, the microphone service, the scheme and 2 widgets`);
}

function checkIos(projectDirectory: string) {
  const readIosFile = (path: string) => readFileSync(join(projectDirectory, 'ios', path), 'utf8');
  const infoPlist = readIosFile('Medley/Info.plist');

  const usages = [...infoPlist.matchAll(/<key>(\w+UsageDescription)<\/key>\s*<string>([^<]*)/g)].filter(
    ([, key]) => key !== DEVELOPMENT_USAGE_KEY,
  );
  assert.deepEqual(usages.map(([, key]) => key).sort(), EXPECTED_IOS_USAGE_KEYS);
  for (const [, key, explanation = ''] of usages) {
    assert.match(explanation, /^Medley /, `${key} has a plugin's default explanation: ${explanation}`);
  }

  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
  assert.match(infoPlist, /<key>CFBundleURLSchemes<\/key>\s*<array>\s*<string>medley<\/string>/);

  const entitlements = readIosFile('Medley/Medley.entitlements');
  assert.match(entitlements, /group\.app\.medley/);
  assert.doesNotMatch(entitlements, /aps-environment/);
  assert.match(readIosFile('ExpoWidgetsTarget/Talk.swift'), /\.systemSmall/);
  assert.match(readIosFile('Medley.xcodeproj/project.pbxproj'), /ExpoWidgetsTarget\.appex/);
  assert.match(readIosFile('Medley.xcodeproj/project.pbxproj'), /Localizable\.xcstrings in Resources/);
  assert.match(readIosFile('ExpoWidgetsTarget/Localizable.xcstrings'), /"Talk".*"Hablar"/s);
  assert.match(readIosFile('Medley/Supporting/es.lproj/InfoPlist.strings'), /NSMicrophoneUsageDescription/);
  console.log(`ios: ${usages.length} explained permissions, the scheme and the widget extension`);
}

async function checkPrebuild() {
  const projectDirectory = mkdtempSync(join(tmpdir(), 'medley-prebuild-'));
  try {
    for (const name of PROJECT_FILES) cpSync(name, join(projectDirectory, name), { recursive: true });
    symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
    execFileSync('expo', ['prebuild', '--no-install'], {
      cwd: projectDirectory,
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await checkAndroid(projectDirectory);
    checkIos(projectDirectory);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkPrebuild();
