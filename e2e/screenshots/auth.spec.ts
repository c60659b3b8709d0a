import type { Page } from '@playwright/test';

import {
  createCredentials,
  fillFields,
  fillSignUp,
  openMailLink,
  submitSignIn,
} from '@/e2e/support/accountSteps';
import { captureScreen } from '@/e2e/support/captureScreen';
import { runSql } from '@/e2e/support/devServer';
import { expect, test } from '@/e2e/support/fixtures';
import { getButton } from '@/e2e/support/locators';
import { setServerReachable } from '@/e2e/support/network';
import { createStudent, publishListing } from '@/e2e/support/students';

async function captureWithText(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  await captureScreen(page, `auth-${name}`);
}

test('Welcome and Sign up', async ({ openApp }) => {
  const page = await openApp();
  await captureWithText(page, 'Your textbooks are already on campus', 'welcome');
  await getButton(page, 'Sign up').click();
  await captureWithText(page, 'Create your account', 'sign-up-empty');
  await fillFields(page, {
    'University e-mail': 'maya@example.com',
    'Display name': 'Maya O.',
    Password: 'short1',
  });
  await captureWithText(page, 'Use your university e-mail', 'sign-up-invalid');
});

test('activation', async ({ openApp }) => {
  const page = await openApp();
  const credentials = createCredentials();
  await fillSignUp(page, credentials);
  await getButton(page, 'Sign up').click();
  await captureWithText(page, 'Check your inbox', 'check-inbox');

  await page.goto('/');
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, credentials);
  await captureWithText(page, 'Resend link', 'sign-in-unactivated');

  await openMailLink(page, credentials.email);
  await captureWithText(page, 'Account activated', 'activated');
  await openMailLink(page, credentials.email);
  await captureWithText(page, 'This link was already used', 'link-used');
});

test('refused links', async ({ openApp }) => {
  const page = await openApp({ path: '/activate?token=unknown' });
  await captureWithText(page, 'This link doesn’t work', 'link-invalid');

  const json = { code: 'token_expired', message: 'The token has expired' };
  await page.route('**/auth/activate', (route) => route.fulfill({ status: 410, json }), {
    times: 1,
  });
  await page.goto('/activate?token=expired');
  await captureWithText(page, 'This link has expired', 'link-expired');

  await page.route('**/auth/activate', () => undefined, { times: 1 });
  await page.goto('/activate?token=pending');
  await captureWithText(page, 'Activating your account', 'activating');

  await setServerReachable(page, false);
  await page.goto('/activate?token=unknown');
  await captureWithText(page, 'Couldn’t activate your account', 'link-unreachable');
});

test('Sign in', async ({ openApp }) => {
  const student = await createStudent('Maya O.');
  const page = await openApp({ path: `/l/${(await publishListing(student)).id}` });
  await captureWithText(page, 'Sign in to see this book.', 'sign-in-pending-listing');

  await submitSignIn(page, { ...student, password: 'incorrect123' });
  await captureWithText(page, 'Wrong e-mail or password.', 'sign-in-wrong-password');

  runSql(`UPDATE users SET status = 'suspended' WHERE id = '${student.id}'`);
  await submitSignIn(page, student);
  await captureWithText(page, 'Account suspended', 'sign-in-suspended');

  await setServerReachable(page, false);
  await submitSignIn(page, student);
  await captureWithText(page, /^Can’t reach Dogear/, 'sign-in-unreachable');
});

test('password reset', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgot password?').click();
  await captureWithText(page, 'Forgot your password?', 'forgot-password');

  await page.goto('/reset-password?token=unknown');
  await fillFields(page, { 'New password': 'paperback99', 'Confirm password': 'paperbag' });
  await captureWithText(page, 'The passwords don’t match', 'reset-password');
});
