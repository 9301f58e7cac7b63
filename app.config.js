const { version } = require('./package.json');

const BACKGROUND_COLOR = '#121212';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'True Crime Story',
  slug: 'true-crime-story',
  version,
  scheme: 'truecrimestory',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  ios: { supportsTablet: true },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { backgroundColor: BACKGROUND_COLOR }],
    'react-native-edge-to-edge',
    '@maplibre/maplibre-react-native',
    require('./plugins/withAsyncStorageSize'),
  ],
};
