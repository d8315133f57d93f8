import execa from 'execa';
import { beforeAll, describe, expect, it } from 'vitest';

import { OFFLINE_ENV } from '../../../scripts/offlineEnv';

const INTROSPECTION_TIMEOUT_MS = 120_000;

let infoPlist;
let androidPermissions;

// Introspection runs every config plugin, and returns the native files that a build would get.
beforeAll(async () => {
  const { stdout } = await execa('expo', ['config', '--type', 'introspect', '--json'], {
    preferLocal: true,
    env: OFFLINE_ENV,
  });
  const { ios, android } = JSON.parse(stdout);
  infoPlist = ios.infoPlist;
  androidPermissions = android.permissions;
}, INTROSPECTION_TIMEOUT_MS);

describe('the resolved Expo config', () => {
  it('enables the iOS location background mode', () => {
    expect(infoPlist.UIBackgroundModes).toContain('location');
  });

  it.each([
    'NSLocationWhenInUseUsageDescription',
    'NSLocationAlwaysAndWhenInUseUsageDescription',
    'NSLocationAlwaysUsageDescription',
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('has a Spanish %s', (key) => {
    expect(infoPlist[key]).toMatch(/^Apapacho (usa|comparte) /);
  });

  it.each(['NSMicrophoneUsageDescription', 'NSMotionUsageDescription'])('has no %s', (key) => {
    expect(infoPlist).not.toHaveProperty(key);
  });

  it.each([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ])('requests the Android permission %s', (name) => {
    expect(androidPermissions).toContain(`android.permission.${name}`);
  });

  it.each(['RECORD_AUDIO', 'ACTIVITY_RECOGNITION'])('does not request %s', (name) => {
    expect(androidPermissions).not.toContain(`android.permission.${name}`);
  });
});
