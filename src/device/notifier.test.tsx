import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from './notifier';

// The mock has no token function and no cancelAll function, so a call to either throws.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const FUTURE_INSTANT = Date.UTC(2100, 0, 1);
const TEXT = { title: 'A-101', body: 'Milk safe from 08:15', url: 'penside://animals/1' };

function createPermissionResponse(granted: boolean, canAskAgain: boolean) {
  const status = granted ? 'granted' : 'denied';
  return { status, granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

function tapNotification(data: Record<string, unknown>): void {
  const response = {
    notification: { request: { content: { data } } },
  } as Notifications.NotificationResponse;
  library.getLastNotificationResponse.mockReturnValue(response);
  library.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
}

beforeEach(() => {
  jest.resetAllMocks();
  library.clearLastNotificationResponse.mockImplementation(() => {
    library.getLastNotificationResponse.mockReturnValue(null);
  });
});

it('shows a notification that arrives in the foreground', async () => {
  createNotifier();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];

  const behavior = await handler?.handleNotification({} as Notifications.Notification);

  expect(behavior).toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

describe('scheduling', () => {
  it("schedules the text under the caller's id", async () => {
    await createNotifier().schedule('milk-1', FUTURE_INSTANT, TEXT);

    expect(library.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
      identifier: 'milk-1',
      content: { title: TEXT.title, body: TEXT.body, data: { url: TEXT.url } },
      trigger: { type: 'date', date: FUTURE_INSTANT, channelId: 'reminders' },
    });
  });

  it('rounds up to a whole second', async () => {
    await createNotifier().schedule('milk-1', FUTURE_INSTANT + 1, TEXT);

    expect(library.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toMatchObject({
      date: FUTURE_INSTANT + 1000,
    });
  });

  it('rejects a past instant', async () => {
    await expect(createNotifier().schedule('milk-1', Date.now() - 1, TEXT)).rejects.toThrow(
      'at must be in the future',
    );
  });

  it('lists the pending ids', async () => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([
      { identifier: 'milk-1' } as Notifications.NotificationRequest,
    ]);

    expect(await createNotifier().getPendingIds()).toEqual(['milk-1']);
  });
});

describe('permission', () => {
  it.each([
    { granted: true, canAskAgain: true, expected: 'granted' },
    { granted: false, canAskAgain: true, expected: 'undetermined' },
    { granted: false, canAskAgain: false, expected: 'denied' },
  ])(
    'is $expected when granted is $granted and canAskAgain is $canAskAgain',
    async ({ granted, canAskAgain, expected }) => {
      library.getPermissionsAsync.mockResolvedValue(createPermissionResponse(granted, canAskAgain));

      expect(await createNotifier().getPermission()).toBe(expected);
    },
  );

  it('prompts only after the Android channel exists', async () => {
    let canPrompt = Platform.OS !== 'android';
    library.setNotificationChannelAsync.mockImplementation(async () => {
      await Promise.resolve();
      canPrompt = true;
      return null;
    });
    library.requestPermissionsAsync.mockImplementation(async () =>
      createPermissionResponse(canPrompt, true),
    );

    expect(await createNotifier().requestPermission()).toBe('granted');
  });
});

describe('taps', () => {
  it('returns the launch url once', () => {
    tapNotification({ url: TEXT.url });
    const notifier = createNotifier();

    expect([notifier.getLaunchUrl(), notifier.getLaunchUrl()]).toEqual([TEXT.url, null]);
  });

  it('passes the url to a subscriber', () => {
    const listener = jest.fn();
    createNotifier().subscribeToTaps(listener);

    tapNotification({ url: TEXT.url });

    expect(listener.mock.calls).toEqual([[TEXT.url]]);
  });

  it('does not return a url that a subscriber received as the launch url', () => {
    const notifier = createNotifier();
    notifier.subscribeToTaps(jest.fn());

    tapNotification({ url: TEXT.url });

    expect(notifier.getLaunchUrl()).toBeNull();
  });

  it('ignores a notification with no url', () => {
    const listener = jest.fn();
    createNotifier().subscribeToTaps(listener);

    tapNotification({});

    expect(listener).not.toHaveBeenCalled();
  });
});
