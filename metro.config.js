const { getDefaultConfig } = require('expo/metro-config');

const { withKinloop } = require('./metro.shared');

const config = getDefaultConfig(__dirname);
// Babel inlines these variables, so a cached module is valid only for the same values.
config.cacheVersion = Object.keys(process.env)
  .filter((name) => name.startsWith('EXPO_PUBLIC_'))
  .sort()
  .map((name) => process.env[name])
  .join();

module.exports = withKinloop(config);
