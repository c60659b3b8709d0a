import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildListing, VIEWER } from '@/dev/testing/builders';
import { findCard, getCardTitles } from '@/dev/testing/listingGrid';
import { pressButton } from '@/dev/testing/pressControl';
import { renderApp } from '@/dev/testing/renderApp';

const ROUTE = '/me/saved-listings/{id}';
const findButton = (name) => screen.findByRole('button', { name });

describe('the heart', () => {
  it('fills before the server replies', async () => {
    const { server } = await renderApp({ listings: [buildListing()] });
    let sendReply;
    server.setHandler('put', ROUTE, () => new Promise((resolve) => (sendReply = resolve)));

    await pressButton('Save Organic Chemistry');

    expect(await findButton('Unsave Organic Chemistry')).toBeOnTheScreen();
    await act(async () => sendReply());
  });

  it('ends unsaved on both sides after a double tap', async () => {
    const { server, data } = await renderApp({ listings: [buildListing()] });
    const heart = await findButton('Save Organic Chemistry');

    fireEvent.press(heart);
    fireEvent.press(heart);

    await waitFor(() => expect(server.getRequests('delete', ROUTE)).toHaveLength(1));
    expect(data.listings[0].isSaved).toBe(false);
    expect(await findButton('Save Organic Chemistry')).toBeOnTheScreen();
  });

  it.each([1, 2])('rolls back with a toast after %i failed taps', async (tapCount) => {
    const { server } = await renderApp({ listings: [buildListing()] });
    server.setError('put', ROUTE, 'internal');
    server.setError('delete', ROUTE, 'internal');
    const heart = await findButton('Save Organic Chemistry');

    Array.from({ length: tapCount }).forEach(() => fireEvent.press(heart));

    await screen.findByText('Something went wrong. Try again.');
    await waitFor(() => expect(server.getRequests('delete', ROUTE)).toHaveLength(tapCount - 1));
    expect(await findButton('Save Organic Chemistry')).toBeOnTheScreen();
  });

  it('is absent on an own listing', async () => {
    await renderApp({ listings: [buildListing({ seller: VIEWER })] });

    await findCard('Organic Chemistry');

    expect(screen.queryByRole('button', { name: 'Save Organic Chemistry' })).toBeNull();
  });
});

describe('Saved books', () => {
  it('lists saved books and marks a sold one', async () => {
    await renderApp({
      listings: [
        buildListing(),
        buildListing({ title: 'Calculus', isSaved: true, status: 'sold' }),
      ],
    });

    await pressButton('Saved books');

    expect(await findCard('Calculus')).toHaveAccessibleName(/Sold/);
    expect(getCardTitles()).toEqual(['Calculus']);
  });

  it('restores an unsaved book with Undo', async () => {
    const { data } = await renderApp({ listings: [buildListing({ isSaved: true })] });
    await pressButton('Saved books');
    await pressButton('Unsave Organic Chemistry');
    await screen.findByText('No saved books yet');

    await pressButton('Undo');

    expect(await findCard('Organic Chemistry')).toBeOnTheScreen();
    await waitFor(() => expect(data.listings[0].isSaved).toBe(true));
  });
});
