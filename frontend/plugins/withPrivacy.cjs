const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

const TRANSPORT = 'com.google.android.datatransport.runtime';

/** ML Kit uploads usage metrics through these, and has no switch for it. */
const UPLOADER = {
  service: [
    `${TRANSPORT}.backends.TransportBackendDiscovery`,
    `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
};

const withoutMetricsUploader = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [kind, names] of Object.entries(UPLOADER)) {
      application[kind] = [
        ...(application[kind] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
        ...names.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
      ];
    }
    return mod;
  });

/** Our alerts are local, yet expo-notifications asks for the push entitlement. */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

const LAUNCH_END = 'return super.application(application, didFinishLaunchingWithOptions';
const SKIP_BACKUP = `var documents = URL.documentsDirectory
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(noBackup)

    `;

/** Keeps class lists, notes and models out of iCloud. Android has `allowBackup` for the same. */
const withoutCloudBackup = (config) =>
  withAppDelegate(config, (mod) => {
    const source = mod.modResults.contents.replace(SKIP_BACKUP, '');
    if (!source.includes(LAUNCH_END))
      throw new Error('AppDelegate has changed: update withPrivacy.');
    mod.modResults.contents = source.replace(LAUNCH_END, SKIP_BACKUP + LAUNCH_END);
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [withoutMetricsUploader, withoutPush, withoutCloudBackup]);
