/** Exports the iOS and Android release bundles, and checks their size and their modules. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_EXECUTABLE, REPOSITORY_ROOT } from './paths';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 7_000_000;
const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');
const UNSHIPPED_MODULE_PATTERN = /^\/(dev|test|e2e|scripts)\/|^\/src\/.*\.test\.tsx?$/;

function readJsonFile(relativePath: string) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function exportBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(EXPO_EXECUTABLE, ['export', '--source-maps', ...platformOptions], {
    cwd: REPOSITORY_ROOT,
    env: { EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env, EXPO_OFFLINE: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function findBundleProblems(platform: string): string[] {
  const bundlePath: string = readJsonFile('metadata.json').fileMetadata[platform].bundle;
  const byteCount = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size;
  const modulePaths: string[] = readJsonFile(`${bundlePath}.map`).sources;
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${modulePaths.length} modules`);

  const problems = modulePaths
    .filter((modulePath) => UNSHIPPED_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `The ${platform} bundle contains ${modulePath}`);
  // Guards the check above against a change in the format of the paths.
  if (!modulePaths.includes('/index.tsx')) {
    problems.push(`The ${platform} source map does not list /index.tsx`);
  }
  if (byteCount > MAX_BUNDLE_BYTES) {
    problems.push(
      `The ${platform} bundle has ${byteCount} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
  }
  return problems;
}

exportBundles();
for (const problem of PLATFORMS.flatMap(findBundleProblems)) {
  console.error(problem);
  process.exitCode = 1;
}
