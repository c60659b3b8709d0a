import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { simulateAndroidBack } from '@/dev/testing/androidBack';
import { buildListing } from '@/dev/testing/builders';
import { findCard, getCardTitles } from '@/dev/testing/listingGrid';
import { pressButton, pressControl } from '@/dev/testing/pressControl';
import { renderApp } from '@/dev/testing/renderApp';
import * as dateFormat from '@/lib/dateFormat';

const getSearchField = () => screen.getByLabelText('Search books');

async function renderBrowse() {
  const app = await renderApp({ listings: [buildListing({ title: 'Calculus' }), buildListing()] });
  await findCard('Calculus');
  return app;
}

function getSentQueries(server) {
  return server.getRequests('get', '/listings').map(({ query }) => query);
}

async function submitSearch(text) {
  fireEvent.changeText(getSearchField(), text);
  await act(async () => fireEvent(getSearchField(), 'submitEditing'));
}

describe('search', () => {
  it('sends one request for a burst of keystrokes', async () => {
    const { server } = await renderBrowse();

    for (const text of ['o', 'or', 'org']) {
      fireEvent.changeText(getSearchField(), text);
    }

    await waitFor(() => expect(getCardTitles()).toEqual(['Organic Chemistry']));
    expect(getSentQueries(server).filter(({ q }) => q)).toEqual([{ q: 'org' }]);
  });

  it('renders no card on a keystroke', async () => {
    // Every card render formats the card's age.
    const formatAge = jest.spyOn(dateFormat, 'formatAge');
    await renderBrowse();
    expect(formatAge).toHaveBeenCalled();
    formatAge.mockClear();

    fireEvent(getSearchField(), 'focus');
    fireEvent.changeText(getSearchField(), 'c');
    fireEvent.changeText(getSearchField(), 'ca');

    expect(formatAge).not.toHaveBeenCalled();
  });

  it('keeps the previous results until the reply arrives', async () => {
    const { server } = await renderBrowse();
    let sendReply;
    server.setHandler('get', '/listings', () => new Promise((resolve) => (sendReply = resolve)));

    await submitSearch('physics');
    await waitFor(() => expect(sendReply).toBeDefined());

    expect(getCardTitles()).toEqual(['Calculus', 'Organic Chemistry']);
    sendReply({ items: [], nextCursor: null, isApproximate: false });
    expect(await screen.findByText('No books found')).toBeOnTheScreen();
  });

  it('does not present the previous results as those of an offline search', async () => {
    const { setOnline } = await renderBrowse();
    await setOnline(false);

    await submitSearch('physics');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(getCardTitles()).toEqual([]);
  });

  it('searches the cached books while offline', async () => {
    const { setOnline } = await renderBrowse();
    await setOnline(false);

    await submitSearch('organic');

    await waitFor(() => expect(getCardTitles()).toEqual(['Organic Chemistry']));
    expect(screen.getByText('More books will load when you’re back online.')).toBeOnTheScreen();
  });

  it('replaces the matches of an offline search once back online', async () => {
    const { data, setOnline } = await renderBrowse();
    await setOnline(false);
    await submitSearch('organic');
    data.listings.push(buildListing({ title: 'Organic Synthesis' }));

    await setOnline(true);

    expect(await findCard('Organic Synthesis')).toBeOnTheScreen();
  });

  it('cancels on Android Back', async () => {
    await renderBrowse();
    const pressBack = simulateAndroidBack();
    await submitSearch('organic');
    await waitFor(() => expect(getCardTitles()).toEqual(['Organic Chemistry']));

    await pressBack();

    expect(getSearchField()).toHaveDisplayValue('');
    expect(await findCard('Calculus')).toBeOnTheScreen();
  });

  it('puts close matches under their own heading', async () => {
    const { server, data } = await renderBrowse();
    server.setHandler('get', '/listings', () => ({
      items: data.listings.slice(0, 1),
      nextCursor: null,
      isApproximate: true,
    }));

    await submitSearch('calculsu');

    expect(await screen.findByRole('heading', { name: 'Close matches' })).toBeOnTheScreen();
  });

  it('searches for a scanned ISBN', async () => {
    const { server, device } = await renderBrowse();
    await pressButton('Scan a barcode');
    await screen.findByLabelText('Barcode camera');

    await act(async () => device.scanBarcode('9780134042282'));

    await screen.findByText('No books found');
    expect(getSentQueries(server)).toContainEqual({ q: '9780134042282' });
  });
});

describe('recent searches', () => {
  it('repeats a search from before a restart', async () => {
    const app = await renderBrowse();
    await submitSearch('organic');
    await app.restart();

    fireEvent(await screen.findByLabelText('Search books'), 'focus');
    await pressButton('organic');

    await waitFor(() => expect(getCardTitles()).toEqual(['Organic Chemistry']));
  });

  it('clears the history', async () => {
    await renderBrowse();
    await submitSearch('organic');
    await pressButton('Clear search');
    fireEvent(getSearchField(), 'focus');

    await pressButton('Clear recent searches');

    expect(screen.queryByText('Recent searches')).toBeNull();
    expect(await findCard('Calculus')).toBeOnTheScreen();
  });
});

describe('the filter sheet', () => {
  async function applyMaxPrice(text) {
    fireEvent.changeText(await screen.findByLabelText('Maximum price'), text);
    await pressButton('Show books');
  }

  it('requests the chosen sort, conditions and maximum price', async () => {
    const { server } = await renderBrowse();
    await pressButton('Sort and filter: Newest');
    await pressControl('radio', 'Lowest price');
    await pressControl('checkbox', 'Good');
    await pressControl('checkbox', 'New');

    await applyMaxPrice('$25');

    await screen.findByRole('button', { name: 'Sort and filter: Lowest price, 2 filters' });
    await waitFor(() =>
      expect(getSentQueries(server)).toContainEqual({
        sort: 'price_asc',
        condition: ['new', 'good'],
        maxPrice: '25',
      }),
    );
  });

  it('refuses a maximum price with cents', async () => {
    await renderBrowse();
    await pressButton(/^Sort and filter/);

    await applyMaxPrice('39.99');

    expect(await screen.findByRole('alert')).toHaveTextContent(/whole/);
  });

  it('offers to clear filters that match nothing', async () => {
    const { data } = await renderBrowse();
    await pressButton(/^Sort and filter/);
    data.listings = [];
    await applyMaxPrice('5');

    await pressButton('Clear filters');

    expect(await findCard('Calculus')).toBeOnTheScreen();
  });
});
