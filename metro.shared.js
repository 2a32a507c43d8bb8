const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

// Expo's setting for apps without native tabs. It keeps a 1 MB icon font out of the Android bundle.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = 'true';

const IGNORED_DIRECTORIES = [
  'server',
  '.cache',
  'assets/map-tiles',
  'dev/dist',
  'screenshots',
  'test-results',
];

/** Applies the Metro settings that the release project and the dev project have in common. */
function withKinloop(config) {
  const ignoredPaths = IGNORED_DIRECTORIES.map((directory) => {
    const prefix = path.join(__dirname, directory, path.sep);
    return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
  });
  config.resolver.blockList = [config.resolver.blockList, ignoredPaths].flat();

  // A module runs at its first use, so the start of the app skips the code of every other screen.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return withNativeWind(config, {
    input: path.join(__dirname, 'src/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { withKinloop };
