import { expectCardPrices, filterByCourse, getCards, scrollGrid } from '@/e2e/support/browse';
import { expect, openTab, restartApp, test } from '@/e2e/support/fixtures';
import { setServerReachable } from '@/e2e/support/network';
import {
  createCourseCode,
  createStudent,
  publishListing,
  type Student,
  updateListing,
} from '@/e2e/support/students';

const LIVE_TIMEOUT = { timeout: 5000 };

let seller: Student;
let buyer: Student;
let course: string;

test.beforeEach(async () => {
  [seller, buyer] = await Promise.all([createStudent('Sam S.'), createStudent('Bea B.')]);
  course = createCourseCode();
});

function publishBook(title: string, priceDollars = 40) {
  return publishListing(seller, { title, priceDollars, courseCodes: [course] });
}

test('a saved course shows only its own books', async ({ openApp }) => {
  await publishBook('Thermodynamics');
  const page = await openApp({ student: buyer });

  await page.getByRole('button', { name: 'Add course' }).click();
  await page.getByRole('textbox', { name: 'Course code' }).fill(course.slice(0, 4).toLowerCase());
  await page.getByRole('button', { name: `Add ${course}` }).click();

  await expect(page.getByRole('radio', { name: course })).toBeChecked();
  await expect(getCards(page)).toHaveCount(1);
  await expect(getCards(page, 'Thermodynamics')).toBeVisible();
});

test('a new book is inserted into an open Browse within 5 seconds', async ({ openApp }) => {
  const page = await openApp({ student: buyer });
  await filterByCourse(page, course);
  await expect(page.getByText('No books for this course yet')).toBeVisible();

  await publishBook('Thermodynamics');

  await expect(getCards(page, 'Thermodynamics')).toBeVisible(LIVE_TIMEOUT);
});

test('a new book waits behind the pill in a scrolled Browse', async ({ openApp }) => {
  await Promise.all(Array.from({ length: 8 }, () => publishBook('Earlier')));
  const page = await openApp({ student: buyer });
  await filterByCourse(page, course);
  await expect(getCards(page, 'Earlier').first()).toBeVisible();
  await scrollGrid(page, 400);

  await publishBook('Thermodynamics');

  await page.getByRole('button', { name: 'New books' }).click(LIVE_TIMEOUT);
  await expect(getCards(page, 'Thermodynamics')).toBeInViewport();
});

test('scrolling loads the second page, and the tab returns to the top', async ({ openApp }) => {
  await publishBook('Oldest');
  await Promise.all(Array.from({ length: 19 }, () => publishBook('Middle')));
  await publishBook('Newest');
  const page = await openApp({ student: buyer });
  await filterByCourse(page, course);
  await expect(page.getByRole('heading', { name: 'For sale' })).toBeVisible();
  await expect(getCards(page, 'Newest')).toBeVisible();

  await scrollGrid(page, 10_000);

  await expect(getCards(page, 'Oldest')).toBeVisible();
  await openTab(page, 'Browse');
  await expect(getCards(page, 'Newest')).toBeInViewport();
});

test('a price drop of a saved book is pushed and shown', async ({ openApp }) => {
  const listing = await publishBook('Thermodynamics');
  const page = await openApp({ student: buyer });
  await filterByCourse(page, course);
  await expect(getCards(page)).toHaveCount(1);
  const saveReply = page.waitForResponse((reply) => reply.request().method() === 'PUT');
  await page.getByRole('button', { name: 'Save Thermodynamics' }).click();
  await saveReply;

  await updateListing(seller, listing.id, { priceDollars: 25 });

  await expect(page.getByRole('button', { name: /^Notification: .*\$25/ })).toBeVisible();
  await page.getByRole('button', { name: 'Dismiss banner' }).click();
  await page.getByRole('button', { name: 'Saved books' }).click();
  await expect(getCards(page)).toHaveAccessibleName(/\$25, was \$40/);
});

test('a seller’s page counts sold books and lists the others', async ({ openApp }) => {
  const soldListing = await publishBook('Statics', 10);
  await updateListing(seller, soldListing.id, { status: 'sold' });
  await publishListing(seller, { priceDollars: 20 });
  const listing = await publishBook('Thermodynamics', 30);
  const page = await openApp({ student: buyer, path: `/l/${listing.id}` });

  await page.getByRole('button', { name: /Sam S\./ }).click();

  await expect(page.getByText('1 book sold', { exact: true })).toBeVisible();
  await expectCardPrices(page, ['$30', '$20']);
});

test('Browse opens from the cache while the server is unreachable', async ({ openApp }) => {
  const page = await openApp({ student: buyer });
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('photoKeys'));
  await setServerReachable(page, false);

  await restartApp(page);

  await expect(page.getByText('Offline – showing saved results')).toBeVisible();
  await expect(getCards(page).first()).toBeVisible();
});
