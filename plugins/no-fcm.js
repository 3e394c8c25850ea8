const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** expo-notifications always links Firebase on Android. Our alerts are local, so it must never start. */
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = getMainApplicationOrThrow(manifest.modResults);
    addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
    addMetaDataItemToMainApplication(application, 'firebase_analytics_collection_enabled', 'false');
    return manifest;
  });
