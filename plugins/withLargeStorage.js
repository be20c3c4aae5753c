// Lifts AsyncStorage's 6 MB cap on Android. A restore briefly holds two ledgers of the largest size.
const { AndroidConfig } = require('expo/config-plugins');

module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => '1024' }],
  'withLargeStorage',
);
