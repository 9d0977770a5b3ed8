const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' };

/** Raises AsyncStorage's database limit on Android from its default of 6 MB. */
module.exports = function withStorageCapacity(config) {
  return withGradleProperties(config, (modConfig) => {
    const otherProperties = modConfig.modResults.filter(({ key }) => key !== PROPERTY.key);
    modConfig.modResults = [...otherProperties, PROPERTY];
    return modConfig;
  });
};
