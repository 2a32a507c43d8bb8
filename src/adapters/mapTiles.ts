import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

// plugins/with-map-tiles.js writes these names into the native bundle.
const DIRECTORY_NAME = 'map-tiles';
const ARCHIVE_NAME = 'map-tiles.json';
const CHECKSUM_NAME = 'map-tiles.sha256';

/** Base64 PNG data by column path (`z/x`), then by file name (`y.png`). */
type TileArchive = Record<string, Record<string, string>>;

let pendingExtraction: Promise<Directory> | undefined;

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function extractArchive(outputDirectory: Directory): Promise<void> {
  const archive: TileArchive = JSON.parse(await new File(Paths.bundle, ARCHIVE_NAME).text());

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

async function extractTilesIfOutdated(): Promise<Directory> {
  // Not the cache directory, from which Android evicts individual files.
  const tileDirectory = new Directory(Paths.document, DIRECTORY_NAME);
  const checksumFile = new File(tileDirectory, CHECKSUM_NAME);
  const bundledChecksum = await new File(Paths.bundle, CHECKSUM_NAME).text();
  if (checksumFile.exists && (await checksumFile.text()) === bundledChecksum) return tileDirectory;

  if (tileDirectory.exists) tileDirectory.delete();
  await extractArchive(tileDirectory);
  // Written last, so an interrupted extraction restarts on the next call.
  checksumFile.write(bundledChecksum);
  return tileDirectory;
}

async function getTileDirectory(): Promise<Directory> {
  if (Platform.OS === 'ios') return new Directory(Paths.bundle, DIRECTORY_NAME);

  pendingExtraction ??= extractTilesIfOutdated().catch((error: unknown) => {
    pendingExtraction = undefined;
    throw error;
  });
  return pendingExtraction;
}

/**
 * Returns the file:// URI, without a trailing slash, of the directory that holds `{z}/{x}/{y}.png`.
 * On Android the first call after installation extracts the tiles from the APK.
 */
export async function prepareMapTiles(): Promise<string> {
  const tileDirectory = await getTileDirectory();
  return tileDirectory.uri.replace(/\/$/, '');
}
