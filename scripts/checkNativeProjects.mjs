// Runs `expo prebuild` in temporary copies of the project, and checks the native projects.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { EXAMPLE_SETTINGS } from './exampleSettings.mjs';

const PROJECT_PATHS = [
  'app.config.js',
  'app.json',
  'assets',
  'config',
  'modules',
  'package.json',
  'plugins',
  'react-native.config.js',
];
const FIREBASE_SETTINGS = {
  EXPO_PUBLIC_GOOGLE_SERVICES_JSON: './google-services.json',
  EXPO_PUBLIC_GOOGLE_SERVICE_INFO_PLIST: './GoogleService-Info.plist',
};
const EXPECTED_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
];
const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
const IOS_DIRECTORY = 'ios/TrueCrimeStory';
const { APPLICATION_ID, EXPO_PUBLIC_LINK_HOST } = EXAMPLE_SETTINGS;

function prebuildProject(settings) {
  const directory = fs.mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  after(() => fs.rmSync(directory, { recursive: true }));
  for (const projectPath of PROJECT_PATHS) {
    fs.cpSync(projectPath, path.join(directory, projectPath), { recursive: true });
  }
  fs.symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
  fs.writeFileSync(path.join(directory, 'google-services.json'), '{}');
  fs.writeFileSync(path.join(directory, 'GoogleService-Info.plist'), '<plist><dict/></plist>');

  const runCommand = (...commandArguments) =>
    execFileSync('npx', commandArguments, {
      cwd: directory,
      encoding: 'utf8',
      env: { ...process.env, ...settings },
    });
  runCommand('expo', 'prebuild', '--no-install');

  return {
    readFile: (filePath) => fs.readFileSync(path.join(directory, filePath), 'utf8'),
    getLinkedPackages: (platform) =>
      JSON.parse(
        runCommand('expo-modules-autolinking', 'react-native-config', '--json', '-p', platform)
      ).dependencies,
  };
}

function getPlistStrings(plist, key) {
  const [, array = ''] = plist.match(`<key>${key}</key>\\s*<array>([^]*?)</array>`) ?? [];
  return [...array.matchAll(/<string>(.*?)<\/string>/g)].map(([, value]) => value);
}

/** Merges the permissions of the app and its packages, as Gradle does. */
function getMergedPermissions(appManifest) {
  const { dependencies } = JSON.parse(fs.readFileSync('package.json', 'utf8'));
  const packageManifests = Object.keys(dependencies)
    .filter((name) => !name.startsWith('@react-native-firebase/'))
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, 'utf8'));
  const tags = [appManifest, ...packageManifests].join('').match(/<uses-permission[^>]*>/g);
  const getName = (tag) => tag.match(/android:name="[^"]*\.(\w+)"/)[1];
  const removedNames = tags.filter((tag) => tag.includes('tools:node="remove"')).map(getName);
  return [...new Set(tags.map(getName))].filter((name) => !removedNames.includes(name)).sort();
}

const project = prebuildProject(EXAMPLE_SETTINGS);

