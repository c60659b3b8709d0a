import type { Page, Route, WebSocketRoute } from '@playwright/test';

import addresses from '@/e2e/support/addresses';

interface NetworkState {
  isReachable: boolean;
  sockets: WebSocketRoute[];
}

const networkStates = new WeakMap<Page, NetworkState>();

/** Must run before the page loads, because Playwright routes only sockets opened afterwards. */
export async function installNetwork(page: Page): Promise<void> {
  const state: NetworkState = { isReachable: true, sockets: [] };
  networkStates.set(page, state);

  await page.routeWebSocket(/\/ws$/, async (socket) => {
    if (state.isReachable) {
      state.sockets.push(socket, socket.connectToServer());
    } else {
      await socket.close();
    }
  });
  // Photos stay reachable: on a phone they come from expo-image's disk cache.
  await page.route(
    (url) => url.origin === addresses.apiUrl && !url.pathname.startsWith('/media/'),
    (route) => (state.isReachable ? route.fallback() : route.abort()),
  );
}

/** Cuts or restores the API and socket. Unlike `setOffline`, it lets the app itself reload. */
export async function setServerReachable(page: Page, isReachable: boolean): Promise<void> {
  const state = networkStates.get(page);
  if (state === undefined) {
    throw new Error('page was not opened by openApp');
  }
  state.isReachable = isReachable;
  if (isReachable) {
    // The app probes the server at once when the network or its visibility changes.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  } else {
    await Promise.all(state.sockets.splice(0).map((socket) => socket.close()));
  }
}

export function failRequest(route: Route): Promise<void> {
  return route.fulfill({ status: 500, json: { code: 'internal', message: 'internal' } });
}

/** Returns a function that fails the stalled requests and all later ones. */
export async function stallRequests(page: Page, urlPattern: string | RegExp) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(urlPattern, (route) => failure.then(() => failRequest(route)));
  return failRequests;
}
