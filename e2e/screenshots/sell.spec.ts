import { captureFallbacks } from '@/e2e/support/captureFallbacks';
import { captureScreen } from '@/e2e/support/captureScreen';
import { expect, type OpenApp, openTab, test } from '@/e2e/support/fixtures';
import { getButton, getTextbox } from '@/e2e/support/locators';
import { setServerReachable } from '@/e2e/support/network';
import { addPhotos, fillSellForm, scanBarcode } from '@/e2e/support/sellForm';
import {
  createCourseCode,
  createStudent,
  publishListing,
  updateListing,
} from '@/e2e/support/students';

const OPTIONAL_SECTION = 'ISBN, authors, edition and notes';

async function openSellTab(openApp: OpenApp, storage?: Record<string, string>) {
  const page = await openApp({ student: await createStudent('Sam S.'), storage });
  await openTab(page, 'Sell');
  await expect(getButton(page, 'Publish')).toBeVisible();
  return page;
}

test('filling the form', async ({ openApp }) => {
  const page = await openSellTab(openApp);
  await captureScreen(page, 'sell-empty');

  await getTextbox(page, 'Courses').fill('ch');
  await expect(getButton(page, 'Add CHM 113')).toBeVisible();
  await captureScreen(page, 'sell-course-suggestions');
  await getTextbox(page, 'Courses').fill('');

  await getButton(page, 'Publish').click();
  await expect(page.getByText('Add a photo of the book')).toBeVisible();
  await captureScreen(page, 'sell-errors');

  await getButton(page, 'Scan barcode').click();
  await expect(getButton(page, 'Close scanner')).toBeVisible();
  await captureScreen(page, 'sell-scanner');
  await scanBarcode(page, '7501031311309');
  await getTextbox(page, 'Barcode').blur();
  await captureScreen(page, 'sell-scanner-rejected');

  await scanBarcode(page, '9780134042282');
  await addPhotos(page);
  await page.getByRole('radio', { name: 'Good' }).click();
  await getTextbox(page, 'Price').fill('40');
  await expect(page.getByText(/copies/)).toBeVisible();
  await captureScreen(page, 'sell-scanned');

  await getButton(page, OPTIONAL_SECTION).click();
  await getButton(page, 'Discard draft').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sell-optional-fields');

  await getButton(page, 'Discard draft').click();
  await captureScreen(page, 'sell-discard');
});

test('loading the draft', async ({ openApp }) => {
  const page = await openApp({ student: await createStudent('Sam S.') });
  await expect(page.getByRole('tab', { name: 'Sell' })).toBeVisible();
  await page.evaluate(() => {
    // AsyncStorage resolves with the value of `getItem`, so a pending promise stalls the read.
    Object.assign(Storage.prototype, { getItem: () => new Promise(() => undefined) });
  });
  await openTab(page, 'Sell');
  await expect(page.getByRole('progressbar', { name: 'Loading the form' })).toBeVisible();
  await captureScreen(page, 'sell-loading', { isAnimated: true });
});

test('a seller with saved courses', async ({ openApp }) => {
  const student = await createStudent('Sam S.');
  const savedCourses = Array.from({ length: 3 }, createCourseCode);
  await student.api.PATCH('/me', { body: { savedCourses } });
  const page = await openApp({ student });
  await openTab(page, 'Sell');
  await expect(getButton(page, `Add ${savedCourses[0]}`)).toBeVisible();
  await captureScreen(page, 'sell-saved-courses');

  await fillSellForm(page, `${savedCourses[0]} `);
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'List another')).toBeVisible();
  await captureScreen(page, 'sell-published');
});

test('a denied permission', async ({ openApp }) => {
  const page = await openSellTab(openApp, { 'dev.permission.library': 'denied' });
  await getButton(page, 'Add photo').click();
  await captureScreen(page, 'sell-photo-source');

  await getButton(page, 'Choose from library').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'sell-permission');
});

test('publishing', async ({ openApp }) => {
  const page = await openSellTab(openApp);
  await fillSellForm(page, 'chm113 ');
  await captureScreen(page, 'sell-filled');

  await setServerReachable(page, false);
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'sell-offline');

  await setServerReachable(page, true);
  await page.route(/\/listings$/, (route) =>
    route.fulfill({
      status: 409,
      json: { code: 'listing_limit', message: 'Limit reached' },
    }),
  );
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'My listings')).toBeVisible();
  await captureScreen(page, 'sell-limit');

  await addPhotos(page, ['calculus', 'biology']);
  await page.route('**/media', () => undefined);
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('progressbar', { name: 'Uploading photos' })).toBeVisible();
  await captureScreen(page, 'sell-uploading', { isAnimated: true });
});

test('editing', async ({ openApp }) => {
  const student = await createStudent('Sam S.');
  const title =
    'Fundamentals of General, Organic, and Biological Chemistry with Study Guide, Solutions Manual and Molecular Model Kit';
  const { id } = await publishListing(
    student,
    { title, courseCodes: ['CHEM 101', 'MATH 265', 'BIOL 181'] },
    ['general-chemistry', 'calculus', 'biology', 'physics'],
  );
  const page = await openApp({ student, path: `/l/${id}` });
  await getButton(page, 'Edit').click();
  await getTextbox(page, 'Price').fill('0');
  await captureScreen(page, 'edit-listing');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'edit-listing-unsaved');
  await getButton(page, 'Keep editing').click();

  await updateListing(student, id, { status: 'sold' });
  await expect(page.getByText('This listing has ended')).toBeVisible();
  await captureScreen(page, 'edit-listing-ended');
});

test('Edit listing while loading and after an error', async ({ openApp }) => {
  const student = await createStudent('Sam S.');
  const { id } = await publishListing(student);
  const page = await openApp({ student, path: `/l/${id}` });
  await getButton(page, 'Edit').click();
  await expect(getButton(page, 'Save changes')).toBeVisible();

  // The screen starts from the cached listing, which only a 404 reply evicts. A status change
  // makes the app refetch it.
  const json = { code: 'not_found', message: 'Not found' };
  await page.route(`**/listings/${id}`, (route) => route.fulfill({ status: 404, json }));
  await updateListing(student, id, { status: 'reserved' });
  await expect(page.getByText('This listing has ended')).toBeVisible();

  await captureFallbacks(page, 'edit-listing', `**/listings/${id}`, () =>
    updateListing(student, id, { status: 'active' }),
  );
});
