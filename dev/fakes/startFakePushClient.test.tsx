import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { BannerOverlay } from './BannerOverlay';
import { removeBanners } from './bannerStore';
import { startFakePushClient } from './startFakePushClient';

jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));

const API_URL = 'http://dogear.test';
const PUSHES = [{ id: 1, title: 'Maya', body: 'Tuesday?', conversationId: 'c1' }];

const advancePollInterval = () => act(() => jest.advanceTimersByTimeAsync(1000));
const queryBanner = () => screen.queryByRole('button', { name: /^Notification: Maya/ });

beforeEach(async () => {
  await AsyncStorage.clear();
  removeBanners(() => true);
  global.fetch = jest.fn(async (url) => {
    const lastId = Number(new URL(url).searchParams.get('after'));
    return { ok: true, json: async () => ({ items: PUSHES.filter(({ id }) => id > lastId) }) };
  });
  render(<BannerOverlay />);
});

afterEach(() => jest.clearAllTimers());

test('tapping a banner reports its target, and the push is not shown again', async () => {
  const client = startFakePushClient(API_URL);
  const listener = jest.fn();
  client.addTapListener(listener);
  await client.requestPermission();
  await advancePollInterval();

  fireEvent.press(queryBanner());
  await advancePollInterval();

  expect(listener.mock.calls).toEqual([[{ conversationId: 'c1' }]]);
  expect(queryBanner()).toBeNull();
});

test('shows nothing before the permission is granted', async () => {
  startFakePushClient(API_URL);

  await advancePollInterval();

  expect(queryBanner()).toBeNull();
});

test('keeps its device token across restarts', async () => {
  const device = await startFakePushClient(API_URL).getDevice();

  expect(await startFakePushClient(API_URL).getDevice()).toEqual(device);
});

test('holds a stored launch tap for the first listener only', async () => {
  await AsyncStorage.setItem('dev.push.launchTap', '{"listingId":"l1"}');
  const client = startFakePushClient(API_URL);
  await advancePollInterval();
  const listener = jest.fn();

  client.addTapListener(listener)();
  client.addTapListener(listener);

  expect(listener.mock.calls).toEqual([[{ listingId: 'l1' }]]);
});
