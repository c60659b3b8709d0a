import { expect, type Page } from '@playwright/test';

import { waitForMailLink } from '@/e2e/support/devServer';
import { openTab } from '@/e2e/support/fixtures';
import { getButton, getTextbox } from '@/e2e/support/locators';
import { createUsername } from '@/e2e/support/students';

interface Credentials {
  email: string;
  password: string;
}

export function createCredentials(): Credentials {
  return { email: `${createUsername()}@example.edu`, password: 'bookshelf42' };
}

/** Fills the inputs of the focused screen, keyed by label. */
export async function fillFields(page: Page, values: Record<string, string>) {
  for (const [name, value] of Object.entries(values)) {
    await getTextbox(page, name).fill(value);
  }
}

/** Opens Sign up from Welcome and fills it. */
export async function fillSignUp(page: Page, { email, password }: Credentials) {
  await getButton(page, 'Sign up').click();
  await fillFields(page, {
    'University e-mail': email,
    'Display name': 'Maya O.',
    Password: password,
    'Confirm password': password,
  });
}

export async function submitSignIn(page: Page, { email, password }: Credentials) {
  await fillFields(page, { 'University e-mail': email, Password: password });
  await getButton(page, 'Sign in').click();
}

export async function signOut(page: Page) {
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign up')).toBeVisible();
}

/** Opens the link of mail number `mailCount` through the server's fallback page. */
export async function openMailLink(page: Page, email: string, mailCount = 1) {
  await page.goto(await waitForMailLink(email, mailCount));
  await page.getByRole('link', { name: 'Open Dogear' }).click();
}
