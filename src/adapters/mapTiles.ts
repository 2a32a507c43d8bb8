import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import type { ColorScheme } from '@/constants/theme';

// plugins/with-map-tiles.js writes these names into the native bundle.
const DIRECTORY_NAME = 'map-tiles';
const CHECKSUM_NAME = 'map-tiles.sha256';

const COMPLETION_MARKER_NAME = 'complete';

/** Base64 PNG data by column path (`z/x`), then by file name (`y.png`). */
type TileArchive = Record<string, Record<string, string>>;

const pendingExtractions: Partial<Record<ColorScheme, Promise<Directory>>> = {};

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function extractArchive(scheme: ColorScheme, outputDirectory: Directory): Promise<void> {
  const archiveFile = new File(Paths.bundle, `${DIRECTORY_NAME}-${scheme}.json`);
  const archive: TileArchive = JSON.parse(await archiveFile.text());

  for (const [columnPath, tiles] of Object.entries(archive)) {
    const columnDirectory = new Directory(outputDirectory, columnPath);
    columnDirectory.create({ intermediates: true });
    for (const [fileName, data] of Object.entries(tiles)) {
      new File(columnDirectory, fileName).write(data, { encoding: 'base64' });
    }
    // File.write is synchronous, so input and rendering run between columns.
    await yieldToEventLoop();
  }
}

async function extractTilesIfMissing(scheme: ColorScheme): Promise<Directory> {
  const checksum = await new File(Paths.bundle, CHECKSUM_NAME).text();
  // Not the cache directory, from which Android evicts individual files.
  const rootDirectory = new Directory(Paths.document, DIRECTORY_NAME);
  const versionDirectory = new Directory(rootDirectory, checksum);
  const isOutdated = rootDirectory.exists && !versionDirectory.exists;
  if (isOutdated) rootDirectory.delete();

  const tileDirectory = new Directory(versionDirectory, scheme);
  const completionMarker = new File(tileDirectory, COMPLETION_MARKER_NAME);
  if (completionMarker.exists) return tileDirectory;

  if (tileDirectory.exists) tileDirectory.delete();
  await extractArchive(scheme, tileDirectory);
  // Written last, so an interrupted extraction restarts on the next call.
  completionMarker.write(checksum);
  return tileDirectory;
}

async function getTileDirectory(scheme: ColorScheme): Promise<Directory> {
  if (Platform.OS === 'ios') return new Directory(Paths.bundle, `${DIRECTORY_NAME}/${scheme}`);

  pendingExtractions[scheme] ??= extractTilesIfMissing(scheme).catch((error: unknown) => {
    delete pendingExtractions[scheme];
    throw error;
  });
  return pendingExtractions[scheme];
}

/**
 * Returns the file:// URI, without a trailing slash, of the directory that holds `{z}/{x}/{y}.png`.
 * On Android the first call for each `scheme` after installation extracts its tiles from the APK.
 */
export async function prepareMapTiles(scheme: ColorScheme): Promise<string> {
  const tileDirectory = await getTileDirectory(scheme);
  return tileDirectory.uri.replace(/\/$/, '');
}
