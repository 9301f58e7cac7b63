const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';
/** Well above `MAX_QUERY_BYTES` in store/downloads/removal.ts, so the write queue always fits. */
const DATABASE_SIZE_MB = 128;

/** Raises the size limit of AsyncStorage's database on Android, which is 6 MB by default. */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(DATABASE_SIZE_MB) },
    ];
    return gradleConfig;
  });
};
