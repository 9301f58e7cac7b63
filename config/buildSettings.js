const DEVELOPMENT_APPLICATION_ID = 'com.example.truecrimestory';

const RELEASE_VARIABLES = [
  {
    name: 'APPLICATION_ID',
    pattern: /^[a-z][a-z0-9]*(\.[a-z][a-z0-9]*)+$/,
    format: 'a lower-case reverse domain name',
  },
  {
    name: 'EXPO_PUBLIC_API_URL',
    pattern: /^https:\/\/\S*[^\s/]$/,
    format: 'an https URL with no trailing slash',
  },
  {
    name: 'EXPO_PUBLIC_LINK_HOST',
    pattern: /^[a-z0-9-]+(\.[a-z0-9-]+)+$/,
    format: 'a lower-case host name with no scheme, port or path',
  },
  { name: 'BUILD_NUMBER', pattern: /^([1-9]\d*)?$/, format: 'a positive integer, or unset' },
];

function assertReleaseVariables(environment) {
  const problems = RELEASE_VARIABLES.filter(
    ({ name, pattern }) => !pattern.test(environment[name] ?? '')
  ).map(({ name, format }) => `${name} must be ${format}; got "${environment[name] ?? ''}".`);

  if (problems.length > 0) {
    throw new Error(
      ['The release build is not configured (see .env.example).', ...problems].join('\n')
    );
  }
}

function readFirebaseFiles(environment) {
  const android = environment.EXPO_PUBLIC_GOOGLE_SERVICES_JSON;
  const ios = environment.EXPO_PUBLIC_GOOGLE_SERVICE_INFO_PLIST;
  if (!android && !ios) return null;
  if (!android || !ios) {
    throw new Error(
      'EXPO_PUBLIC_GOOGLE_SERVICES_JSON and EXPO_PUBLIC_GOOGLE_SERVICE_INFO_PLIST must be set together.'
    );
  }
  return { android, ios };
}

/** Expo CLI sets NODE_ENV to "production" for every release bundle, also under Xcode and Gradle. */
function readBuildSettings(environment) {
  if (environment.NODE_ENV === 'production') assertReleaseVariables(environment);

  return {
    applicationId: environment.APPLICATION_ID || DEVELOPMENT_APPLICATION_ID,
    buildNumber: Number(environment.BUILD_NUMBER || 1),
    linkHost: environment.EXPO_PUBLIC_LINK_HOST || null,
    firebaseFiles: readFirebaseFiles(environment),
  };
}

module.exports = { readBuildSettings };
