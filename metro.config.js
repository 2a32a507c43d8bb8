const { getDefaultConfig } = require('expo/metro-config');

const { withKinloop } = require('./metro.shared');

module.exports = withKinloop(getDefaultConfig(__dirname));
