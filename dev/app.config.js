const { getConfig } = require('expo/config');
const path = require('node:path');

const repositoryRoot = path.dirname(__dirname);
const { name, slug, scheme, version, orientation, userInterfaceStyle, ios, android } =
  getConfig(repositoryRoot).exp;

// The native binary is built from the repository root; this project only serves JavaScript.
module.exports = {
  name,
  slug,
  scheme,
  version,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  ios: { bundleIdentifier: ios.bundleIdentifier },
  android: { package: android.package },
  web: { bundler: 'metro', output: 'single' },
  extra: { apiPort: process.env.KINLOOP_API_PORT, router: { sitemap: false } },
};
