import { copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { withBuildProperties } from 'expo-build-properties';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';
import { NOTIFICATION_ICON_RESOURCE } from '../src/adapters/native/androidResources';

const SERVICE_NAME = 'app.notifee.core.ForegroundService';

interface NotifeeOptions {
  /** Path of a 96 × 96 px white-on-transparent PNG, relative to the project root. */
  icon: string;
}

// Notifee declares the type shortService, which Android 14 ends with a crash after three minutes.
const withServiceTypes: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const otherServices = application.service?.filter(({ $ }) => $['android:name'] !== SERVICE_NAME) ?? [];
    const attributes = {
      'android:name': SERVICE_NAME,
      'android:foregroundServiceType': 'location|mediaPlayback',
      'tools:replace': 'android:foregroundServiceType',
    };
    application.service = [...otherServices, { $: attributes }];
    return modConfig;
  });

const withServicePermissions: ConfigPlugin = (config) =>
  AndroidConfig.Permissions.withPermissions(config, [
    'android.permission.FOREGROUND_SERVICE_LOCATION',
    'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'android.permission.POST_NOTIFICATIONS',
  ]);

// Notifee adds this repository itself, but too late for Gradle's configure-on-demand mode.
const withMavenRepository: ConfigPlugin = (config) => {
  const packageDirectory = path.dirname(require.resolve('@notifee/react-native/package.json'));
  const appModuleDirectory = path.resolve(__dirname, '../android/app');
  const repositoryPath = path.relative(appModuleDirectory, path.join(packageDirectory, 'android/libs'));
  return withBuildProperties(config, {
    android: { extraMavenRepos: [repositoryPath.replaceAll(path.sep, '/')] },
  });
};

const withNotificationIcon: ConfigPlugin<NotifeeOptions> = (config, { icon }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const drawableDirectory = path.join(platformProjectRoot, 'app/src/main/res/drawable-xxxhdpi');
      await mkdir(drawableDirectory, { recursive: true });
      await copyFile(
        path.join(projectRoot, icon),
        path.join(drawableDirectory, `${NOTIFICATION_ICON_RESOURCE}.png`),
      );
      return modConfig;
    },
  ]);

/** Configures the Android project for Notifee, which has no config plugin of its own. */
const withNotifee: ConfigPlugin<NotifeeOptions> = (config, options) =>
  withPlugins(config, [
    withServiceTypes,
    withServicePermissions,
    withMavenRepository,
    [withNotificationIcon, options],
  ]);

export default withNotifee;
