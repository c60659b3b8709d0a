import type { Page } from '@playwright/test';

import { signOut, submitSignIn } from '@/e2e/support/accountSteps';
import { runSql } from '@/e2e/support/devServer';
import { expect, type OpenApp, restartApp, test } from '@/e2e/support/fixtures';
import { getButton } from '@/e2e/support/locators';
import {
  createCourseCode,
  createStudent,
  publishListing,
  type Student,
} from '@/e2e/support/students';

const getNotification = (page: Page) => page.getByRole('button', { name: /^Notification:/ });

async function waitForDevice({ id }: Student) {
  await expect
    .poll(() => runSql(`SELECT count(*) FROM push_devices WHERE user_id = '${id}'`))
    .toBe('1');
}

async function setAppVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Opens a seller’s phone on Browse, and a buyer’s phone in their conversation. */
async function openPhones(openApp: OpenApp) {
  const [seller, buyer] = await Promise.all([createStudent('Maya O.'), createStudent('Priya S.')]);
  const listing = await publishListing(seller);
  const sellerPage = await openApp({ student: seller });
  const buyerPage = await openApp({ student: buyer, path: `/l/${listing.id}` });
  await getButton(buyerPage, 'Message seller').click();
  await waitForDevice(seller);
  return { seller, sellerPage, buyerPage };
}

async function typeMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}

async function expectConversation(page: Page, text: string) {
  await expect(page.getByRole('textbox', { name: 'Message' })).toBeVisible();
  await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
}

test('a notification tapped in the background opens its conversation', async ({ openApp }) => {
  const { sellerPage, buyerPage } = await openPhones(openApp);
  await setAppVisibility(sellerPage, 'hidden');
  await typeMessage(buyerPage, 'Is Tuesday good?');

  await getNotification(sellerPage).click();
  await setAppVisibility(sellerPage, 'visible');

  await expectConversation(sellerPage, 'Is Tuesday good?');
  await getButton(sellerPage, 'Back').click();
  await expect(sellerPage.getByRole('tab', { name: 'Messages', selected: true })).toBeVisible();
});

test('a notification tapped while signed out opens its conversation after sign-in', async ({
  openApp,
}) => {
  const { seller, sellerPage, buyerPage } = await openPhones(openApp);
  const logout = sellerPage.waitForResponse((response) => response.url().endsWith('/auth/logout'));
  await signOut(sellerPage);
  await logout;
  await typeMessage(buyerPage, 'Is Tuesday good?');
  await expect(getNotification(sellerPage)).not.toContainText(/Priya|Tuesday/);

  await getNotification(sellerPage).click();
  await restartApp(sellerPage);
  await expect(sellerPage.getByText('Sign in to open your conversation.')).toBeVisible();
  await submitSignIn(sellerPage, seller);

  await expectConversation(sellerPage, 'Is Tuesday good?');
});

test('a course alert opens its listing', async ({ openApp }) => {
  const [seller, student] = await Promise.all([
    createStudent('Maya O.'),
    createStudent('Priya S.'),
  ]);
  const course = createCourseCode();
  await student.api.PATCH('/me', { body: { savedCourses: [course] } });
  const page = await openApp({ student });
  await waitForDevice(student);
  await publishListing(seller, { courseCodes: [course], notes: 'No highlighting' });

  await getNotification(page).click();

  await expect(page.getByText('No highlighting')).toBeVisible();
});
