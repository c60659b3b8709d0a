import { type BrowserContext, expect, type Page, test as baseTest } from '@playwright/test';

import addresses from '@/e2e/support/addresses';
import { installNetwork } from '@/e2e/support/network';
import type { Student } from '@/e2e/support/students';

/**
 * react-native-web calls `onLayout` from a timer with the handler of an earlier render, so FlashList
 * throws this when its data shrinks in between. React Native always calls the current handler.
 */
const STALE_LAYOUT_MESSAGE = 'index out of bounds, not enough layouts';

interface OpenAppOptions {
  /** Starts signed in as this student. */
  student?: Student;
  /** A link that launches the app, such as `/l/<listing id>`. */
  path?: string;
  /** Initial localStorage, which holds the state of the fakes, such as `dev.permission.library`. */
  storage?: Record<string, string>;
}

/** Opens the app in a browser context of its own, which stands for one phone. */
export type OpenApp = (options?: OpenAppOptions) => Promise<Page>;

export const test = baseTest.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser }, provideFixture, { project }) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];

    await provideFixture(async ({ student, path = '/', storage } = {}) => {
      const entries = {
        'dev.permission.notifications': 'granted',
        'dev.insets': project.name === 'screenshots' ? 'phone' : 'none',
        ...(student && {
          'dev.secure.session.v1': JSON.stringify({ userId: student.id, token: student.token }),
        }),
        ...storage,
      };
      const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: addresses.appUrl, localStorage }] },
      });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await installNetwork(page);
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    const appErrors = pageErrors.filter(({ message }) => message !== STALE_LAYOUT_MESSAGE);
    expect(appErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };

export async function openTab(page: Page, name: 'Browse' | 'Sell' | 'Messages' | 'Profile') {
  await page.getByRole('tab', { name }).click();
}

/** Kills and relaunches the app; only its storage survives. */
export async function restartApp(page: Page) {
  await page.goto('/');
}
