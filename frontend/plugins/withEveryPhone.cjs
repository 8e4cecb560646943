const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** Our permissions imply these, and Google Play would hide the app from a phone that lacks one. */
const OPTIONAL_HARDWARE = ['camera', 'camera.autofocus', 'microphone'];

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    // A phone set to Arabic or Urdu would mirror the keypad and draw a sum's parts in reverse.
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] =
      'false';
    mod.modResults.manifest['uses-feature'] = OPTIONAL_HARDWARE.map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }));
    return mod;
  });
