import { screen } from '@testing-library/react-native';

import { buildListing, SELLER, VIEWER } from '@/dev/testing/builders';
import { findCard } from '@/dev/testing/listingGrid';
import { pressButton, pressControl } from '@/dev/testing/pressControl';
import { renderApp } from '@/dev/testing/renderApp';

const BLOCK = {
  id: 'block-1',
  blockerId: VIEWER.id,
  blockedId: SELLER.id,
  user: SELLER,
  createdAt: '2025-09-01T12:00:00Z',
};

async function openBlockedUsers() {
  const app = await renderApp({ blocks: [BLOCK] });
  await pressControl('tab', 'Profile');
  await pressButton('Blocked users');
  return app;
}

it('restores the listings of an unblocked user', async () => {
  const { data } = await openBlockedUsers();
  data.listings.push(buildListing());

  await pressButton('Unblock Maya O.');
  await pressButton('Back to profile');
  await pressControl('tab', 'Browse');

  expect(await findCard('Organic Chemistry')).toBeVisible();
});

it('keeps the user in the list when Unblock fails', async () => {
  const { server } = await openBlockedUsers();
  server.setError('delete', '/blocks/{userId}', 'internal');

  await pressButton('Unblock Maya O.');

  expect(await screen.findByText('Something went wrong. Try again.')).toBeVisible();
  expect(screen.getByText('Maya O.')).toBeVisible();
});
