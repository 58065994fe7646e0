import { addNetworkStateListener } from 'expo-network';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { AppState, Linking, Platform } from 'react-native';

import { createDeviceServices } from './createDeviceServices';

jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-splash-screen');
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

afterEach(() => jest.clearAllMocks());

describe('openConnection', () => {
  const connection = {} as SQLiteDatabase;

  beforeEach(() => {
    jest.mocked(openDatabaseAsync).mockResolvedValue(connection);
  });

  it('opens the database once for concurrent and later calls', async () => {
    const { openConnection } = createDeviceServices();

    await Promise.all([openConnection(), openConnection()]);
    await openConnection();

    expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([['penside.db']]);
  });

  it('can be retried after a failure', async () => {
    jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('disk I/O error'));
    const { openConnection } = createDeviceServices();

    await expect(openConnection()).rejects.toThrow('disk I/O error');
    await expect(openConnection()).resolves.toBe(connection);
  });
});

describe('lifecycle', () => {
  it('keeps the splash screen until hideSplash', () => {
    const { lifecycle } = createDeviceServices();
    expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    lifecycle.hideSplash();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  it('notifies only when the app becomes active', () => {
    const listener = jest.fn();
    createDeviceServices().lifecycle.subscribeToForeground(listener);
    const emitState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

    for (const state of ['inactive', 'background', 'active'] as const) emitState?.(state);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});

describe('network', () => {
  it('notifies once per reconnection', () => {
    const listener = jest.fn();
    createDeviceServices().network.subscribeToReconnect(listener);
    const emitState = jest.mocked(addNetworkStateListener).mock.lastCall?.[0];

    for (const isInternetReachable of [false, true, true, false, true]) {
      emitState?.({ isInternetReachable });
    }

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe('openExactAlarmSettings', () => {
  function getSettingsOpener(apiLevel: number): (() => Promise<void>) | null {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    return createDeviceServices().systemSettings.openExactAlarmSettings;
  }

  it('exists only on Android 12 and later', () => {
    expect(getSettingsOpener(30)).toBeNull();
    expect(getSettingsOpener(31) !== null).toBe(Platform.OS === 'android');
  });

  if (Platform.OS === 'android') {
    it('opens the exact alarm setting', async () => {
      jest.mocked(Linking.sendIntent).mockResolvedValue();

      await getSettingsOpener(34)?.();

      expect(Linking.sendIntent).toHaveBeenCalledWith(
        'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      );
    });

    it("opens the app's settings when no activity handles the intent", async () => {
      jest.mocked(Linking.sendIntent).mockRejectedValue(new Error('Could not launch Intent'));

      await getSettingsOpener(34)?.();

      expect(Linking.openSettings).toHaveBeenCalled();
    });
  }
});
