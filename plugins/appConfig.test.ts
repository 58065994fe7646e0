import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { type AndroidManifest, type InfoPlist, XML } from 'expo/config-plugins';

import { BACKUP_RULES_BY_RESOURCE_PATH } from './androidBackupRules';

interface NativeConfig {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
}

function runExpoConfig(type: 'introspect' | 'public', apiUrl: string): string {
  return execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', type, '--json'],
    {
      cwd: path.join(__dirname, '..'),
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: apiUrl,
      },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

let nativeConfig: NativeConfig;

beforeAll(() => {
  nativeConfig = JSON.parse(runExpoConfig('introspect', 'https://api.example.com'))._internal
    .modResults;
});

it('refuses an API URL that is not HTTPS', () => {
  expect(() => runExpoConfig('public', 'http://api.example.com')).toThrow(
    'EXPO_PUBLIC_API_URL must be an HTTPS URL',
  );
});

describe('iOS', () => {
  it('has no entitlements', () => {
    expect(nativeConfig.ios.entitlements).toEqual({});
  });

  it('describes only camera and photo library access', () => {
    const usageKeys = Object.keys(nativeConfig.ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys.sort()).toEqual([
      'NSCameraUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has no background modes', () => {
    expect(nativeConfig.ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });
});

describe('Android permissions', () => {
  function getPermissionNames({ isBlocked }: { isBlocked: boolean }): string[] {
    return (nativeConfig.android.manifest.manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  }

  it("adds only exact alarms to the template's permissions", () => {
    expect(getPermissionNames({ isBlocked: false })).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('blocks the microphone and overlay windows', () => {
    expect(getPermissionNames({ isBlocked: true })).toEqual([
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });
});

describe('Android backup', () => {
  const databaseXml =
    '<include domain="file" path="SQLite/penside.db"/>' +
    '<include domain="file" path="SQLite/penside.db-wal"/>';

  function formatResource(resourcePath: string): string {
    return XML.format(BACKUP_RULES_BY_RESOURCE_PATH[resourcePath]).replace(/>\s+</g, '><');
  }

  it("uses the app's rules instead of the secure store's", () => {
    expect(nativeConfig.android.manifest.manifest.application?.[0]?.$).toMatchObject({
      'android:allowBackup': 'true',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/full_backup_content',
    });
  });

  it('includes only the database in a cloud backup', () => {
    expect(formatResource('xml/data_extraction_rules.xml')).toContain(
      `<cloud-backup>${databaseXml}</cloud-backup>`,
    );
  });

  it('includes the database and the photos in a device transfer', () => {
    expect(formatResource('xml/data_extraction_rules.xml')).toContain(
      `<device-transfer>${databaseXml}<include domain="file" path="photos"/></device-transfer>`,
    );
  });

  it('restricts the photos to a device transfer on Android 9 to 11', () => {
    expect(formatResource('xml-v28/full_backup_content.xml')).toContain(
      `${databaseXml}<include domain="file" path="photos" requireFlags="deviceToDeviceTransfer"/>`,
    );
  });

  it('includes only the database on Android 8 and earlier', () => {
    expect(formatResource('xml/full_backup_content.xml')).toBe(
      `<full-backup-content>${databaseXml}</full-backup-content>`,
    );
  });
});
