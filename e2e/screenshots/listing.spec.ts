import type { Page } from '@playwright/test';

import { captureFallbacks } from '@/e2e/support/captureFallbacks';
import { captureScreen } from '@/e2e/support/captureScreen';
import { expect, openTab, test } from '@/e2e/support/fixtures';
import { arrangeListing, openListing, pressDialogButton } from '@/e2e/support/listingPage';
import { getButton } from '@/e2e/support/locators';
import { setServerReachable } from '@/e2e/support/network';
import {
  createStudent,
  publishListing,
  signInStudent,
  updateListing,
} from '@/e2e/support/students';

const BOOK = {
  authors: 'Paula Y. Bruice',
  edition: '8th',
  isbn: '9780134042282',
  courseCodes: ['CHM 113'],
  notes: 'Light highlighting in chapters 1–4.',
};
const PHOTO_NAMES = ['organic-chemistry', 'general-chemistry', 'biology'];

async function openProfileRow(page: Page, name: string) {
  await openTab(page, 'Profile');
  await getButton(page, name).click();
}

test('listing for a buyer', async ({ openApp }) => {
  const { seller, buyer, listing } = await arrangeListing(
    { ...BOOK, priceDollars: 48 },
    PHOTO_NAMES,
  );
  await updateListing(seller, listing.id, { priceDollars: 40 });
  const page = await openListing(openApp, buyer, listing);
  await expect(page.getByText('On the CHM 113 book list')).toBeVisible();
  await captureScreen(page, 'listing-buyer');

  await getButton(page, 'Enlarge photo 1 of 3').click();
  await captureScreen(page, 'listing-zoom');
  await getButton(page, 'Close photos').click();

  await setServerReachable(page, false);
  await expect(page.getByText(/^Offline/).filter({ visible: true })).toBeVisible();
  await captureScreen(page, 'listing-offline');
  await setServerReachable(page, true);

  await page
    .getByRole('heading', { name: 'Other copies' })
    .evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'listing-scrolled');

  await updateListing(seller, listing.id, { status: 'sold' });
  await page.goto(`/l/${listing.id}`);
  await expect(page.getByText('This book has been sold.')).toBeVisible();
  await captureScreen(page, 'listing-sold');

  await seller.api.DELETE('/listings/{id}', { params: { path: { id: listing.id } } });
  await expect(page.getByText('No longer available')).toBeVisible();
  await captureScreen(page, 'listing-unavailable');
});

test('listing for its owner', async ({ openApp }) => {
  const { seller, listing } = await arrangeListing(BOOK, PHOTO_NAMES);
  const page = await openListing(openApp, seller, listing);
  await captureScreen(page, 'listing-owner');

  await updateListing(seller, listing.id, { status: 'reserved' });
  await expect(getButton(page, 'Mark available')).toBeVisible();
  await captureScreen(page, 'listing-owner-reserved');

  await getButton(page, 'Mark sold').click();
  await captureScreen(page, 'listing-confirm-sold');
  await pressDialogButton(page, 'Mark as sold?', 'Mark sold');
  await getButton(page, 'Delete').click();
  await captureScreen(page, 'listing-confirm-delete');
});

test('long listing, report and block', async ({ openApp }) => {
  const seller = await createStudent('Maximiliana Featherstonehaughs');
  const listing = await publishListing(
    seller,
    {
      title:
        'Physics for Scientists and Engineers: A Strategic Approach with Modern Physics, Volumes One and Two, Loose-Leaf Edition',
      authors: 'Randall D. Knight, Brian Jones, Stuart Field',
      edition: '4th, international',
      isbn: '9780306406157',
      accessCode: 'unused',
      courseCodes: ['CHM 113', 'PHYS 131', 'MATH 265'],
      priceDollars: 120,
    },
    ['physics'],
  );
  const page = await openListing(openApp, await createStudent('Bea K.'), listing);
  await captureScreen(page, 'listing-long');

  await getButton(page, 'Report or block').click();
  await captureScreen(page, 'safety-menu');
  await getButton(page, 'Report listing').click();
  await page.getByRole('radio', { name: 'Scam' }).click();
  await captureScreen(page, 'safety-report');
  await page.getByLabel('Details (optional)').fill('The seller asked me to pay in advance.');
  await getButton(page, 'Cancel').click();
  await captureScreen(page, 'safety-report-discard');
  await getButton(page, 'Keep writing').click();
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Report sent')).toBeVisible();
  await captureScreen(page, 'safety-report-sent');
  await pressDialogButton(page, 'Report sent', 'Block');

  await openProfileRow(page, 'Blocked users');
  await expect(page.getByText(/^Blocked Maximiliana/)).toBeHidden();
  await captureScreen(page, 'blocked-users');
  await updateListing(seller, listing.id, { status: 'sold' });
});

test('my listings', async ({ openApp }) => {
  const page = await openApp({ student: await signInStudent('alex') });
  await openProfileRow(page, 'My listings');
  await captureScreen(page, 'my-listings');

  await getButton(page, /^Manage/)
    .first()
    .click();
  await captureScreen(page, 'my-listings-menu');
});

test('empty lists and account deletion', async ({ openApp }) => {
  const page = await openApp({ student: await createStudent('Bea K.') });
  await openProfileRow(page, 'My listings');
  await captureScreen(page, 'my-listings-empty');
  await getButton(page, 'Back').click();

  await openProfileRow(page, 'Blocked users');
  await captureScreen(page, 'blocked-users-empty');
  await getButton(page, 'Back').click();

  await openProfileRow(page, 'Delete account');
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await captureScreen(page, 'delete-account');
});

test('listing loading and error', async ({ openApp }) => {
  const page = await openApp({ student: await createStudent('Bea K.') });
  await captureFallbacks(page, 'listing', '**/listings/*', () =>
    page.goto(`/l/${crypto.randomUUID()}`),
  );
});

test('my listings loading and error', async ({ openApp }) => {
  const page = await openApp({ student: await createStudent('Bea K.') });
  await captureFallbacks(page, 'my-listings', '**/me/listings', () =>
    openProfileRow(page, 'My listings'),
  );
});

test('blocked users loading and error', async ({ openApp }) => {
  const page = await openApp({ student: await createStudent('Bea K.') });
  await captureFallbacks(page, 'blocked-users', '**/blocks', () =>
    openProfileRow(page, 'Blocked users'),
  );
});
