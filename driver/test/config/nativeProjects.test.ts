import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';
import type { ExpoConfig } from 'expo/config';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { beforeAll, describe, expect, it } from 'vitest';
import { assertReleaseApiUrl } from '../../plugins/assertReleaseApiUrl';
import { BRAND_COLORS } from '../../src/constants/tokens';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

async function runExpoCli(cliArguments: string[], variables: Record<string, string>) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...variables,
  };
  const { stdout } = await promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: PROJECT_DIRECTORY,
    env,
  });
  return stdout;
}

let config: ExpoConfig;
let manifest: AndroidManifest['manifest'];
let infoPlist: InfoPlist;

beforeAll(async () => {
  config = JSON.parse(
    await runExpoCli(['config', '--type', 'introspect', '--json'], { GOOGLE_MAPS_API_KEY: 'maps-key' }),
  );
  manifest = config._internal?.modResults.android.manifest.manifest;
  infoPlist = config._internal?.modResults.ios.infoPlist;
});

// Gradle merges the libraries' manifests into this one later; `tools:node="remove"` overrides them.
describe('Android project', () => {
  function getPermissionNames(mergeRule?: 'remove') {
    return manifest['uses-permission']
      ?.filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it('declares exactly the permissions that the app uses', () => {
    expect(getPermissionNames()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('removes the unused permissions that libraries declare', () => {
    expect(getPermissionNames('remove')).toEqual([
      'ACCESS_WIFI_STATE',
      'BROADCAST_CLOSE_SYSTEM_DIALOGS',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it("replaces the type of Notifee's foreground service", () => {
    expect(manifest.application?.[0]?.service).toContainEqual({
      $: {
        'android:name': 'app.notifee.core.ForegroundService',
        'android:foregroundServiceType': 'location|mediaPlayback',
        'tools:replace': 'android:foregroundServiceType',
      },
    });
  });

  it("adds the Maven repository that contains Notifee's core library", () => {
    const properties: { key: string; value: string }[] =
      config._internal?.modResults.android.gradleProperties;
    const [{ url }] = JSON.parse(
      properties.find(({ key }) => key === 'android.extraMavenRepos')?.value ?? '',
    );

    const artifactDirectory = path.resolve(PROJECT_DIRECTORY, 'android/app', url, 'app/notifee/core');

    expect(existsSync(artifactDirectory)).toBe(true);
  });

  it.each(['android:allowBackup', 'android:enableOnBackInvokedCallback'])('sets %s to false', (attribute) => {
    expect(manifest.application?.[0]?.$[attribute]).toBe('false');
  });

  it('does not allow cleartext traffic', () => {
    expect(manifest.application?.[0]?.$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  it('passes GOOGLE_MAPS_API_KEY to the Maps SDK and enables the map', () => {
    expect(manifest.application?.[0]?.['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
    expect(config.extra?.hasGoogleMapsApiKey).toBe(true);
  });

  it('uses gold as the accent color of system dialogs in dark mode', () => {
    expect(config._internal?.modResults.android.colorsNight.resources.color).toContainEqual({
      $: { name: 'colorAccent' },
      _: BRAND_COLORS.gold,
    });
  });
});

describe('Info.plist', () => {
  function getUsageDescriptions() {
    // A build phase of expo-dev-client removes its local network description from release builds.
    return Object.entries(infoPlist).filter(
      ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
    );
  }

  it('declares only the audio, location and processing background modes', () => {
    expect(new Set(infoPlist.UIBackgroundModes as string[])).toEqual(
      new Set(['audio', 'location', 'processing']),
    );
  });

  it('has exactly the required usage descriptions', () => {
    expect(
      getUsageDescriptions()
        .map(([key]) => key)
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it("replaces every library's default wording", () => {
    expect(getUsageDescriptions().filter(([, text]) => !/Amberlane|office/.test(String(text)))).toEqual([]);
  });

  it('allows plain HTTP on the local network only', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });
});

describe('EXPO_PUBLIC_API_URL in a release build', () => {
  it('is required by the app config', async () => {
    const output = runExpoCli(['export', '--platform', 'android'], {
      NODE_ENV: 'production',
      EXPO_PUBLIC_API_URL: '',
    });

    await expect(output).rejects.toThrow('EXPO_PUBLIC_API_URL is required in a release build');
  });

  it.each(['https://api.example.com', 'https://example.com:8443/amberlane/'])('may be %s', (apiUrl) => {
    expect(() => assertReleaseApiUrl(apiUrl)).not.toThrow();
  });

  it.each(['http://api.example.com', 'api.example.com', 'https://api example', 'https://example.com?a=1'])(
    'may not be %s',
    (apiUrl) => {
      expect(() => assertReleaseApiUrl(apiUrl)).toThrow(
        `must be an https:// base URL in a release build, but is "${apiUrl}"`,
      );
    },
  );
});
