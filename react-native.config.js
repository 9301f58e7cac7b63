const { existsSync } = require('node:fs');
const path = require('node:path');

// Prebuild copies these files when they are configured. Autolinking runs later, under Xcode or
// Gradle, where .env is not loaded.
const FIREBASE_FILE_PATHS = [
  'android/app/google-services.json',
  'ios/TrueCrimeStory/GoogleService-Info.plist',
];
const UNLINKED = { platforms: { android: null, ios: null } };

const hasFirebase = FIREBASE_FILE_PATHS.some((filePath) =>
  existsSync(path.join(__dirname, filePath))
);

module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
