// Checks the watch app's Hermes bundle, its native modules and its prebuilt Android manifest.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

const MAX_BUNDLE_BYTES = 4_000_000;
const EXCLUDED_SOURCE =
  /^\/(dev|test|e2e|src\/components)\/|node_modules\/(@reduxjs|react-redux|react-native-paper|expo-router)\//;
/** What `expo` itself depends on, and the tile. Every other linked module must be in watch/package.json. */
const IMPLICIT_MODULES = [
  '@expo/dom-webview',
  '@expo/log-box',
  'expo-constants',
  'expo-file-system',
  'expo-modules-core',
  'talk-tile',
];

function runCommand(command: string, commandArguments: string[], cwd = 'watch'): string {
  return execFileSync(command, commandArguments, {
    cwd,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: 'https://api.medley.example',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function readJson(path: string) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function checkBundle(outputDirectory: string) {
  runCommand('expo', ['export', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory]);
  const bundlePath = join(
    outputDirectory,
    readJson(join(outputDirectory, 'metadata.json')).fileMetadata.android.bundle,
  );
  const sources: string[] = readJson(`${bundlePath}.map`).sources;
  const { size } = statSync(bundlePath);
  console.log(`bundle: ${(size / 1e6).toFixed(2)} MB from ${sources.length} modules`);

  assert.match(bundlePath, /\.hbc$/, 'the bundle is not Hermes bytecode');
  assert.ok(sources.includes('/src/services/api/reply-stream.ts'), 'the source map lacks the shared reply stream');
  assert.deepEqual(
    sources.filter((source) => EXCLUDED_SOURCE.test(source)),
    [],
    'the bundle contains phone or development code',
  );
  assert.ok(size < MAX_BUNDLE_BYTES, `the bundle has ${size} bytes, expected under ${MAX_BUNDLE_BYTES}`);
}

function checkNativeModules() {
  const readAutolinking = (command: string) =>
    JSON.parse(runCommand('expo-modules-autolinking', [command, '--platform', 'android', '--json']));
  const linkedModules = new Set([
    ...readAutolinking('resolve').modules.map(({ packageName }: { packageName: string }) => packageName),
    ...Object.keys(readAutolinking('react-native-config').dependencies),
  ]);
  console.log(`native modules: ${[...linkedModules].join(', ')}`);

  const expectedModules = [...Object.keys(readJson('watch/package.json').dependencies), ...IMPLICIT_MODULES];
  assert.ok(linkedModules.has('talk-tile'), 'talk-tile is not linked');
  assert.deepEqual(
    [...linkedModules].filter((name) => !expectedModules.includes(name)),
    [],
    'modules of the phone are linked',
  );
}

/** Prebuilds a copy of watch/, because prebuild writes into its project. */
async function checkManifest(copyDirectory: string) {
  const projectDirectory = join(copyDirectory, 'watch');
  const generatedPaths = ['android', '.expo'].map((name) => join('watch', name));
  cpSync('watch', projectDirectory, { recursive: true, filter: (path) => !generatedPaths.includes(path) });
  for (const path of [resolve('node_modules'), resolve('assets')])
    symlinkSync(path, join(copyDirectory, basename(path)));
  runCommand('expo', ['prebuild', '--platform', 'android', '--no-install'], projectDirectory);

  const { Manifest } = AndroidConfig;
  const androidManifest = await Manifest.readAndroidManifestAsync(
    join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'),
  );
  const application = Manifest.getMainApplicationOrThrow(androidManifest);
  const features = androidManifest.manifest['uses-feature']?.map(({ $ }) => $['android:name']);
  assert.deepEqual(features, ['android.hardware.type.watch']);
  assert.equal(
    Manifest.getMainApplicationMetaDataValue(androidManifest, 'com.google.android.wearable.standalone'),
    'true',
  );

  const tile = application.service?.find(({ $ }) => $['android:name'] === 'app.medley.tile.TalkTileService');
  assert.equal(tile?.$['android:exported'], 'true');
  assert.equal(tile.$['android:permission'], 'com.google.android.wearable.permission.BIND_TILE_PROVIDER');
  assert.equal(
    tile['intent-filter']?.[0]?.action?.[0]?.$['android:name'],
    'androidx.wear.tiles.action.BIND_TILE_PROVIDER',
  );

  const listenActivity = application.activity?.find(({ $ }) => $['android:name'] === 'app.medley.tile.ListenActivity');
  assert.equal(listenActivity?.$['android:exported'], 'true');
  assert.ok(AndroidConfig.Scheme.hasScheme('medley', androidManifest), 'no activity handles medley://');
  console.log('manifest: watch feature, standalone flag, tile service and link');
}

async function checkWatch() {
  const workDirectory = mkdtempSync(join(tmpdir(), 'medley-watch-'));
  try {
    checkNativeModules();
    await checkManifest(join(workDirectory, 'project'));
    checkBundle(join(workDirectory, 'export'));
  } finally {
    rmSync(workDirectory, { recursive: true });
  }
}

void checkWatch();
