import { compileModsAsync } from 'expo/config-plugins';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import withMapTiles from '../../plugins/with-map-tiles';

const mockPaths = { bundle: '', document: '' };
const mockPlatform = { OS: 'android' };

jest.mock('react-native', () => ({ Platform: mockPlatform }));
jest.mock('expo-file-system', () => ({
  ...require('@test/mocks/nodeFileSystem'),
  Paths: mockPaths,
}));

let projectRoot;

async function buildAndroidApp(tiles) {
  const tileDirectory = path.join(projectRoot, 'assets/map-tiles');
  fs.rmSync(tileDirectory, { recursive: true, force: true });
  for (const [tilePath, content] of Object.entries({ 'dark/0/0/0.png': 'dark', ...tiles })) {
    fs.mkdirSync(path.dirname(path.join(tileDirectory, tilePath)), { recursive: true });
    fs.writeFileSync(path.join(tileDirectory, tilePath), content);
  }
  const config = withMapTiles({ name: 'Kinloop', slug: 'kinloop' });
  await compileModsAsync(config, { projectRoot, platforms: ['android'] });
}

/** Returns the adapter with the module state of a new process. */
function launchApp() {
  jest.resetModules();
  return require('./mapTiles');
}

function readTile(directoryUri, tilePath) {
  return fs.readFileSync(fileURLToPath(`${directoryUri}/${tilePath}`));
}

beforeEach(() => {
  projectRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'map-tiles-'));
  mockPaths.bundle = path.join(projectRoot, 'android/app/src/main/assets');
  mockPaths.document = path.join(projectRoot, 'documents');
  mockPlatform.OS = 'android';
});

afterEach(() => fs.rmSync(projectRoot, { recursive: true }));

test('extracts the bytes of a bundled tile on Android', async () => {
  const tile = Buffer.from([0x89, 0x50, 0x00, 0xff]);
  await buildAndroidApp({ 'light/6/33/21.png': tile });

  const directoryUri = await launchApp().prepareMapTiles('light');

  expect(readTile(directoryUri, '6/33/21.png')).toEqual(tile);
});

test('extracts the tiles of the requested colour scheme', async () => {
  await buildAndroidApp({ 'light/0/0/0.png': 'light', 'dark/0/0/0.png': 'dark' });

  const directoryUri = await launchApp().prepareMapTiles('dark');

  expect(readTile(directoryUri, '0/0/0.png').toString()).toBe('dark');
});

test('keeps the light tiles when it extracts the dark tiles', async () => {
  await buildAndroidApp({ 'light/0/0/0.png': 'light', 'dark/0/0/0.png': 'dark' });
  const lightDirectoryUri = await launchApp().prepareMapTiles('light');

  await launchApp().prepareMapTiles('dark');

  expect(readTile(lightDirectoryUri, '0/0/0.png').toString()).toBe('light');
});

test('deletes the tiles that an earlier app version extracted', async () => {
  const outdatedDirectory = path.join(mockPaths.document, 'map-tiles/0/0');
  fs.mkdirSync(outdatedDirectory, { recursive: true });
  await buildAndroidApp({ 'light/0/0/0.png': 'world' });

  await launchApp().prepareMapTiles('light');

  expect(fs.existsSync(outdatedDirectory)).toBe(false);
});

test('does not read the archive again after a restart', async () => {
  await buildAndroidApp({ 'light/0/0/0.png': 'world' });
  await launchApp().prepareMapTiles('light');
  fs.rmSync(path.join(mockPaths.bundle, 'map-tiles-light.json'));

  const directoryUri = await launchApp().prepareMapTiles('light');

  expect(readTile(directoryUri, '0/0/0.png').toString()).toBe('world');
});

test('replaces the extracted tiles when an app update changes them', async () => {
  await buildAndroidApp({ 'light/0/0/0.png': 'old' });
  await launchApp().prepareMapTiles('light');
  await buildAndroidApp({ 'light/0/0/0.png': 'new' });

  const directoryUri = await launchApp().prepareMapTiles('light');

  expect(readTile(directoryUri, '0/0/0.png').toString()).toBe('new');
});

test('resolves concurrent calls to the same directory', async () => {
  await buildAndroidApp({ 'light/0/0/0.png': 'world' });
  const { prepareMapTiles } = launchApp();

  const [firstUri, secondUri] = await Promise.all([
    prepareMapTiles('light'),
    prepareMapTiles('light'),
  ]);

  expect(secondUri).toBe(firstUri);
});

test('retries an extraction that failed', async () => {
  await buildAndroidApp({ 'light/0/0/0.png': 'world' });
  const { prepareMapTiles } = launchApp();
  fs.writeFileSync(mockPaths.document, 'a file in place of the directory');
  await expect(prepareMapTiles('light')).rejects.toMatchObject({ code: 'ENOTDIR' });
  fs.rmSync(mockPaths.document);

  const directoryUri = await prepareMapTiles('light');

  expect(readTile(directoryUri, '0/0/0.png').toString()).toBe('world');
});

test('returns the directory in the app bundle on iOS', async () => {
  mockPlatform.OS = 'ios';
  mockPaths.bundle = '/Kinloop.app';

  const directoryUri = await launchApp().prepareMapTiles('light');

  expect(directoryUri).toBe('file:///Kinloop.app/map-tiles/light');
});
