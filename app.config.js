const { version } = require('./package.json');

const APPLICATION_ID = process.env.APPLICATION_ID ?? 'com.example.truecrimestory';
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
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true, usesAppleSignIn: true },
  // Google redirects to the application ID as a scheme, which Expo registers by itself on iOS only.
  android: { package: APPLICATION_ID, scheme: APPLICATION_ID },
  plugins: [
    'expo-router',
    'expo-apple-authentication',
    [
      'expo-audio',
      { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
    ],
    'expo-font',
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { backgroundColor: BACKGROUND_COLOR }],
    'react-native-edge-to-edge',
    '@maplibre/maplibre-react-native',
    require('./plugins/withAsyncStorageSize'),
  ],
};
