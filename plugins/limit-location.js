const { withAndroidManifest } = require('expo/config-plugins');

const neededUpToAndroid11 = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'];

/**
 * Up to Android 11, finding a Bluetooth printer needs the location permission. react-native-ble-manager's
 * manifest asks for it on every version; the same entries in ours override that. It declares the rest itself.
 */
module.exports = (config) =>
  withAndroidManifest(config, (project) => {
    const { manifest } = project.modResults;
    const names = neededUpToAndroid11.map((name) => `android.permission.${name}`);
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter(({ $ }) => !names.includes($['android:name'])),
      ...names.map((name) => ({
        $: { 'android:name': name, 'android:maxSdkVersion': '30', 'tools:node': 'replace' },
      })),
    ];
    return project;
  });
