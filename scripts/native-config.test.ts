import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it } from 'vitest';

let androidManifest;
let infoPlist;

// Introspection runs the config plugins as `expo prebuild` does, without writing the projects.
beforeAll(async () => {
  const { stdout } = await promisify(execFile)(
    'npx',
    ['expo', 'config', 'apps/mobile', '--type', 'introspect', '--json'],
    { env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  const { modResults } = JSON.parse(stdout)._internal;
  androidManifest = modResults.android.manifest.manifest;
  infoPlist = modResults.ios.infoPlist;
}, 120_000);

describe('the Android manifest', () => {
  it('requests exactly the permissions that the app uses', () => {
    const permissions = androidManifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  it('removes background location if a library requests it', () => {
    expect(androidManifest['uses-permission']).toContainEqual({
      $: {
        'android:name': 'android.permission.ACCESS_BACKGROUND_LOCATION',
        'tools:node': 'remove',
      },
    });
  });

  it('acceptance check 10: lets a web survey find the camera app', () => {
    const actions = androidManifest.queries
      .flatMap(({ intent }) => intent)
      .map(({ action }) => action[0].$['android:name']);

    expect(actions).toContain('android.media.action.IMAGE_CAPTURE');
  });

  it('disables backups', () => {
    expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('has the rules that keep the local store out of a transfer to a new phone', () => {
    expect(androidManifest.application[0].$['android:dataExtractionRules']).toBe(
      '@xml/secure_store_data_extraction_rules',
    );
  });
});

describe('the iOS Info.plist', () => {
  // The development client adds the local network description, for its own builds.
  const listUsageKeys = (entries) =>
    Object.keys(entries)
      .filter((key) => /(?<!LocalNetwork)UsageDescription$/.test(key))
      .sort();

  it('explains exactly the permissions that the app and its libraries refer to', () => {
    expect(listUsageKeys(infoPlist)).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it.each(['es', 'pt'])('has every permission prompt in %s', async (language) => {
    const { ios } = JSON.parse(await readFile(`apps/mobile/locales/${language}.json`, 'utf8'));

    expect(listUsageKeys(ios)).toEqual(listUsageKeys(infoPlist));
  });

  it('permits the background task that sends the outbox', () => {
    expect(infoPlist).toMatchObject({
      UIBackgroundModes: expect.arrayContaining(['processing']),
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
    });
  });

  it('has no background location mode', () => {
    expect(infoPlist.UIBackgroundModes ?? []).not.toContain('location');
  });
});
