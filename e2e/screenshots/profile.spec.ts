import { fillFields } from '@/e2e/support/accountSteps';
import addresses from '@/e2e/support/addresses';
import { captureScreen } from '@/e2e/support/captureScreen';
import { expect, openTab, test } from '@/e2e/support/fixtures';
import { getButton } from '@/e2e/support/locators';
import { setServerReachable } from '@/e2e/support/network';
import { createCourseCode, createStudent, signInStudent } from '@/e2e/support/students';

test('Profile', async ({ openApp }) => {
  const page = await openApp({ student: await signInStudent('alex') });
  await openTab(page, 'Profile');
  await expect(page.getByRole('button', { name: /^\d+ active/ })).toBeVisible();
  await captureScreen(page, 'profile');

  await getButton(page, 'Edit name').click();
  await expect(getButton(page, 'Save')).toBeVisible();
  await captureScreen(page, 'profile-edit-name');
});

test('Sign out with a draft', async ({ openApp }) => {
  const page = await openApp({ student: await createStudent('Maya O.') });
  await openTab(page, 'Sell');
  await fillFields(page, { Title: 'Organic Chemistry' });
  await expect(page.getByText('Draft saved')).toBeVisible();
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await expect(page.getByText('Sign out?')).toBeVisible();
  await captureScreen(page, 'profile-sign-out');
});

test('Profile with long content and notifications off', async ({ openApp }) => {
  const student = await createStudent('Maximiliana Featherstonehaugh.');
  const savedCourses = Array.from({ length: 10 }, createCourseCode);
  await student.api.PATCH('/me', { body: { savedCourses } });
  const page = await openApp({ student, storage: { 'dev.permission.notifications': 'denied' } });
  await openTab(page, 'Profile');
  await expect(page.getByRole('button', { name: /^0 active/ })).toBeVisible();
  await setServerReachable(page, false);
  await expect(page.getByText('Offline – changes need a connection')).toBeVisible();
  await captureScreen(page, 'profile-long-offline');

  await getButton(page, 'Delete account').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-notifications-off');
});

test('Profile while loading and after an error', async ({ openApp }) => {
  const page = await openApp({ student: await createStudent('Maya O.') });
  await page.route(`${addresses.apiUrl}/me`, () => undefined);
  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes('queryCache'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.reload();
  await openTab(page, 'Profile');
  await expect(page.getByLabel('Loading your profile')).toBeVisible();
  await captureScreen(page, 'profile-loading', { isAnimated: true });

  const json = { code: 'internal', message: 'Internal error' };
  await page.route(`${addresses.apiUrl}/me`, (route) => route.fulfill({ status: 500, json }));
  await page.reload();
  await openTab(page, 'Profile');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'profile-error');
});

test('the notification permission sheet', async ({ openApp }) => {
  const student = await createStudent('Maya O.');
  const page = await openApp({
    student,
    storage: { 'dev.permission.notifications': 'undetermined' },
  });
  await openTab(page, 'Profile');
  await expect(page.getByText('Save your courses to find their books first.')).toBeVisible();
  await captureScreen(page, 'profile-new');

  await getButton(page, 'Add course').click();
  await fillFields(page, { 'Course code': createCourseCode() });
  await getButton(page, 'Save course').click();
  await expect(getButton(page, 'Turn on notifications')).toBeVisible();
  await captureScreen(page, 'notification-prompt');
});
