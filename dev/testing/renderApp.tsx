import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';

import { App } from '@/app/App';
import { createTestServices } from '@/dev/testing/createTestServices';
import { createTestServer } from '@/dev/testing/server/createTestServer';
import type { TestData } from '@/dev/testing/server/testData';
import { SESSION_KEY } from '@/services/SessionStore';

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

interface TestAppOptions extends Partial<TestData> {
  isSignedIn?: boolean;
}

/** Creates a phone and a server that a test can arrange before it calls `launch`. */
export function createTestApp({ isSignedIn = true, ...initialData }: TestAppOptions = {}) {
  const { server, data } = createTestServer(initialData);
  const { services, device } = createTestServices();
  if (isSignedIn) {
    device.tokens.set(SESSION_KEY, JSON.stringify({ userId: data.me.id, token: 'token' }));
  }

  async function launch() {
    render(<App services={services} />);
    await waitFor(() => expect(screen.queryAllByText(/./)).not.toHaveLength(0));
  }

  /** Kills the app and launches it with only what the phone stored. */
  async function restart() {
    screen.unmount();
    onlineManager.setOnline(true);
    await launch();
  }

  async function setOnline(isOnline: boolean) {
    server.isReachable = isOnline;
    await act(async () => onlineManager.setOnline(isOnline));
  }

  return { server, data, device, launch, restart, setOnline, openLink };
}

/** Launches the whole app, signed in as `VIEWER` unless `isSignedIn` is false. */
export async function renderApp(options?: TestAppOptions) {
  const app = createTestApp(options);
  await app.launch();
  return app;
}

/** Delivers `url` as the system does to a running app. */
async function openLink(url: string) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall ?? [];
  await act(async () => listener?.({ url }));
}
