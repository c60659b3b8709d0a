import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushClient } from './pushClient';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  addPushTokenListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const EXPECTED_CHANNEL_IDS = Platform.select({
  ios: [],
  android: ['messages', 'meetups', 'course-alerts', 'price-drops'],
});

function buildNotification(data, { identifier = 'push-1', date = 1 } = {}) {
  return { date, request: { identifier, content: { data } } };
}

function fireTap(notification) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });
}

function subscribeToTaps() {
  const listener = jest.fn();
  createPushClient().addTapListener(listener);
  return listener;
}

beforeEach(() => jest.resetAllMocks());

test.each([
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (response, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createPushClient().getPermission()).toBe(expectedStatus);
});

test('reports a refused prompt as denied', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await createPushClient().requestPermission()).toBe('denied');
});

test.each([
  ['requestPermission', Notifications.requestPermissionsAsync],
  ['getDevice', Notifications.getDevicePushTokenAsync],
])('%s creates the Android channels first', async (method, nativeMethod) => {
  let channelIds;
  nativeMethod.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return {};
  });

  await createPushClient()[method]();

  expect(channelIds).toEqual(EXPECTED_CHANNEL_IDS);
});

test('shows a push that arrives in the foreground', async () => {
  createPushClient();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('sets the badge count only on iOS', async () => {
  await createPushClient().setBadgeCount(0);

  expect(Notifications.setBadgeCountAsync.mock.calls).toEqual(
    Platform.select({ ios: [[0]], android: [] }),
  );
});

describe('device token', () => {
  test('is the native token with its platform', async () => {
    Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'abc' });

    expect(await createPushClient().getDevice()).toEqual({
      deviceToken: 'abc',
      platform: Platform.OS,
    });
  });

  test('is null when registration fails', async () => {
    Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

    expect(await createPushClient().getDevice()).toBeNull();
  });

  test('is reported once per rotation', () => {
    const listener = jest.fn();
    createPushClient().addDeviceListener(listener);
    const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;

    ['old', 'old', 'new'].forEach((data) => emitToken({ type: Platform.OS, data }));

    expect(listener.mock.calls.map(([device]) => device.deviceToken)).toEqual(['old', 'new']);
  });
});

describe('taps', () => {
  test.each([
    [{ conversationId: 'c1' }, [[{ conversationId: 'c1' }]]],
    [{ listingId: 'l1', 'google.ttl': 60 }, [[{ listingId: 'l1' }]]],
    [{ conversationId: '', listingId: 'l1' }, [[{ listingId: 'l1' }]]],
    [{ conversationId: 7 }, []],
    [null, []],
  ])('the data %j reports %j', (data, expectedCalls) => {
    const listener = subscribeToTaps();

    fireTap(buildNotification(data));

    expect(listener.mock.calls).toEqual(expectedCalls);
  });

  test('the launch tap is reported once, and cleared', () => {
    const notification = buildNotification({ conversationId: 'c1' });
    Notifications.getLastNotificationResponse.mockReturnValue({ notification });

    const listener = subscribeToTaps();
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
    fireTap(notification);

    expect(listener.mock.calls).toEqual([[{ conversationId: 'c1' }]]);
  });

  test('a later push with the same collapse ID is reported too', () => {
    const listener = subscribeToTaps();

    fireTap(buildNotification({ listingId: 'l1' }, { date: 1 }));
    fireTap(buildNotification({ listingId: 'l1' }, { date: 2 }));

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe('dismissing', () => {
  test("removes only the target's notifications, by data or by Android tag", async () => {
    const taggedIdentifier = 'expo-notifications://foreign_notifications?tag=c1-7&id=0';
    Notifications.getPresentedNotificationsAsync.mockResolvedValue([
      buildNotification({ conversationId: 'c1' }, { identifier: 'first' }),
      buildNotification({ conversationId: 'c2' }, { identifier: 'second' }),
      buildNotification({}, { identifier: taggedIdentifier }),
    ]);

    await createPushClient().dismissNotifications({ conversationId: 'c1' });

    expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([
      ['first'],
      [taggedIdentifier],
    ]);
  });

  test('removes every notification when there is no target', async () => {
    await createPushClient().dismissNotifications();

    expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
  });
});
