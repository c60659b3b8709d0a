import { expect, type OpenApp, openTab, restartApp, test } from '@/e2e/support/fixtures';
import { getButton, getTextbox } from '@/e2e/support/locators';
import { setServerReachable } from '@/e2e/support/network';
import { fillSellForm, scanBarcode } from '@/e2e/support/sellForm';
import { createCourseCode, createStudent, publishListing } from '@/e2e/support/students';
import { readBody } from '@/lib/api/client';

async function openSellTab(openApp: OpenApp, storage?: Record<string, string>) {
  const student = await createStudent('Sam S.');
  const page = await openApp({ student, storage });
  await openTab(page, 'Sell');
  const listOwnListings = async () => (await readBody(student.api.GET('/me/listings'))).items;
  return { page, listOwnListings };
}

test('a published book reaches another student’s course filter within 5 seconds', async ({
  openApp,
}) => {
  const buyer = await createStudent('Bea B.');
  await buyer.api.PATCH('/me', { body: { savedCourses: ['CHM 113'] } });
  const buyerPage = await openApp({ student: buyer });
  await buyerPage.getByRole('radio', { name: 'CHM 113' }).click();
  const { page, listOwnListings } = await openSellTab(openApp);
  await fillSellForm(page, 'chm113');

  await getButton(page, 'Publish').click();

  await expect(getButton(page, 'List another')).toBeVisible();
  const [listing] = await listOwnListings();
  // The photo tells this copy from the demo listings with the same title.
  await expect(buyerPage.locator(`img[src*="${listing?.photoKeys[0]}"]`).first()).toBeVisible({
    timeout: 5_000,
  });
  await expect(page.getByText('CHM 113', { exact: true }).filter({ visible: true })).toHaveCount(1);
  await expect(page.getByText('$40', { exact: true }).filter({ visible: true })).not.toHaveCount(0);
});

test('a denied photo permission is explained with Open Settings, and the draft is kept', async ({
  openApp,
}) => {
  const { page } = await openSellTab(openApp, { 'dev.permission.library': 'denied' });
  await getTextbox(page, 'Title').fill('Organic Chemistry');

  await getButton(page, 'Add photo').click();
  await getButton(page, 'Choose from library').click();

  await expect(page.getByRole('heading', { name: 'Allow access to your photos' })).toBeVisible();
  await getButton(page, 'Open Settings').click();
  await expect(getTextbox(page, 'Title')).toHaveValue('Organic Chemistry');
});

test('a draft publishes after a restart, and List another opens an empty form', async ({
  openApp,
}) => {
  const { page, listOwnListings } = await openSellTab(openApp);
  const courseCode = createCourseCode();
  await fillSellForm(page, courseCode);

  await restartApp(page);
  await openTab(page, 'Sell');
  await getButton(page, 'Publish').click();
  await getButton(page, 'List another').click();

  await expect(getTextbox(page, 'Title')).toHaveValue('');
  expect(await listOwnListings()).toMatchObject([{ priceDollars: 40, courseCodes: [courseCode] }]);
});

test('a failed upload keeps the draft, and Retry publishes it', async ({ openApp }) => {
  const { page } = await openSellTab(openApp);
  await fillSellForm(page, createCourseCode());
  await page.route('**/media', (route) => route.abort(), { times: 1 });

  await getButton(page, 'Publish').click();
  await expect(page.getByText('Not published, draft saved')).toBeVisible();
  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'List another')).toBeVisible();
});

test('a publish whose reply was lost makes one listing, with the later edit', async ({
  openApp,
}) => {
  const { page, listOwnListings } = await openSellTab(openApp);
  await fillSellForm(page, createCourseCode());
  await page.route(/\/listings$/, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await page.unroute(/\/listings$/);

  await restartApp(page);
  await openTab(page, 'Sell');
  await getTextbox(page, 'Price').fill('35');
  await getButton(page, 'Publish').click();

  await expect(getButton(page, 'List another')).toBeVisible();
  expect(await listOwnListings()).toMatchObject([{ priceDollars: 35 }]);
});

test('offline, a book stays a draft until it can be published', async ({ openApp }) => {
  const { page } = await openSellTab(openApp);
  await fillSellForm(page, createCourseCode());
  await setServerReachable(page, false);

  await getButton(page, 'Publish').click();
  await expect(page.getByText(/your book waits as a draft/)).toBeVisible();
  await setServerReachable(page, true);
  await getButton(page, 'Retry').click();

  await expect(getButton(page, 'List another')).toBeVisible();
});

test('a scan fills the details from earlier listings and shows the price guide', async ({
  openApp,
}) => {
  const isbn = '9791023500257';
  const courseCode = createCourseCode();
  const otherSeller = await createStudent('Omar O.');
  for (const priceDollars of [12, 15, 20]) {
    const fields = { isbn, title: 'Les Misérables', courseCodes: [courseCode], priceDollars };
    await publishListing(otherSeller, fields);
  }
  const { page } = await openSellTab(openApp);

  await getButton(page, 'Scan barcode').click();
  await scanBarcode(page, isbn);

  await expect(getTextbox(page, 'Title')).toHaveValue('Les Misérables');
  await expect(getButton(page, `Remove ${courseCode}`)).toBeVisible();
  await expect(page.getByText('3 copies listed here at $12–$20')).toBeVisible();
});

test('a price edited to 0 is saved and shown as Free', async ({ openApp }) => {
  const student = await createStudent('Sam S.');
  const { id } = await publishListing(student);
  const page = await openApp({ student, path: `/l/${id}` });

  await getButton(page, 'Edit').click();
  await getTextbox(page, 'Price').fill('0');
  await getButton(page, 'Save changes').click();

  await expect(getButton(page, 'Edit')).toBeVisible();
  await expect(page.getByText('Free', { exact: true }).filter({ visible: true })).toBeVisible();
  const listing = await readBody(student.api.GET('/listings/{id}', { params: { path: { id } } }));
  expect(listing.priceDollars).toBe(0);
});
