import { readBuildSettings } from '@/config/buildSettings';

const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  APPLICATION_ID: 'com.example.release',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_LINK_HOST: 'links.example.com',
};

test('a development build needs no settings', () => {
  expect(readBuildSettings({ NODE_ENV: 'development' })).toEqual({
    applicationId: 'com.example.truecrimestory',
    buildNumber: 1,
    linkHost: null,
    firebaseFiles: null,
  });
});

test('a release build uses the given identifiers', () => {
  expect(readBuildSettings(RELEASE_ENVIRONMENT)).toMatchObject({
    applicationId: 'com.example.release',
    linkHost: 'links.example.com',
  });
});

test.each([
  ['APPLICATION_ID', undefined],
  ['APPLICATION_ID', 'com.Example.App'],
  ['EXPO_PUBLIC_API_URL', ''],
  ['EXPO_PUBLIC_API_URL', 'http://api.example.com'],
  ['EXPO_PUBLIC_API_URL', 'https://api.example.com/'],
  ['EXPO_PUBLIC_LINK_HOST', undefined],
  ['EXPO_PUBLIC_LINK_HOST', 'https://links.example.com'],
  ['BUILD_NUMBER', '1.2'],
])('a release build fails when %s is %p', (name, value) => {
  expect(() => readBuildSettings({ ...RELEASE_ENVIRONMENT, [name]: value })).toThrow(name);
});

test('one Firebase file without the other is refused', () => {
  const environment = { EXPO_PUBLIC_GOOGLE_SERVICES_JSON: './google-services.json' };

  expect(() => readBuildSettings(environment)).toThrow('must be set together');
});