describe('iOS', () => {
  const infoPlist = project.readFile(`${IOS_DIRECTORY}/Info.plist`);
  const xcodeProject = project.readFile(`${IOS_DIRECTORY}.xcodeproj/project.pbxproj`);

  test('uses the configured bundle ID', () => {
    assert.match(xcodeProject, new RegExp(`PRODUCT_BUNDLE_IDENTIFIER = "?${APPLICATION_ID}"?;`));
  });

  test('supports all four orientations on phones and tablets', () => {
    for (const key of [
      'UISupportedInterfaceOrientations',
      'UISupportedInterfaceOrientations~ipad',
    ]) {
      assert.equal(getPlistStrings(infoPlist, key).length, 4, key);
    }
  });

  test('supports tablets and their split view', () => {
    assert.match(xcodeProject, /TARGETED_DEVICE_FAMILY = "1,2"/);
    assert.match(infoPlist, /<key>UIRequiresFullScreen<\/key>\s*<false\/>/);
  });

  test('is associated with the link host', () => {
    const entitlements = project.readFile(`${IOS_DIRECTORY}/TrueCrimeStory.entitlements`);
    assert.deepEqual(getPlistStrings(entitlements, 'com.apple.developer.associated-domains'), [
      `applinks:${EXPO_PUBLIC_LINK_HOST}`,
    ]);
  });

  test('plays audio in the background', () => {
    assert.ok(getPlistStrings(infoPlist, 'UIBackgroundModes').includes('audio'));
  });

  test('has a widget extension', () => {
    assert.ok(xcodeProject.includes('com.apple.product-type.app-extension'));
  });

  test('declares the five languages', () => {
    const languages = getPlistStrings(infoPlist, 'CFBundleLocalizations');
    assert.deepEqual(languages.sort(), ['ar', 'de', 'en', 'ja', 'ru']);
  });

  test('asks for no protected resource', () => {
    // expo-dev-client adds the local network key, and a build phase strips it from a release.
    assert.doesNotMatch(infoPlist, /<key>NS(?!LocalNetwork)\w+UsageDescription/);
  });

  test('has a privacy manifest that declares no tracking', () => {
    const privacyManifest = project.readFile(`${IOS_DIRECTORY}/PrivacyInfo.xcprivacy`);
    assert.match(privacyManifest, /<key>NSPrivacyTracking<\/key>\s*<false\/>/);
  });
});

describe('Android', () => {
  const manifest = project.readFile(MANIFEST_PATH);

  test('uses the configured application ID', () => {
    assert.ok(
      project.readFile('android/app/build.gradle').includes(`applicationId '${APPLICATION_ID}'`)
    );
  });

  test('has a resizable activity in every orientation', () => {
    assert.match(manifest, /android:screenOrientation="unspecified"/);
    assert.match(manifest, /android:resizeableActivity="true"/);
  });

  test('verifies case links on the link host', () => {
    const [intentFilter] = manifest.match(
      /<intent-filter android:autoVerify="true"[^]*?<\/intent-filter>/
    );
    assert.ok(intentFilter.includes(`android:host="${EXPO_PUBLIC_LINK_HOST}"`));
    assert.ok(intentFilter.includes('android:pathPrefix="/case/"'));
  });

  test('plays audio in the background', () => {
    assert.match(manifest, /android:foregroundServiceType="mediaPlayback"/);
  });

  test('has a widget provider', () => {
    assert.ok(manifest.includes('android.appwidget.action.APPWIDGET_UPDATE'));
  });

  test('has exactly the expected permissions', () => {
    assert.deepEqual(getMergedPermissions(manifest), EXPECTED_PERMISSIONS);
  });

  test('limits backups to the rules of expo-secure-store', () => {
    assert.match(manifest, /android:fullBackupContent="@xml\/secure_store_backup_rules"/);
    assert.match(
      manifest,
      /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/
    );
  });
});

describe('Crashlytics', () => {
  const firebaseProject = prebuildProject({ ...EXAMPLE_SETTINGS, ...FIREBASE_SETTINGS });

  for (const platform of ['ios', 'android']) {
    test(`is linked on ${platform} only with its configuration files`, () => {
      const packageName = '@react-native-firebase/crashlytics';
      assert.ok(packageName in firebaseProject.getLinkedPackages(platform));
      assert.ok(!(packageName in project.getLinkedPackages(platform)));
    });
  }

  test('changes the native projects only with its configuration files', () => {
    for (const filePath of ['android/app/build.gradle', `${IOS_DIRECTORY}/AppDelegate.swift`]) {
      assert.match(firebaseProject.readFile(filePath), /firebase/i);
      assert.doesNotMatch(project.readFile(filePath), /firebase/i);
    }
  });
});

test('a release bundle fails without its settings', () => {
  const env = { ...process.env, EXPO_NO_DOTENV: '1', APPLICATION_ID: '' };

  assert.throws(
    () => execFileSync('npx', ['expo', 'export'], { env, stdio: 'pipe' }),
    /The release build is not configured/
  );
});
