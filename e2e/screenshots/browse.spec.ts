import type { Page } from '@playwright/test';

import {
  filterByCourse,
  getCards,
  getSearchField,
  scrollGrid,
  searchBooks,
} from '@/e2e/support/browse';
import { captureScreen } from '@/e2e/support/captureScreen';
import { expect, type OpenApp, test } from '@/e2e/support/fixtures';
import { failRequest, setServerReachable, stallRequests } from '@/e2e/support/network';
import {
  createCourseCode,
  createStudent,
  publishListing,
  signInStudent,
  type Student,
  updateListing,
} from '@/e2e/support/students';
import type { ListingPage } from '@/lib/api/types';

const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function openBrowse(openApp: OpenApp, student?: Student) {
  const page = await openApp({ student: student ?? (await signInStudent('alex')) });
  await expect(getCards(page).first()).toBeVisible();
  return page;
}

test('Browse and its book list', async ({ openApp }) => {
  const page = await openBrowse(openApp);
  await captureScreen(page, 'browse');
  await page.getByRole('radio', { name: 'CHM 113' }).click();
  await expect(page.getByRole('heading', { name: 'CHM 113 book list' })).toBeVisible();
  await captureScreen(page, 'browse-course');
  await page.getByRole('checkbox', { name: /^Organic Chemistry/ }).click();
  await captureScreen(page, 'browse-book');
  await clickButton(page, 'Add course');
  await captureScreen(page, 'browse-add-course');
});

test('search', async ({ openApp }) => {
  const page = await openBrowse(openApp);
  await searchBooks(page, 'chemestry organic');
  await expect(page.getByRole('heading', { name: 'Close matches' })).toBeVisible();
  await captureScreen(page, 'browse-close-matches');
  await searchBooks(page, 'zymurgy');
  await expect(page.getByText('No books found')).toBeVisible();
  await captureScreen(page, 'browse-no-results');
  await getSearchField(page).fill('');
  await captureScreen(page, 'browse-recent-searches');
  await getSearchField(page).fill('mat');
  await expect(page.getByRole('button', { name: 'Filter by MAT 265' })).toBeVisible();
  await captureScreen(page, 'browse-search');
});

test('filters', async ({ openApp }) => {
  const page = await openBrowse(openApp);
  await clickButton(page, /^Sort and filter/);
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await page.getByRole('checkbox', { name: 'Like new' }).click();
  await page.getByRole('textbox', { name: 'Maximum price' }).fill('40');
  await captureScreen(page, 'browse-filter-sheet');
  await clickButton(page, 'Show books');
  await captureScreen(page, 'browse-filtered');
  await searchBooks(page, 'zymurgy');
  await expect(page.getByText('No books match your filters')).toBeVisible();
  await captureScreen(page, 'browse-filtered-empty');
});

test('empty states', async ({ openApp }) => {
  const page = await openBrowse(openApp, await createStudent('Bea B.'));
  await clickButton(page, 'Saved books');
  await expect(page.getByText('No saved books yet')).toBeVisible();
  await captureScreen(page, 'saved-books-empty');
  await clickButton(page, 'Browse books');
  await filterByCourse(page, 'GLG 101');
  await expect(page.getByText('No books for this course yet')).toBeVisible();
  await captureScreen(page, 'browse-empty-course');
  await clickButton(page, 'Save course and alert me');
  await expect(page.getByText(/Your alert is on/)).toBeVisible();
  await filterByCourse(page, 'PHY 121');
  await expect(page.getByRole('heading', { name: 'PHY 121 book list' })).toBeVisible();
  await captureScreen(page, 'browse-empty-course-book-list');
  await page.getByRole('radio', { name: 'GLG 101' }).click();
  await captureScreen(page, 'browse-empty-course-saved');
});

