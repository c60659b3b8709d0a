import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildListing, buildUser } from '@/dev/testing/builders';
import {
  buildNumberedListings,
  findCard,
  getCardTitles,
  pullToRefresh,
  scrollGrid,
} from '@/dev/testing/listingGrid';
import { pressButton, pressControl } from '@/dev/testing/pressControl';
import { renderApp } from '@/dev/testing/renderApp';
import { getPage } from '@/dev/testing/server/testData';
import { ApiError } from '@/lib/api/ApiError';

const countRequests = (server) => server.getRequests('get', '/listings').length;

async function renderBrowse(listingCount) {
  const app = await renderApp({
    me: buildUser({ savedCourses: ['CHM 113'] }),
    listings: buildNumberedListings(listingCount),
  });
  await findCard('Book 1');
  await waitFor(() => expect(app.server.sockets.size).toBe(1));
  return app;
}

async function publishListing({ server, data }, overrides = {}) {
  const listing = buildListing({ title: 'Physics', ...overrides });
  data.listings.unshift(listing);
  await act(async () => server.emit({ type: 'listing.new', listing }));
}

describe('a new listing', () => {
  it('is inserted at the top without a request', async () => {
    const app = await renderBrowse(2);
    const requestCount = countRequests(app.server);

    await publishListing(app);

    expect(await findCard('Physics')).toBeOnTheScreen();
    expect(countRequests(app.server)).toBe(requestCount);
  });

  it('waits behind the pill while the list is scrolled', async () => {
    const app = await renderBrowse(4);
    await scrollGrid(60);

    await publishListing(app);

    const pill = await screen.findByRole('button', { name: 'New books' });
    expect(getCardTitles()).not.toContain('Physics');
    fireEvent.press(pill);
    expect(await findCard('Physics')).toBeOnTheScreen();
  });

  it('appears when the user scrolls back to the top', async () => {
    const app = await renderBrowse(4);
    await scrollGrid(60);
    await publishListing(app);
    await screen.findByRole('button', { name: 'New books' });

    await scrollGrid(0);

    expect(await findCard('Physics')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'New books' })).toBeNull();
  });

  it('skips a filter that it does not match and reaches the cached one that it does', async () => {
    const app = await renderBrowse(1);
    await pressControl('radio', 'CHM 113');
    await findCard('Book 1');

    await publishListing(app, { courseCodes: ['PHY 121'] });
    await publishListing(app, { title: 'Lab Manual' });

    await findCard('Lab Manual');
    expect(getCardTitles()).not.toContain('Physics');
    await pressControl('radio', 'All');
    expect(await findCard('Physics')).toBeOnTheScreen();
  });
});

describe('paging', () => {
  const getCursors = (server) =>
    server.getRequests('get', '/listings').map(({ query }) => query.cursor);

  it('retries a failed next page', async () => {
    const { server, data } = await renderBrowse(1);
    const lastListing = buildListing({ title: 'Last' });
    server.setHandler('get', '/listings', ({ query }) => {
      if (query.cursor !== undefined && getCursors(server).filter(Boolean).length === 1) {
        throw new ApiError({ code: 'internal', message: 'internal' });
      }
      return query.cursor === undefined
        ? { items: data.listings, nextCursor: 'next', isApproximate: false }
        : { items: [lastListing], nextCursor: null, isApproximate: false };
    });
    await pressControl('radio', 'CHM 113');
    await screen.findByText('Couldn’t load more books.');

    await pressButton('Retry');

    expect(await findCard('Last')).toBeOnTheScreen();
  });

  it('refreshes with one request however many pages are loaded', async () => {
    const { server, data } = await renderBrowse(1);
    data.listings = buildNumberedListings(130);
    // With Jest's short rows, the end of a 20-item page is always in reach.
    server.setHandler('get', '/listings', ({ query }) => ({
      ...getPage(data.listings, query.cursor, 60),
      isApproximate: false,
    }));
    await pullToRefresh();
    await findCard('Book 2');
    await scrollGrid(2500);
    await findCard('Book 61');
    await scrollGrid(0);
    const requestCount = countRequests(server);
    data.listings.unshift(buildListing({ title: 'Physics' }));

    await pullToRefresh();

    await findCard('Physics');
    expect(getCursors(server).slice(requestCount)).toEqual([undefined]);
  });
});
