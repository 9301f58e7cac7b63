const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Declares support for split screen, foldables and desktop windows. */
module.exports = function withResizableActivity(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifestConfig.modResults);
    activity.$['android:resizeableActivity'] = 'true';
    return manifestConfig;
  });
};
