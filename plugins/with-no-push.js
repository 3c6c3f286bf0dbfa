const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
} = require('expo/config-plugins');

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** expo-notifications also sets up remote push. Reminders are local, so this takes that part out. */
module.exports = (config) => withoutFirebaseTokens(withoutPushEntitlement(config));

const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

const withoutFirebaseTokens = (config) =>
  withAndroidManifest(config, (manifest) => {
    addMetaDataItemToMainApplication(
      getMainApplicationOrThrow(manifest.modResults),
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return manifest;
  });
