import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomBytes } from 'expo-crypto';
import { Platform } from 'react-native';

import { getTargetId, parseNotificationTarget } from '@/services/device/notificationTarget';
import type { NotificationTarget, PermissionStatus, PushClient } from '@/services/device/types';

import { removeBanners, showBanner } from './bannerStore';
import { createTapEmitter } from './createTapEmitter';

const POLL_INTERVAL_MS = 1000;
const PERMISSION_KEY = 'dev.permission.notifications';
const DEVICE_TOKEN_KEY = 'dev.push.deviceToken';
const LAST_PUSH_ID_KEY = 'dev.push.lastId';
/** A test stores a JSON `NotificationTarget` here to make the next start a launch by tap. */
const LAUNCH_TAP_KEY = 'dev.push.launchTap';

type DevPush = {
  id: number;
  title: string;
  body: string;
  conversationId?: string;
  listingId?: string;
};

interface FakePushClient extends PushClient {
  fireTap(target: NotificationTarget): void;
}

async function loadDeviceToken(): Promise<string> {
  const storedToken = await AsyncStorage.getItem(DEVICE_TOKEN_KEY);
  if (storedToken) return storedToken;
  const token = Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join(
    '',
  );
  await AsyncStorage.setItem(DEVICE_TOKEN_KEY, token);
  return token;
}

async function getPermission(): Promise<PermissionStatus> {
  const status = await AsyncStorage.getItem(PERMISSION_KEY);
  return status === 'granted' || status === 'denied' ? status : 'undetermined';
}

async function requestPermission(): Promise<PermissionStatus> {
  if ((await getPermission()) === 'denied') return 'denied';
  await AsyncStorage.setItem(PERMISSION_KEY, 'granted');
  return 'granted';
}

async function takeLaunchTarget(): Promise<NotificationTarget | null> {
  const json = await AsyncStorage.getItem(LAUNCH_TAP_KEY);
  await AsyncStorage.removeItem(LAUNCH_TAP_KEY);
  return json ? parseNotificationTarget(JSON.parse(json)) : null;
}

async function fetchNewPushes(apiUrl: string, deviceToken: string): Promise<DevPush[]> {
  const lastId = (await AsyncStorage.getItem(LAST_PUSH_ID_KEY)) ?? '0';
  const response = await fetch(`${apiUrl}/dev/pushes?deviceToken=${deviceToken}&after=${lastId}`);
  if (!response.ok) return [];
  const { items }: { items: DevPush[] } = await response.json();
  if (items.length > 0) {
    await AsyncStorage.setItem(LAST_PUSH_ID_KEY, String(Math.max(...items.map(({ id }) => id))));
  }
  return items;
}

/** Polls the dev server for this device's pushes, signed in or not, and shows each as a banner. */
export function startFakePushClient(apiUrl: string): FakePushClient {
  const { fireTap, addTapListener } = createTapEmitter();
  const deviceTokenPromise = loadDeviceToken();

  function showPush(push: DevPush): void {
    const target = parseNotificationTarget(push);
    showBanner({
      key: `push-${push.id}`,
      title: push.title,
      body: push.body,
      targetId: target ? getTargetId(target) : undefined,
      onPress: () => target && fireTap(target),
    });
  }

  async function pollPushes(): Promise<void> {
    if ((await getPermission()) === 'granted') {
      // An unreachable server is the offline state; the next poll retries.
      const pushes = await fetchNewPushes(apiUrl, await deviceTokenPromise).catch(() => []);
      pushes.forEach(showPush);
    }
    setTimeout(pollPushes, POLL_INTERVAL_MS);
  }

  void takeLaunchTarget().then((target) => target && fireTap(target));
  void pollPushes();

  return {
    fireTap,
    addTapListener,
    getPermission,
    requestPermission,
    getDevice: async () => ({
      deviceToken: await deviceTokenPromise,
      platform: Platform.OS === 'android' ? 'android' : 'ios',
    }),
    // The fake device token never rotates.
    addDeviceListener: () => () => undefined,
    setBadgeCount: (count) => AsyncStorage.setItem('dev.push.badgeCount', String(count)),
    async dismissNotifications(target) {
      removeBanners((banner) => !target || banner.targetId === getTargetId(target));
    },
  };
}
