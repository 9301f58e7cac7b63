const releaseConfig = require('../app.config');

const { name, slug, version, scheme, userInterfaceStyle, backgroundColor } = releaseConfig;

/**
 * This project only serves JavaScript. The native projects come from the root configuration.
 * @type {import('expo/config').ExpoConfig}
 */
module.exports = {
  name,
  slug,
  version,
  scheme,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};
