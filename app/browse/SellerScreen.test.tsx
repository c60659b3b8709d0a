import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildListing, SELLER, VIEWER } from '@/dev/testing/builders';
import { findCard, getCardTitles } from '@/dev/testing/listingGrid';
import { pressButton } from '@/dev/testing/pressControl';
import { renderApp } from '@/dev/testing/renderApp';

function renderListings() {
  return renderApp({
    listings: [
      buildListing(),
      buildListing({ title: 'Calculus' }),
      buildListing({ title: 'Biology', seller: VIEWER }),
    ],
  });
}

async function openSellerPage() {
  fireEvent.press(await findCard('Calculus'));
  await pressButton(/Maya O\./);
}

it('shows the join date, the sold count and the seller’s listings', async () => {
  const { server } = await renderListings();
  server.setHandler('get', '/users/{id}', () => ({ ...SELLER, soldCount: 4 }));

  await openSellerPage();

  expect(await screen.findByText('4 books sold')).toBeOnTheScreen();
  expect(screen.getByText('Joined Aug 2025')).toBeOnTheScreen();
  await waitFor(() => expect(getCardTitles()).toEqual(['Organic Chemistry', 'Calculus']));
});

it('says that a hidden seller is not available', async () => {
  const { server } = await renderListings();
  server.setError('get', '/users/{id}', 'not_found');

  await openSellerPage();

  expect(await screen.findByText('This seller isn’t available')).toBeOnTheScreen();
  expect(getCardTitles()).toEqual([]);
});

it('reloads the seller and the books with one Retry', async () => {
  const { server } = await renderListings();
  await findCard('Calculus');
  const restoreSellerRoute = server.setError('get', '/users/{id}', 'internal');
  const restoreListingsRoute = server.setError('get', '/listings', 'internal');
  await openSellerPage();
  await screen.findByText('Couldn’t load this');
  restoreSellerRoute();
  restoreListingsRoute();

  await pressButton('Retry');

  await waitFor(() => expect(getCardTitles()).toEqual(['Organic Chemistry', 'Calculus']));
});

it('returns to Browse without the seller’s books after a block', async () => {
  await renderListings();
  await openSellerPage();
  await screen.findByText('No books sold yet');

  await pressButton('Report or block');
  await pressButton('Block Maya O.');
  await pressButton('Block');

  await waitFor(() => expect(getCardTitles()).toEqual(['Biology']));
});
