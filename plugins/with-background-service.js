const fs = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = require('expo/config-plugins');

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

// React Native takes a wake lock for the service's task, and the library doesn't declare it.
const PERMISSIONS = ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_DATA_SYNC', 'POST_NOTIFICATIONS', 'WAKE_LOCK'];

const withPermissions = (config) =>
  AndroidConfig.Permissions.withPermissions(
    config,
    PERMISSIONS.map((name) => `android.permission.${name}`),
  );

const withService = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE),
      { $: { 'android:name': SERVICE, 'android:exported': 'false', 'android:foregroundServiceType': 'dataSync' } },
    ];
    return mod;
  });

const withIcon = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      await fs.cp(
        path.join(projectRoot, 'assets/notification-icon.xml'),
        path.join(platformProjectRoot, 'app/src/main/res/drawable/notification_icon.xml'),
      );
      return mod;
    },
  ]);

/**
 * What react-native-background-actions needs on Android, as src/platform/background.native.ts starts it.
 * Its iOS background task needs no declaration.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) => withPlugins(config, [withPermissions, withService, withIcon]);
