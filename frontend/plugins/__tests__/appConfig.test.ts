import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

function generated(backendUrl) {
  const json = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: join(__dirname, '../..'),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_NO_DOTENV: '1',
        EXPO_PUBLIC_BACKEND_URL: backendUrl,
      },
      stdio: 'pipe',
    },
  );
  const { android, ios } = JSON.parse(String(json))._internal.modResults;
  return {
    manifest: android.manifest.manifest,
    application: android.manifest.manifest.application[0],
    ios,
  };
}

const names = (elements, removed) =>
  elements
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].split('.').pop())
    .sort();

describe('with an https backend', () => {
  let manifest, application, ios;
  beforeAll(() => void ({ manifest, application, ios } = generated('https://pack.example.org')));

  test('ML Kit’s metrics uploader is marked for removal', () => {
    expect(names([...application.service, ...application.receiver], true)).toEqual([
      'AlarmManagerSchedulerBroadcastReceiver',
      'JobInfoSchedulerService',
      'TransportBackendDiscovery',
    ]);
  });

  test('it asks only for what the app uses, in its own words', () => {
    expect(names(manifest['uses-permission'], false)).toEqual([
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
    const reasons = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    expect(reasons.map(([, words]) => words.split(' ')[0])).toEqual(Array(4).fill('Chalkpack'));
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
    expect(ios.entitlements).not.toHaveProperty('aps-environment');
  });

  test('math is never mirrored, and no camera or microphone is required', () => {
    expect(application.$['android:supportsRtl']).toBe('false');
    expect(manifest['uses-feature'].map(({ $ }) => $['android:required'])).toEqual(
      Array(3).fill('false'),
    );
  });

  test('cloud backup and cleartext are off', () => {
    expect(application.$).toMatchObject({
      'android:allowBackup': 'false',
      'android:usesCleartextTraffic': 'false',
    });
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });
});

test('an http backend turns on cleartext', () => {
  const { application, ios } = generated('http://pack.school.example:8080');
  expect(application.$['android:usesCleartextTraffic']).toBe('true');
  expect(Object.keys(ios.infoPlist.NSAppTransportSecurity.NSExceptionDomains)).toEqual([
    'pack.school.example',
  ]);
});

test('a build with no backend address is refused', () => {
  expect(() => generated('')).toThrow('EXPO_PUBLIC_BACKEND_URL');
});
