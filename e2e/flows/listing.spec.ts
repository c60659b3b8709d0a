import { randomInt } from 'node:crypto';

import type { Page, Route } from '@playwright/test';

import { runSql } from '@/e2e/support/devServer';
import { expect, openTab, test } from '@/e2e/support/fixtures';
import { arrangeListing, openListing, pressDialogButton } from '@/e2e/support/listingPage';
import { getButton } from '@/e2e/support/locators';
import { createCourseCode, publishListing, updateListing } from '@/e2e/support/students';
import { readBody } from '@/lib/api/client';

/** A valid ISBN-13 that no other test uses. */
function createIsbn(): string {
  const digits = `979${randomInt(100_000_000, 1_000_000_000)}`;
  const sum = [...digits].reduce((total, digit, index) => total + +digit * (index % 2 ? 3 : 1), 0);
  return `${digits}${(10 - (sum % 10)) % 10}`;
}

/** Playwright has no multi-touch API, so the touches go through the DevTools protocol. */
async function pinchOut(page: Page) {
  const session = await page.context().newCDPSession(page);
  for (let offset = 20; offset <= 160; offset += 20) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((distance, id) => ({ id, x: 195 + distance, y: 422 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a sold book leaves Browse for others and appears under Sold in My listings', async ({
  openApp,
}) => {
  const { seller, buyer, listing } = await arrangeListing();
  const buyerPage = await openListing(openApp, buyer, listing);
  await getButton(buyerPage, `Browse ${listing.courseCodes[0]} books`).click();
  await expect(getButton(buyerPage, /^Organic Chemistry/)).toHaveCount(1);
  const sellerPage = await openListing(openApp, seller, listing);

  await getButton(sellerPage, 'Mark sold').click();
  await pressDialogButton(sellerPage, 'Mark as sold?', 'Mark sold');

  await expect(buyerPage.getByText('No books for this course yet')).toBeVisible();
  await getButton(sellerPage, 'Back').click();
  await openTab(sellerPage, 'Profile');
  await getButton(sellerPage, 'My listings').click();
  await expect(sellerPage.getByRole('heading', { name: 'Sold 1' })).toBeVisible();
  await expect(getButton(sellerPage, /^Organic Chemistry, .* sold /)).toBeVisible();
});

test('Message seller twice opens one conversation', async ({ openApp }) => {
  const { buyer, listing } = await arrangeListing();
  const page = await openListing(openApp, buyer, listing);

  await getButton(page, 'Message seller').click();
  await page.getByRole('textbox', { name: 'Message' }).fill('Still available?');
  await getButton(page, 'Send').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Message seller').click();

  await expect(page.getByText('Still available?')).toBeVisible();
  expect((await readBody(buyer.api.GET('/conversations'))).items).toHaveLength(1);
});

test('a buyer sees a book reserved, available again and deleted', async ({ openApp }) => {
  const { seller, buyer, listing } = await arrangeListing();
  const buyerPage = await openListing(openApp, buyer, listing);
  const sellerPage = await openListing(openApp, seller, listing);
  const reservedNotice = buyerPage.getByText('Reserved. You can still message the seller.');

  await getButton(sellerPage, 'Mark reserved').click();
  await expect(reservedNotice).toBeVisible();

  await getButton(sellerPage, 'Mark available').click();
  await expect(reservedNotice).toBeHidden();

  await getButton(sellerPage, 'Delete').click();
  await pressDialogButton(sellerPage, 'Delete this listing?', 'Delete listing');
  await expect(buyerPage.getByRole('heading', { name: 'No longer available' })).toBeVisible();
  await expect(sellerPage.getByRole('tab', { name: 'Browse' })).toBeVisible();
});

test('the photo viewer zooms on a pinch and closes', async ({ openApp }) => {
  const { buyer, listing } = await arrangeListing({}, ['organic-chemistry', 'calculus']);
  const page = await openListing(openApp, buyer, listing);
  await getButton(page, 'Enlarge photo 2 of 2').click();
  const viewer = page.getByRole('dialog', { name: 'Photos' });
  const photo = viewer.locator(`img[src$="${listing.photoKeys[1]}"]`);
  await expect(viewer.getByText('2 / 2')).toBeVisible();
  await expect(photo).toBeInViewport();

  await pinchOut(page);

  await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(1.5 * 390);
  await getButton(page, 'Close photos').click();
  await expect(viewer).toBeHidden();
});

test('other copies are listed cheapest first', async ({ openApp }) => {
  const isbn = createIsbn();
  const { seller, buyer, listing } = await arrangeListing({ isbn });
  await publishListing(seller, { isbn, priceDollars: 20 });
  await publishListing(seller, { isbn, priceDollars: 55 });
  await publishListing(seller, { isbn, priceDollars: 30 });

  const page = await openListing(openApp, buyer, listing);

  await expect(getButton(page, /Good · Sam V\./)).toHaveText([/\$20/, /\$30/, /\$55/]);
});

test('a cached listing renders before its details and does not move when they arrive', async ({
  openApp,
}) => {
  const isbn = createIsbn();
  const { seller, buyer, listing } = await arrangeListing({ isbn });
  const copy = await publishListing(seller, { isbn, title: 'Second copy' });
  await updateListing(seller, (await publishListing(seller)).id, { status: 'sold' });
  const page = await openListing(openApp, buyer, listing);
  const stalledRoutes: Route[] = [];
  await page.route(`**/listings/${copy.id}`, (route) => void stalledRoutes.push(route));
  await getButton(page, /^Second copy/).click();
  await expect(page.getByRole('heading', { name: 'Second copy' })).toBeVisible();
  const cashNotice = page.getByText(/^Meet in a public/).filter({ visible: true });
  const initialBox = await cashNotice.boundingBox();

  await expect.poll(() => stalledRoutes.length).toBeGreaterThan(0);
  await Promise.all(stalledRoutes.map((route) => route.fallback()));

  await expect(getButton(page, /^Seller .* 1 book sold/)).toBeVisible();
  expect(await cashNotice.boundingBox()).toEqual(initialBox);
});

test('a listing says which book lists have its ISBN', async ({ openApp }) => {
  const [isbn, matchingCourse, otherCourse] = [
    createIsbn(),
    createCourseCode(),
    createCourseCode(),
  ];
  runSql(`INSERT INTO catalog_books (course_code, isbn13, title) VALUES
    ('${matchingCourse}', '${isbn}', 'Optics'), ('${otherCourse}', '${createIsbn()}', 'Optics')`);
  const courseCodes = [matchingCourse, otherCourse];
  const { buyer, listing } = await arrangeListing({ isbn, courseCodes });

  const page = await openListing(openApp, buyer, listing);

  await expect(page.getByText(`On the ${matchingCourse} book list`, { exact: true })).toBeVisible();
  await expect(page.getByText(`Not on the ${otherCourse} book list`)).toBeVisible();
});

test('a shared link opens the listing only after sign-in', async ({ openApp }) => {
  const { buyer, listing } = await arrangeListing();
  const page = await openApp({ path: `/l/${listing.id}` });
  await page.getByRole('textbox', { name: 'University e-mail' }).fill(buyer.email);
  await expect(page.getByText(listing.title)).toHaveCount(0);

  await page.getByLabel('Password', { exact: true }).fill(buyer.password);
  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('heading', { name: listing.title })).toBeVisible();
});
