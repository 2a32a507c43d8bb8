import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_EXECUTABLE, REPOSITORY_ROOT } from '../paths';

const COPIED_PATHS = [
  'app.config.ts',
  'firebase.config.js',
  'package.json',
  'plugins',
  'react-native.config.js',
];
const LINKED_PATHS = ['assets', 'node_modules'];

// The config plugins copy these files, and only a native build reads their values.
const SERVICE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<plist version="1.0"><dict/></plist>',
};

export const STORE_BUILD_VARIABLES = {
  STORE_BUILD: 'true',
  GOOGLE_MAPS_API_KEY: 'example-maps-key',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_TERMS_URL: 'https://example.com/terms',
  EXPO_PUBLIC_PRIVACY_URL: 'https://example.com/privacy',
  EXPO_PUBLIC_SUPPORT_URL: 'https://example.com/support',
};

/** Generates a store build's `android` and `ios` directories in the empty `outputDirectory`. */
export function generateNativeProjects(outputDirectory: string): void {
  // `expo prebuild` rewrites package.json, so it runs on a copy.
  for (const name of COPIED_PATHS) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  for (const name of LINKED_PATHS) {
    symlinkSync(path.join(REPOSITORY_ROOT, name), path.join(outputDirectory, name));
  }
  for (const [name, content] of Object.entries(SERVICE_FILES)) {
    writeFileSync(path.join(outputDirectory, name), content);
  }
  execFileSync(EXPO_EXECUTABLE, ['prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, ...STORE_BUILD_VARIABLES, CI: '1', EXPO_OFFLINE: '1' },
    stdio: 'pipe',
  });
}
