import type { ExpoConfig } from 'expo/config';

const BRAND_BLUE = '#0066FF';
const cameraPermission =
  'Chalkpack uses the camera to read questions and QR codes. Pictures stay on this phone.';
const microphonePermission =
  'Chalkpack listens when you ask a question aloud. Your voice stays on this phone.';
const photosPermission =
  'Chalkpack reads the text in a picture that you choose. It stays on this phone.';

/** expo-notifications brings these, to put a number on the icon. We never do. */
const BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.vivo.notification.permission.BADGE_ICON',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

export default function appConfig(): ExpoConfig {
  const backend = URL.parse(process.env.EXPO_PUBLIC_BACKEND_URL ?? '');
  if (!backend || !/^https?:$/.test(backend.protocol)) {
    throw new Error(
      'Set EXPO_PUBLIC_BACKEND_URL to your backend, such as https://pack.example.org',
    );
  }
  // A school's own server may have no certificate.
  const cleartext = backend.protocol === 'http:';

  return {
    name: 'Chalkpack',
    slug: 'chalkpack',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: 'org.chalkpack.app',
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        NSLocalNetworkUsageDescription:
          'Chalkpack can download its knowledge pack from your school’s own server.',
        NSAppTransportSecurity: {
          NSAllowsLocalNetworking: true,
          ...(cleartext && {
            NSExceptionDomains: {
              [backend.hostname]: { NSExceptionAllowsInsecureHTTPLoads: true },
            },
          }),
        },
      },
    },
    android: {
      package: 'org.chalkpack.app',
      allowBackup: false,
      adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BRAND_BLUE },
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: [
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.WRITE_EXTERNAL_STORAGE',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
        'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
        ...BADGE_PERMISSIONS,
      ],
    },
    plugins: [
      // Listed first so that it runs last, after the others have added what it removes.
      './plugins/withPrivacy.cjs',
      './plugins/withEveryPhone.cjs',
      ['expo-build-properties', { android: { usesCleartextTraffic: cleartext } }],
      [
        'expo-splash-screen',
        { image: './assets/mark.png', imageWidth: 240, backgroundColor: BRAND_BLUE },
      ],
      ['expo-camera', { cameraPermission, microphonePermission }],
      ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
      ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
      ['expo-notifications', { icon: './assets/mark.png', color: BRAND_BLUE }],
      'expo-mlkit-ocr',
      ['llama.rn', { entitlementsProfile: ['development', 'school', 'production'] }],
    ],
  };
}
