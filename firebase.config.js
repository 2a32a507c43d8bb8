const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_SERVICE_FILES = {
  android: './google-services.json',
  ios: './GoogleService-Info.plist',
};

// Firebase's config plugins and native modules fail without these files.
const hasFirebaseServiceFiles = Object.values(FIREBASE_SERVICE_FILES).every((file) =>
  existsSync(path.join(__dirname, file)),
);

module.exports = { FIREBASE_SERVICE_FILES, hasFirebaseServiceFiles };
