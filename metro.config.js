const { getDefaultConfig } = require('expo/metro-config');

const { withKinloop } = require('./metro.shared');

const config = getDefaultConfig(__dirname);
// Babel inlines this address, so a cached module is valid only for the same value.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = withKinloop(config);
