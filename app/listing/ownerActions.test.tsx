import { screen, waitFor } from '@testing-library/react-native';

import { buildListing, SELLER, VIEWER } from '@/dev/testing/builders';
import { getCardTitles } from '@/dev/testing/listingGrid';
import { pressButton, pressControl } from '@/dev/testing/pressControl';
import { renderApp } from '@/dev/testing/renderApp';
import { fillRequiredFields, renderSellScreen } from '@/dev/testing/sellActions';
import type { Listing } from '@/lib/api/types';

function buildOwnListing(overrides: Partial<Listing> = {}) {
  return buildListing({ seller: VIEWER, ...overrides });
}

describe('listing detail', () => {
  async function openOwnListing(overrides?: Partial<Listing>) {
    const listing = buildOwnListing(overrides);
    const app = await renderApp({ listings: [listing] });
    await app.openLink(`dogear://l/${listing.id}`);
    await screen.findByRole('heading', { name: listing.title });
    return { ...app, listing };
  }

  it('offers the owner no message, heart or report', async () => {
    await openOwnListing();

    expect(screen.getByRole('button', { name: 'Edit' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /Message seller|Save book|Report/ })).toBeNull();
  });

  it('opens the Sell tab with List another after publishing', async () => {
    await renderSellScreen();
    await fillRequiredFields();
    await pressButton('Publish');

    await pressButton('List another');

    expect(await screen.findByRole('tab', { name: 'Sell', selected: true })).toBeVisible();
  });

  it('reserves a book', async () => {
    await openOwnListing();

    await pressButton('Mark reserved');

    expect(await screen.findByText('Reserved for a buyer')).toBeVisible();
  });

  it('makes a reserved book available again', async () => {
    const { listing } = await openOwnListing({ status: 'reserved' });

    await pressButton('Mark available');

    expect(await screen.findByRole('button', { name: 'Mark reserved' })).toBeVisible();
    expect(listing.status).toBe('active');
  });

  it('changes nothing when Mark sold is cancelled', async () => {
    const { server } = await openOwnListing();

    await pressButton('Mark sold');
    await pressButton('Cancel');

    expect(server.getRequests('patch', '/listings/{id}')).toEqual([]);
  });

  it('leaves only Delete after Mark sold is confirmed', async () => {
    await openOwnListing();

    await pressButton('Mark sold');
    await pressButton('Mark sold');

    expect(await screen.findByText('You sold this book.')).toBeVisible();
    await waitFor(() => expect(screen.queryByRole('button', { name: /Mark|Edit/ })).toBeNull());
    expect(screen.getByRole('button', { name: 'Delete' })).toBeVisible();
  });

  it('returns to Browse without the listing after Delete', async () => {
    await openOwnListing();

    await pressButton('Delete');
    await pressButton('Delete listing');

    expect(await screen.findByText('Listing deleted')).toBeVisible();
    expect(screen.getByRole('tab', { name: 'Browse' })).toBeVisible();
    expect(getCardTitles()).toEqual([]);
  });

  it('keeps the dialog open with the reason when Delete fails', async () => {
    const { server } = await openOwnListing();
    server.setError('delete', '/listings/{id}', 'internal');

    await pressButton('Delete');
    await pressButton('Delete listing');

    expect(await screen.findByText('Something went wrong. Try again.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Delete listing' })).toBeEnabled();
  });
});

describe('My listings', () => {
  async function openMyListings(listings: Listing[]) {
    const app = await renderApp({ listings });
    await pressControl('tab', 'Profile');
    await pressButton('My listings');
    return app;
  }

  it('groups listings by status, with counts and subtitles', async () => {
    await openMyListings([
      buildOwnListing({ ownerDetails: { conversationCount: 2 } }),
      buildOwnListing(),
      buildOwnListing({
        status: 'reserved',
        ownerDetails: { conversationCount: 1, reservedFor: SELLER },
      }),
      buildOwnListing({ status: 'sold', closedAt: '2025-01-08T12:00:00Z' }),
    ]);

    expect(await screen.findByRole('heading', { name: 'Active 2' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Reserved 1' })).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Sold 1' })).toBeVisible();
    for (const activity of [
      '2 conversations',
      'listed just now',
      'for Maya O.',
      'sold 8 Jan 2025',
    ]) {
      expect(screen.getByText(`CHM 113 · ${activity}`)).toBeVisible();
    }
  });

  it('moves a listing to Sold from its row menu', async () => {
    await openMyListings([buildOwnListing()]);

    await pressButton('Manage Organic Chemistry');
    await pressButton('Mark sold');
    await pressButton('Mark sold');

    expect(await screen.findByRole('heading', { name: 'Sold 1' })).toBeVisible();
    expect(screen.queryByRole('heading', { name: /^Active/ })).toBeNull();
  });

  it('offers only Delete for a sold listing', async () => {
    await openMyListings([buildOwnListing({ status: 'sold' })]);

    await pressButton('Manage Organic Chemistry');

    expect(await screen.findByRole('button', { name: 'Delete' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /Mark|Edit/ })).toBeNull();
  });

  it('leads from the empty state to the Sell tab', async () => {
    await openMyListings([]);

    await pressButton('Sell a book');

    expect(await screen.findByRole('tab', { name: 'Sell', selected: true })).toBeVisible();
  });
});
