// Exports the production bundles for Android and iOS, and checks their content and size.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PLATFORMS = ['android', 'ios'];
const MAX_BUNDLE_BYTES = 8_000_000;

function checkBundle(outputDirectory: string, platform: string) {
  const metadata = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  const bundlePath = join(outputDirectory, metadata.fileMetadata[platform].bundle);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB from ${sources.length} modules`);

  assert.ok(size < MAX_BUNDLE_BYTES, `the ${platform} bundle must be under ${MAX_BUNDLE_BYTES} bytes, got ${size}`);
  assert.ok(
    sources.some((source) => source.startsWith('/src/')),
    `the ${platform} source map lists no module under /src/`,
  );
  const developmentSources = sources.filter((source) => /^\/(dev|test|e2e)\//.test(source));
  assert.deepEqual(developmentSources, [], `the ${platform} bundle contains development code`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'medley-release-'));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync('expo', ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory], {
    env: {
      ...process.env,
      EXPO_PUBLIC_API_URL: 'https://api.medley.example',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true });
}
