const { AndroidConfig } = require('expo/config-plugins');

// Android limits AsyncStorage to 6 MB by default. The chat cache could fill that, and leave the
// outbox no space.
const STORAGE_SIZE_MB = '64';

module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => STORAGE_SIZE_MB }],
  'withStorageSize',
);
