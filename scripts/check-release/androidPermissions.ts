import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../paths';

const MANIFEST_PATHS = [
  'android/src/main/AndroidManifest.xml',
  'android/src/main/AndroidManifestNew.xml',
];
const NOTIFEE_LIBRARY_DIRECTORY = path.join(
  REPOSITORY_ROOT,
  'node_modules/@notifee/react-native/android/libs',
);
const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"[^>]*>/g;

function readPackageManifests(): string[] {
  const lock = JSON.parse(readFileSync(path.join(REPOSITORY_ROOT, 'package-lock.json'), 'utf8'));
  return Object.keys(lock.packages)
    .filter((packagePath) => packagePath.startsWith('node_modules/'))
    .flatMap((packagePath) =>
      MANIFEST_PATHS.map((manifestPath) => path.join(REPOSITORY_ROOT, packagePath, manifestPath)),
    )
    .filter(existsSync)
    .map((manifestPath) => readFileSync(manifestPath, 'utf8'));
}

/** Notifee declares its permissions in a prebuilt archive. */
function readNotifeeManifests(): string[] {
  return readdirSync(NOTIFEE_LIBRARY_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.aar'))
    .map((name) =>
      execFileSync('unzip', ['-p', name, 'AndroidManifest.xml'], {
        cwd: NOTIFEE_LIBRARY_DIRECTORY,
        encoding: 'utf8',
      }),
    );
}

/** Returns the sorted permissions that remain once the npm packages merge into `appManifest`. */
export function listMergedPermissions(appManifest: string): string[] {
  const manifests = [...readPackageManifests(), ...readNotifeeManifests(), appManifest];
  const permissions = new Set<string>();
  for (const [element, name = ''] of manifests.join('').matchAll(PERMISSION_PATTERN)) {
    if (element.includes('tools:node="remove"')) permissions.delete(name);
    else permissions.add(name);
  }
  return [...permissions].map((name) => name.replace('android.permission.', '')).sort();
}
