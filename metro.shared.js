const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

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

  return withNativeWind(config, {
    input: path.join(__dirname, 'src/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { withKinloop };
