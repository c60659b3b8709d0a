import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getTargetId, parseNotificationTarget } from './notificationTarget';
import type { NotificationTarget, PermissionStatus, PushClient, PushDevice } from './types';

const { HIGH, DEFAULT } = Notifications.AndroidImportance;

/** The server names one of these IDs in each push; the names appear in the system settings. */
const ANDROID_CHANNELS = [
  { id: 'messages', name: 'Messages', importance: HIGH },
  { id: 'meetups', name: 'Meetup reminders', importance: HIGH },
  { id: 'course-alerts', name: 'Course alerts', importance: DEFAULT },
  { id: 'price-drops', name: 'Price drops', importance: DEFAULT },
];

/** Idempotent. Android 13 shows no permission prompt until a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    ANDROID_CHANNELS.map(({ id, ...channel }) =>
      Notifications.setNotificationChannelAsync(id, channel),
    ),
  );
}

async function getPermission(): Promise<PermissionStatus> {
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 reports `denied` before the first prompt, so only `canAskAgain` is reliable.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PermissionStatus> {
  await createChannels();
  const { status } = await Notifications.requestPermissionsAsync();
  return status === 'granted' ? 'granted' : 'denied';
}

function toPushDevice(token: Notifications.DevicePushToken): PushDevice {
  return { deviceToken: token.data, platform: token.type === 'ios' ? 'ios' : 'android' };
}

function matchesTarget({ request }: Notifications.Notification, target: NotificationTarget) {
  const targetId = getTargetId(target);
  const ownTarget = parseNotificationTarget(request.content.data);
  // A push that Android displayed in the background keeps no data, only its tag in `identifier`.
  return ownTarget ? getTargetId(ownTarget) === targetId : request.identifier.includes(targetId);
}

async function dismissNotifications(target?: NotificationTarget): Promise<void> {
  if (!target) return Notifications.dismissAllNotificationsAsync();
  const notifications = await Notifications.getPresentedNotificationsAsync();
  await Promise.all(
    notifications
      .filter((notification) => matchesTarget(notification, target))
      .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
  );
}

export function createPushClient(): PushClient {
  const reportedTapKeys = new Set<string>();

  // The server skips pushes for the open conversation, so every push that arrives is shown.
  // The app sets the badge itself while it is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    requestPermission,
    dismissNotifications,

    async getDevice() {
      await createChannels();
      // Rejects without Google Play services, a Firebase configuration or an APNs connection.
      return Notifications.getDevicePushTokenAsync().then(toPushDevice, () => null);
    },

    addDeviceListener(listener) {
      let lastDeviceToken: string | undefined;
      const subscription = Notifications.addPushTokenListener((token) => {
        // Every token request also emits this event, so a listener that calls getDevice would loop.
        if (token.data === lastDeviceToken) return;
        lastDeviceToken = token.data;
        listener(toPushDevice(token));
      });
      return () => subscription.remove();
    },

    addTapListener(listener) {
      function reportTap({ notification }: Notifications.NotificationResponse) {
        Notifications.clearLastNotificationResponse();
        // On iOS `identifier` is the collapse ID, which a later push may reuse.
        const tapKey = `${notification.request.identifier}:${notification.date}`;
        if (reportedTapKeys.has(tapKey)) return;
        reportedTapKeys.add(tapKey);
        const target = parseNotificationTarget(notification.request.content.data);
        if (target) listener(target);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) reportTap(launchResponse);
      return () => subscription.remove();
    },

    async setBadgeCount(count) {
      // Android derives its badge from the delivered notifications, and a count of 0 would cancel
      // all of them, course alerts included.
      if (Platform.OS === 'ios') await Notifications.setBadgeCountAsync(count);
    },
  };
}
