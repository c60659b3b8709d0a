import {
  createCredentials,
  fillFields,
  fillSignUp,
  openMailLink,
  signOut,
  submitSignIn,
} from '@/e2e/support/accountSteps';
import { listMail, runSql } from '@/e2e/support/devServer';
import { expect, openTab, test } from '@/e2e/support/fixtures';
import { getButton } from '@/e2e/support/locators';
import {
  createConversation,
  createCourseCode,
  createStudent,
  createUsername,
  publishListing,
  sendMessage,
} from '@/e2e/support/students';

test('sign-up with an address on another domain is refused and sends no mail', async ({
  openApp,
}) => {
  const page = await openApp();
  const email = `${createUsername()}@example.com`;

  await fillSignUp(page, { email, password: 'bookshelf42' });
  await page.keyboard.press('Enter');

  await expect(page.getByText('Use your university e-mail')).toBeVisible();
  await expect(getButton(page, 'Sign up')).toBeDisabled();
  expect(await listMail(email)).toEqual([]);
});

test('a short password keeps Sign up disabled and shows the rule', async ({ openApp }) => {
  const page = await openApp();

  await fillSignUp(page, { ...createCredentials(), password: 'short1' });

  await expect(page.getByLabel('Not met: At least 10 characters')).toBeVisible();
  await expect(getButton(page, 'Sign up')).toBeDisabled();
});

test('the e-mailed link activates the account, and sign-in then survives a restart', async ({
  openApp,
}) => {
  const page = await openApp();
  const credentials = createCredentials();
  await fillSignUp(page, credentials);
  await getButton(page, 'Sign up').click();
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();

  await openMailLink(page, credentials.email);

  await expect(page.getByText('Account activated')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'University e-mail' })).toHaveValue(
    credentials.email,
  );
  await submitSignIn(page, credentials);
  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
  await page.reload();
  await openTab(page, 'Profile');
  await expect(page.getByText(credentials.email)).toBeVisible();
});

test('a forgotten password is replaced through the e-mailed link', async ({ openApp }) => {
  const { email } = await createStudent('Maya O.');
  const password = 'paperback99';
  const page = await openApp();
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Forgot password?').click();
  await expect(getButton(page, 'Send link')).toBeVisible();
  await fillFields(page, { 'University e-mail': email });
  await getButton(page, 'Send link').click();

  await openMailLink(page, email);
  await fillFields(page, { 'New password': password, 'Confirm password': password });
  await getButton(page, 'Save password').click();

  await expect(page.getByText('Password changed')).toBeVisible();
  await submitSignIn(page, { email, password });
  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();
});

test('a password reset of the signed-in account is confirmed on Sign in', async ({ openApp }) => {
  const student = await createStudent('Maya O.');
  const password = 'paperback99';
  const page = await openApp({ student });
  await student.api.POST('/auth/reset', { body: { email: student.email } });

  await openMailLink(page, student.email);
  await fillFields(page, { 'New password': password, 'Confirm password': password });
  await getButton(page, 'Save password').click();

  await expect(page.getByText('Password changed', { exact: true })).toBeVisible();
  await expect(page.getByLabel('University e-mail')).toHaveValue(student.email);
});

test('the next account on a phone sees nothing of the previous one', async ({ openApp }) => {
  const [first, second, buyer] = await Promise.all([
    createStudent('First Owner'),
    createStudent('Second Owner'),
    createStudent('Priya S.'),
  ]);
  const course = createCourseCode();
  await first.api.PATCH('/me', { body: { savedCourses: [course] } });
  const conversation = await createConversation(buyer, (await publishListing(first)).id);
  await sendMessage(buyer, conversation.id, 'A private question');
  const page = await openApp({ student: first });
  await openTab(page, 'Messages');
  await expect(page.getByText('A private question')).toBeVisible();

  await signOut(page);
  await getButton(page, 'Sign in').click();
  await submitSignIn(page, second);

  await openTab(page, 'Messages');
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await expect(page.getByText(course)).toHaveCount(0);
  const storage = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storage).not.toContain(`account.${first.id}`);
  expect(storage).not.toContain('A private question');
});

test('a suspension in psql signs the user out and says why', async ({ openApp }) => {
  const student = await createStudent('Maya O.');
  const page = await openApp({ student });
  await expect(page.getByRole('tab', { name: 'Browse' })).toBeVisible();

  runSql(`UPDATE users SET status = 'suspended' WHERE id = '${student.id}'`);

  await expect(page.getByText(/suspended your account.*write to \S+@/)).toBeVisible();
});
