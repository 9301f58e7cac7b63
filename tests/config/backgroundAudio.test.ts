import { execFileSync } from 'node:child_process';

function generateNativeConfiguration() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1' },
  });
  const { ios, android } = JSON.parse(output)._internal.modResults;
  return { infoPlist: ios.infoPlist, manifest: JSON.stringify(android.manifest) };
}

const { infoPlist, manifest } = generateNativeConfiguration();

test('iOS declares the audio background mode', () => {
  expect(infoPlist.UIBackgroundModes).toContain('audio');
});

test('Android declares a media playback service and its permission', () => {
  expect(manifest).toContain('"android:foregroundServiceType":"mediaPlayback"');
  expect(manifest).toContain('android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK');
});

test('neither platform asks for the microphone', () => {
  expect(infoPlist.NSMicrophoneUsageDescription).toBeUndefined();
  expect(manifest).not.toContain('RECORD_AUDIO');
});
