const { expo: baseConfig } = require('../app.json');
const { version } = require('../package.json');

/**
 * This project only serves JavaScript. The native projects come from the root configuration.
 * @type {import('expo/config').ExpoConfig}
 */
module.exports = {
  ...baseConfig,
  version,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
