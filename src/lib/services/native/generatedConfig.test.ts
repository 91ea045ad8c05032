/** Runs the config plugins as a build would, and checks the Info.plist and AndroidManifest.xml that result. */
import { execFileSync } from 'node:child_process';

interface ManifestElement {
  $: Record<string, string>;
}

let infoPlist: Record<string, unknown>;
let manifest: {
  'uses-permission': ManifestElement[];
  application: [ManifestElement & { service: ManifestElement[] }];
};

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, API_URL: 'https://api.test', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { ios, android } = JSON.parse(output)._internal.modResults;
  infoPlist = ios.infoPlist;
  manifest = android.manifest.manifest;
}, 120_000);

test('iOS has the audio background mode', () => {
  expect(infoPlist.UIBackgroundModes).toContain('audio');
});

test('iOS explains the microphone in the app’s own words', () => {
  expect(infoPlist.NSMicrophoneUsageDescription).toMatch(/^Councilbook uses the microphone/);
});

test.each(['RECORD_AUDIO', 'FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MICROPHONE', 'POST_NOTIFICATIONS'])(
  'Android requests %s',
  (name) => {
    expect(manifest['uses-permission']).toContainEqual({
      $: { 'android:name': `android.permission.${name}` },
    });
  },
);

test('Android declares a private microphone foreground service', () => {
  expect(manifest.application[0].service.map(({ $ }) => $)).toContainEqual({
    'android:name': 'expo.modules.audio.service.AudioRecordingService',
    'android:exported': 'false',
    'android:foregroundServiceType': 'microphone',
  });
});

test('Android does not back up unsent audio', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});
