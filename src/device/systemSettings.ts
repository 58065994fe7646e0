import { Linking, Platform } from 'react-native';

import type { SystemSettings } from '@/services/services';

const ANDROID_12_API_LEVEL = 31;

function openAppSettings(): Promise<void> {
  return Linking.openSettings();
}

/** Falls back to the app's settings page when no activity handles the intent. */
function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(openAppSettings);
}

export function createSystemSettings(): SystemSettings {
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  return {
    openAppSettings,
    openExactAlarmSettings: hasExactAlarmSetting ? openExactAlarmSettings : null,
  };
}