test('loading, errors and offline', async ({ openApp }) => {
  const page = await openBrowse(openApp);
  await page.route(/\/listings\?q=calculus$/, async (route) => {
    const reply: ListingPage = await (await route.fetch()).json();
    await route.fulfill({ json: { ...reply, items: reply.items.slice(0, 2), nextCursor: 'next' } });
  });
  await page.route(/cursor=next/, failRequest);
  await searchBooks(page, 'calculus');
  await expect(page.getByText('Couldn’t load more books.')).toBeVisible();
  await captureScreen(page, 'browse-next-page-error');
  await clickButton(page, 'Clear search');
  await page.route(/\/listings\?course=CHM/, failRequest);
  await page.getByRole('radio', { name: 'CHM 113' }).click();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreen(page, 'browse-error');
  await page.route(/\/listings\?course=MAT/, () => undefined);
  await page.getByRole('radio', { name: 'MAT 265' }).click();
  await captureScreen(page, 'browse-loading', { isAnimated: true });
  await page.getByRole('radio', { name: 'All' }).click();
  await setServerReachable(page, false);
  await expect(page.getByText('Offline – showing saved results')).toBeVisible();
  await captureScreen(page, 'browse-offline');
  await searchBooks(page, 'biology');
  await captureScreen(page, 'browse-offline-search');
  await searchBooks(page, 'zymurgy');
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'browse-offline-empty');
});

test('Saved books', async ({ openApp }) => {
  const page = await openBrowse(openApp);
  await clickButton(page, 'Saved books');
  await expect(page.getByRole('heading', { name: 'Saved books' })).toBeVisible();
  await captureScreen(page, 'saved-books');
  await setServerReachable(page, false);
  await expect(page.getByText('Offline – showing saved results').last()).toBeVisible();
  await captureScreen(page, 'saved-books-offline');
});

test('Saved books while loading and after an error', async ({ openApp }) => {
  const page = await openBrowse(openApp);
  const failRequests = await stallRequests(page, '**/me/saved-listings');
  await clickButton(page, 'Saved books');
  await captureScreen(page, 'saved-books-loading', { isAnimated: true });

  failRequests();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreen(page, 'saved-books-error');
});

test('a seller while loading, after an error, without books and offline', async ({ openApp }) => {
  const seller = await createStudent('Noor H.');
  const listing = await publishListing(seller);
  const page = await openApp({ student: await createStudent('Bea B.'), path: `/l/${listing.id}` });
  const failRequests = await stallRequests(page, /\/users\/|sellerId=/);
  await clickButton(page, /Noor H/);
  await captureScreen(page, 'seller-loading', { isAnimated: true });

  failRequests();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreen(page, 'seller-error');

  await page.unroute(/\/users\/|sellerId=/);
  await updateListing(seller, listing.id, { status: 'sold' });
  await clickButton(page, 'Retry');
  await expect(page.getByText('Nothing for sale right now')).toBeVisible();
  await captureScreen(page, 'seller-empty');

  await setServerReachable(page, false);
  await expect(page.getByText('Offline – showing saved results').last()).toBeVisible();
  await captureScreen(page, 'seller-offline');
});

test('the New books pill and a seller with long content', async ({ openApp }) => {
  const seller = await createStudent('Maximiliana Wolfeschlegelstein');
  const page = await openBrowse(openApp);
  await scrollGrid(page, 500);
  const listing = await publishListing(seller, {
    title:
      'Fundamentals of Analytical, Organic and Biological Chemistry for the Health Sciences, with Student Solutions Manual 2027',
    edition: 'International student edition',
    courseCodes: [createCourseCode(), createCourseCode(), createCourseCode()],
    priceDollars: 500,
  });
  await expect(page.getByRole('button', { name: 'New books' })).toBeVisible();
  await captureScreen(page, 'browse-new-books');

  await updateListing(seller, listing.id, { priceDollars: 480, status: 'reserved' });
  await publishListing(seller, { title: 'Calculus', priceDollars: 0 }, ['calculus']);
  await clickButton(page, 'New books');
  await getCards(page, 'Fundamentals of Analytical').click();
  await clickButton(page, /Maximiliana/);
  await expect(page.getByText('No books sold yet', { exact: true })).toBeVisible();
  await captureScreen(page, 'seller');

  await clickButton(page, 'Back');
  await page.route(/\/users\//, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: 'not_found' } }),
  );
  await clickButton(page, /Maximiliana/);
  await expect(page.getByText('This seller isn’t available')).toBeVisible();
  await captureScreen(page, 'seller-unavailable');
  await seller.api.DELETE('/me');
});
