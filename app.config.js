const { readBuildSettings } = require('./config/buildSettings');
const privacyManifests = require('./config/privacyManifest');
const { createWidgetPlugins } = require('./config/widgets');
const { version } = require('./package.json');

/** Expo's template and MapLibre declare these permissions, and the app uses none of them. */
const BLOCKED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

const createCaseLinkFilter = (linkHost) => ({
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ scheme: 'https', host: linkHost, pathPrefix: '/case/' }],
});

const CRASHLYTICS_PLUGINS = [
  // Firebase needs frameworks, and supports static ones through CocoaPods only.
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  [
    'expo-build-properties',
    { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
  ],
];

/**
 * `config` is app.json, which the development server shares.
 * @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig}
 */
module.exports = ({ config }) => {
  // Read on each call: Expo CLI loads this module before it sets NODE_ENV and loads .env.
  const { applicationId, buildNumber, linkHost, firebaseFiles } = readBuildSettings(process.env);

  return {
    ...config,
    version,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: applicationId,
      buildNumber: String(buildNumber),
      supportsTablet: true,
      usesAppleSignIn: true,
      associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
      googleServicesFile: firebaseFiles?.ios,
      config: { usesNonExemptEncryption: false },
      privacyManifests,
    },
    android: {
      package: applicationId,
      versionCode: buildNumber,
      // Google redirects to the application ID as a scheme, which Expo registers by itself on iOS only.
      scheme: applicationId,
      adaptiveIcon: {
        foregroundImage: './assets/adaptiveIcon.png',
        monochromeImage: './assets/monochromeIcon.png',
        backgroundColor: config.backgroundColor,
      },
      intentFilters: linkHost ? [createCaseLinkFilter(linkHost)] : [],
      googleServicesFile: firebaseFiles?.android,
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      'expo-apple-authentication',
      [
        'expo-audio',
        { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false },
      ],
      'expo-background-task',
      'expo-font',
      // `supportsRTL` must stay unset: on iOS it resets the in-app direction at each launch.
      ['expo-localization', { supportedLocales: ['en', 'ar', 'ja', 'ru', 'de'] }],
      // This and expo-status-bar style the bars at launch, until `SystemBars` mounts.
      ['expo-navigation-bar', { style: 'light', enforceContrast: false }],
      ['expo-notifications', { icon: './assets/notificationIcon.png' }],
      // Its Android backup rules leave out the token, the downloads and AsyncStorage.
      ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: true }],
      [
        'expo-splash-screen',
        { image: './assets/splash.png', imageWidth: 200, backgroundColor: config.backgroundColor },
      ],
      ['expo-status-bar', { style: 'light' }],
      '@maplibre/maplibre-react-native',
      './plugins/withAsyncStorageSize',
      './plugins/withResizableActivity',
      ...createWidgetPlugins(applicationId),
      ...(firebaseFiles ? CRASHLYTICS_PLUGINS : []),
    ],
  };
};
