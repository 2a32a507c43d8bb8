/** Exports the iOS and Android release bundles, and checks what they contain. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';

import { EXPO_EXECUTABLE, REPOSITORY_ROOT } from '../paths';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 7_000_000;
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');
const UNSHIPPED_MODULE_PATTERN = /^\/(dev|test|e2e|scripts)\/|^\/src\/.*\.test\.tsx?$/;
const APP_FONT_NAMES = [
  'Inter_400Regular',
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Inter_700Bold',
  'Ionicons',
];

interface PlatformMetadata {
  bundle: string;
  assets: { path: string; ext: string }[];
}

function readOutputFile(relativePath: string): Buffer {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

function readJsonFile(relativePath: string) {
  return JSON.parse(readOutputFile(relativePath).toString());
}

function readMetadata(platform: string): PlatformMetadata {
  return readJsonFile('metadata.json').fileMetadata[platform];
}

function listModulePaths(platform: string): string[] {
  return readJsonFile(`${readMetadata(platform).bundle}.map`).sources;
}

function listFontNames(platform: string): string[] {
  const assetsByHash = readJsonFile('assetmap.json');
  return readMetadata(platform)
    .assets.filter(({ ext }) => ext === 'ttf' || ext === 'otf')
    .map((asset) => assetsByHash[path.basename(asset.path)].name)
    .sort();
}

before(() => {
  const options = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(EXPO_EXECUTABLE, ['export', '--source-maps', '--dump-assetmap', ...options], {
    cwd: REPOSITORY_ROOT,
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
});

for (const platform of PLATFORMS) {
  describe(`the ${platform} bundle`, () => {
    test('is within the size limit', (context) => {
      const byteCount = readOutputFile(readMetadata(platform).bundle).length;

      context.diagnostic(`${(byteCount / 1e6).toFixed(2)} MB`);
      assert.ok(byteCount <= MAX_BUNDLE_BYTES, `${byteCount} bytes exceed ${MAX_BUNDLE_BYTES}`);
    });

    // This also guards the next check against a change in the format of the paths.
    test('contains the release entry', () => {
      assert.ok(listModulePaths(platform).includes('/index.tsx'));
    });

    test('contains no dev or test module', () => {
      const modulePaths = listModulePaths(platform);

      assert.deepEqual(
        modulePaths.filter((modulePath) => UNSHIPPED_MODULE_PATTERN.test(modulePath)),
        [],
      );
    });

    // NativeWind writes its output during the export, and an empty file is not an error to Metro.
    test('contains the compiled styles', () => {
      const bytecode = readOutputFile(readMetadata(platform).bundle);

      assert.ok(bytecode.includes('--color-accentFill'));
    });

    test('ships only the fonts in use', () => {
      assert.deepEqual(listFontNames(platform), APP_FONT_NAMES);
    });
  });
}
