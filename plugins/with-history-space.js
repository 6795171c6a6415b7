const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * AsyncStorage stops at 6 MB on Android, which a long History of jobs with their tags can reach.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(mod.modResults, 'AsyncStorage_db_size_in_MB', '200');
    return mod;
  });
