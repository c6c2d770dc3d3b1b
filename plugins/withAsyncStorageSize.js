const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// Android's default of 6 MB does not hold the directory of a large company and its cached chats.
const DATABASE_SIZE_MB = '64';

module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    );
    return modConfig;
  });
};
