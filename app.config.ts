// Expo compiles only this file. The tsx hook lets it import the TypeScript plugins.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';
import { withAndroidBackupRules } from './plugins/withAndroidBackupRules';
import { withoutPushEntitlement } from './plugins/withoutPushEntitlement';

const APPLICATION_ID = 'app.penside';
const BUILD_NUMBER = 1;
const ICON_BACKGROUND_COLOR = '#0A0A0A';

/** rootDirectory is the repository's root, relative to the Expo project that uses the result. */
export function createAppConfig(rootDirectory: string): ExpoConfig {
  const assetDirectory = `${rootDirectory}/assets`;

  const config: ExpoConfig = {
    name: 'Penside',
    slug: 'penside',
    scheme: 'penside',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${assetDirectory}/icon.png`,
    experiments: { reactCompiler: true },
    updates: { enabled: false },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: ICON_BACKGROUND_COLOR,
      },
      allowBackup: true,
      // Without it, Android 12 and later deliver a reminder up to an hour late.
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    plugins: [
      ['expo-notifications', { icon: `${assetDirectory}/notification-icon.png` }],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Penside uses the camera to add a photo to an animal’s record.',
          photosPermission: 'Penside adds the photo that you choose to an animal’s record.',
          microphonePermission: false,
        },
      ],
      // The library's backup rules would exclude the database and the photos.
      ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${assetDirectory}/splash-icon.png`,
          imageWidth: 160,
          backgroundColor: ICON_BACKGROUND_COLOR,
        },
      ],
    ],
  };

  // Mods run in reverse order of registration, so these run after those of config.plugins.
  return withoutPushEntitlement(withAndroidBackupRules(config));
}

/** Release builds refuse cleartext traffic, so every request to an HTTP address would fail. */
function assertHttpsApiUrl(apiUrl: string | undefined): void {
  if (apiUrl === undefined) return;
  if (!URL.canParse(apiUrl) || !apiUrl.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an HTTPS URL or unset, received "${apiUrl}"`);
  }
}

export default function createReleaseConfig(): ExpoConfig {
  assertHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);
  return createAppConfig('.');
}
