/** Generates the native projects of a store build, and checks their settings. It needs no SDK. */
import assert from 'node:assert/strict';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';

import { REPOSITORY_ROOT } from '../paths';
import { listMergedPermissions } from './androidPermissions';
import { generateNativeProjects, STORE_BUILD_VARIABLES } from './prebuild';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const INFO_PLIST = 'ios/Kinloop/Info.plist';
const XCODE_PROJECT = 'ios/Kinloop.xcodeproj/project.pbxproj';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  // The picker needs both storage permissions up to Android 12, and none from Android 13.
  'READ_EXTERNAL_STORAGE',
  // The push task schedules a persisted job, which throws without this permission.
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'VIBRATE',
  'WAKE_LOCK',
  'WRITE_EXTERNAL_STORAGE',
];

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'kinloop-prebuild-'));

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** Returns the first group of each match of the global `pattern` in a project file. */
function findValues(relativePath: string, pattern: RegExp): string[] {
  return [...readProjectFile(relativePath).matchAll(pattern)].map(([, value = '']) => value);
}

function assertFileExists(relativePath: string): void {
  assert.ok(existsSync(path.join(projectDirectory, relativePath)), `${relativePath} is missing`);
}

before(() => generateNativeProjects(projectDirectory));
after(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  test('is named Kinloop', () => {
    assert.match(
      readProjectFile('android/app/src/main/res/values/strings.xml'),
      /"app_name">Kinloop</,
    );
  });

  test('has the application id', () => {
    const ids = findValues('android/app/build.gradle', /applicationId '(.+)'/g);

    assert.deepEqual(ids, ['app.kinloop.mobile']);
  });

  test('has an adaptive icon and a notification icon', () => {
    assertFileExists('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');
    assertFileExists('android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_foreground.webp');
    assertFileExists('android/app/src/main/res/drawable-xxxhdpi/notification_icon.png');
  });

  test('opens only kinloop:// links', () => {
    const [activity = ''] = findValues(MANIFEST, /(<activity[^]*<\/activity>)/g);

    assert.deepEqual(activity.match(/android:scheme="[^"]+"/g), ['android:scheme="kinloop"']);
  });

  test('declares only the permissions in use', () => {
    assert.deepEqual(
      listMergedPermissions(readProjectFile(MANIFEST)),
      EXPECTED_ANDROID_PERMISSIONS,
    );
  });

  test('allows no cleartext traffic', () => {
    assert.doesNotMatch(
      readProjectFile(MANIFEST),
      /usesCleartextTraffic="true"|networkSecurityConfig/,
    );
  });

  test('has no cloud backup', () => {
    assert.match(readProjectFile(MANIFEST), /android:allowBackup="false"/);
  });

  // From Android 12, `allowBackup` does not apply to a transfer between devices.
  test('transfers no database or file to a new device', () => {
    const [rulesName] = findValues(MANIFEST, /dataExtractionRules="@xml\/(\w+)"/g);
    const rulesPath = `node_modules/expo-secure-store/android/src/main/res/xml/${rulesName}.xml`;

    const [rules = ''] = findValues(rulesPath, /<device-transfer>([^]*)<\/device-transfer>/g);

    assert.deepEqual(rules.match(/<include domain="\w+"/g), ['<include domain="sharedpref"']);
  });

  test('has the Google Maps key', () => {
    const keys = findValues(MANIFEST, /geo\.API_KEY" android:value="([^"]+)"/g);

    assert.deepEqual(keys, [STORE_BUILD_VARIABLES.GOOGLE_MAPS_API_KEY]);
  });

  test('bundles every map tile', () => {
    const tileDirectory = path.join(REPOSITORY_ROOT, 'assets/map-tiles');
    const tileCount = readdirSync(tileDirectory, { recursive: true, encoding: 'utf8' }).filter(
      (name) => name.endsWith('.png'),
    ).length;

    const archivedNames = ['light', 'dark'].flatMap((scheme) =>
      findValues(`android/app/src/main/assets/map-tiles-${scheme}.json`, /"(\d+\.png)"/g),
    );

    assert.equal(archivedNames.length, tileCount);
  });
});

describe('the iOS project', () => {
  test('is named Kinloop', () => {
    assert.match(readProjectFile(INFO_PLIST), /CFBundleDisplayName<\/key>\s*<string>Kinloop</);
  });

  test('has the bundle identifier', () => {
    const ids = findValues(XCODE_PROJECT, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g);

    assert.deepEqual(new Set(ids), new Set(['app.kinloop.mobile']));
  });

  test('has an icon', () => {
    assertFileExists('ios/Kinloop/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png');
  });

  test('opens kinloop:// links', () => {
    assert.match(
      readProjectFile(INFO_PLIST),
      /CFBundleURLSchemes<\/key>\s*<array>\s*<string>kinloop</,
    );
  });

  test('declares only the permissions in use', () => {
    const names = findValues(INFO_PLIST, /<key>NS(\w+)UsageDescription</g);

    // A build phase of expo-dev-client removes its LocalNetwork entry from a release.
    assert.deepEqual(names.sort(), [
      'Camera',
      'LocalNetwork',
      'LocationWhenInUse',
      'Microphone',
      'PhotoLibrary',
    ]);
  });

  for (const name of ['Camera', 'LocationWhenInUse', 'Microphone', 'PhotoLibrary']) {
    test(`explains the ${name} permission in its own words`, () => {
      const pattern = new RegExp(`NS${name}UsageDescription</key>\\s*<string>Kinloop uses `);

      assert.match(readProjectFile(INFO_PLIST), pattern);
    });
  }

  test('has only the background modes of the push task', () => {
    const [modes = ''] = findValues(
      INFO_PLIST,
      /UIBackgroundModes<\/key>\s*<array>([^]*?)<\/array>/g,
    );

    assert.deepEqual(modes.match(/(?<=<string>)[\w-]+/g)?.sort(), ['fetch', 'remote-notification']);
  });

  test('allows no cleartext traffic', () => {
    assert.doesNotMatch(
      readProjectFile(INFO_PLIST),
      /NSAllows\w+<\/key>\s*<true|NSExceptionDomains/,
    );
  });

  test('excludes the message cache and the outbox from backups', () => {
    assert.match(readProjectFile(INFO_PLIST), /RCTAsyncStorageExcludeFromBackup<\/key>\s*<true/);
  });

  test('excludes the files of unsent messages from backups', () => {
    assert.match(readProjectFile('ios/Kinloop/AppDelegate.swift'), /isExcludedFromBackup = true/);
  });

  test('starts Firebase at launch', () => {
    assert.match(readProjectFile('ios/Kinloop/AppDelegate.swift'), /FirebaseApp\.configure\(\)/);
  });

  test('installs Firebase with CocoaPods', () => {
    assert.match(readProjectFile('ios/Podfile'), /\$RNFirebaseDisableSPM = true/);
  });

  test('bundles the map tiles as a directory', () => {
    const project = readProjectFile(XCODE_PROJECT);

    assert.match(project, /path = "\.\.\/assets\/map-tiles";.*lastKnownFileType = folder;/);
    assert.match(project, /\/\* map-tiles in Resources \*\/,/);
  });
});
