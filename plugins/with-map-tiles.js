const { IOSConfig, withDangerousMod, withXcodeProject } = require('expo/config-plugins');
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

// src/adapters/mapTiles.ts reads these names from the native bundle.
const DIRECTORY_NAME = 'map-tiles';
const COLOR_SCHEMES = ['light', 'dark'];
const CHECKSUM_NAME = 'map-tiles.sha256';

/** Returns `{ "z/x": { "y.png": base64 } }` for every tile under `tileDirectory`. */
function createArchive(tileDirectory) {
  const tilePaths = fs
    .readdirSync(tileDirectory, { recursive: true })
    .filter((tilePath) => tilePath.endsWith('.png'))
    .sort();

  const archive = {};
  for (const tilePath of tilePaths) {
    const [zoom, x, fileName] = tilePath.split(path.sep);
    const column = (archive[`${zoom}/${x}`] ??= {});
    column[fileName] = fs.readFileSync(path.join(tileDirectory, tilePath), 'base64');
  }
  return archive;
}

/**
 * APK assets have no file:// URI, so the app extracts the tiles on first use. They ship as one
 * archive per colour scheme because expo-file-system calls AssetManager.list(), which scans the APK,
 * for every asset that it reads.
 */
function withAndroidMapTiles(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const outputDirectory = path.join(platformProjectRoot, 'app/src/main/assets');
      const hash = createHash('sha256');

      fs.mkdirSync(outputDirectory, { recursive: true });
      for (const scheme of COLOR_SCHEMES) {
        const tileDirectory = path.join(projectRoot, 'assets', DIRECTORY_NAME, scheme);
        const archive = JSON.stringify(createArchive(tileDirectory));
        fs.writeFileSync(path.join(outputDirectory, `${DIRECTORY_NAME}-${scheme}.json`), archive);
        hash.update(archive);
      }
      fs.writeFileSync(path.join(outputDirectory, CHECKSUM_NAME), hash.digest('hex'));
      return modConfig;
    },
  ]);
}

/** Xcode copies a folder reference into the app bundle with its subdirectories intact. */
function withIosMapTiles(config) {
  return withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults;
    const filepath = `../assets/${DIRECTORY_NAME}`;

    IOSConfig.XcodeUtils.ensureGroupRecursively(project, 'Resources');
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath,
      groupName: 'Resources',
      isBuildFile: true,
      project,
    });
    // The helper infers the file type from the extension, and a directory has none.
    project.hasFile(filepath).lastKnownFileType = 'folder';
    return modConfig;
  });
}

/** Expo config plugin that bundles assets/map-tiles in both native projects. */
module.exports = function withMapTiles(config) {
  return withIosMapTiles(withAndroidMapTiles(config));
};
