import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal, StatusBar } from 'react-native';

import { buildConversation, buildListing, SELLER } from '@/dev/testing/builders';
import { pressButton } from '@/dev/testing/pressControl';
import { readQueryCache } from '@/dev/testing/readQueryCache';
import { renderApp } from '@/dev/testing/renderApp';
import type { Listing, Schemas } from '@/lib/api/types';

function buildDetails(overrides: Partial<Schemas['ListingDetails']>) {
  return { sellerSoldCount: 0, bookListMatches: [], otherCopies: [], ...overrides };
}

async function openListing(overrides: Partial<Listing> = {}) {
  const listing = buildListing(overrides);
  const app = await renderApp({ listings: [listing] });
  await app.openLink(`dogear://l/${listing.id}`);
  await screen.findByRole('heading', { name: listing.title });
  return { ...app, listing };
}

describe('content', () => {
  it('shows every field, the seller and the cash notice', async () => {
    await openListing({
      authors: 'Paula Y. Bruice',
      edition: '8th',
      isbn: '9780134042282',
      accessCode: 'unused',
      previousPriceDollars: 48,
      notes: 'Light highlighting.',
      details: buildDetails({ sellerSoldCount: 6 }),
    });

    expect(await screen.findByText('Joined Aug 2025 · 6 books sold')).toBeVisible();
    for (const text of [
      '$40',
      '$48',
      'CHM 113',
      'Paula Y. Bruice · listed just now',
      'Good',
      '8th',
      '9780134042282',
      'Unused',
      'Light highlighting.',
      SELLER.displayName,
      'Meet in a public campus spot. Pay in cash on handover.',
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  it('says for each course whether the ISBN is on its book list', async () => {
    const bookListMatches = [
      { courseCode: 'CHM 113', isOnList: true },
      { courseCode: 'CHM 233', isOnList: false },
      { courseCode: 'CHM 234', isOnList: false },
    ];
    await openListing({ details: buildDetails({ bookListMatches }) });

    expect(await screen.findByText('On the CHM 113 book list')).toBeVisible();
    expect(screen.getByText('Not on the CHM 233 and CHM 234 book lists')).toBeVisible();
  });

  it('opens another copy of the book', async () => {
    const copy = buildListing({ priceDollars: 25, notes: 'Cheaper copy' });
    const { data } = await openListing({ details: buildDetails({ otherCopies: [copy] }) });
    data.listings.push(copy);

    await pressButton('Organic Chemistry, Good · Maya O., $25');

    expect(await screen.findByText('Cheaper copy')).toBeVisible();
  });

  it('replaces Message seller when the book is sold while on screen', async () => {
    const { server, listing } = await openListing();

    listing.status = 'sold';
    act(() => server.emit({ type: 'listing.updated', listingId: listing.id, status: 'sold' }));

    expect(await screen.findByText('This book has been sold.')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Message seller' })).toBeNull();
  });

  it('loads on Retry after a server error', async () => {
    const listing = buildListing({ status: 'sold' });
    const { server, openLink } = await renderApp({ listings: [listing] });
    const restoreRoute = server.setError('get', '/listings/{id}', 'internal');
    await openLink(`dogear://l/${listing.id}`);
    await screen.findByText('Couldn’t load this');

    restoreRoute();
    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: listing.title })).toBeVisible();
  });
});

describe('actions', () => {
  it('shares the link and nothing about the listing', async () => {
    const { device, listing } = await openListing();

    await pressButton('Share');

    expect(device.sharedTexts).toEqual([`https://dogear.test/l/${listing.id}`]);
  });

  it('saves the book with the heart', async () => {
    const { listing } = await openListing();

    await pressButton('Save book');

    expect(await screen.findByRole('button', { name: 'Remove from saved books' })).toBeVisible();
    await waitFor(() => expect(listing.isSaved).toBe(true));
  });

  it('filters Browse by the course of a badge', async () => {
    const { server } = await openListing();

    await pressButton('Browse CHM 113 books');

    await waitFor(() =>
      expect(server.getRequests('get', '/listings').at(-1)?.query.course).toBe('CHM 113'),
    );
  });

  it('closes the zoomed photo on Android Back', async () => {
    await openListing({ photoKeys: ['front', 'back'] });
    await pressButton('Enlarge photo 2 of 2');
    expect(screen.getByText('2 / 2')).toBeVisible();

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.queryByRole('button', { name: 'Close photos' })).toBeNull();
  });

  it('closes the zoomed photo when a link opens a screen above it', async () => {
    const { openLink } = await openListing();
    await pressButton('Enlarge photo 1 of 1');

    await openLink('dogear://reset-password?token=abc');

    await screen.findByRole('heading', { name: 'Choose a password' });
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  it('turns the status bar dark once the photo has scrolled away', async () => {
    const { listing } = await openListing();
    const getBarStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1)?.props.barStyle;
    expect(getBarStyle()).toBe('light-content');

    fireEvent.scroll(screen.getByRole('heading', { name: listing.title }), {
      nativeEvent: { contentOffset: { y: 2000 } },
    });

    expect(getBarStyle()).toBe('dark-content');
  });
});

describe('cache', () => {
  it('renders a tapped listing before the reply and inserts no details into its text', async () => {
    const listing = buildListing({ notes: 'Light highlighting.' });
    const { server } = await renderApp({ listings: [listing] });
    const details = buildDetails({ bookListMatches: [{ courseCode: 'CHM 113', isOnList: true }] });
    let sendReply = () => {};
    const reply = new Promise<Listing>((resolve) => {
      sendReply = () => resolve({ ...listing, details });
    });
    server.setHandler('get', '/listings/{id}', () => reply);
    const getPanelTexts = () => {
      const texts = screen.getAllByText(/\w/).map((element) => element.props.children);
      const lastIndex = texts.findIndex((text) => /^Meet in a public/.test(text));
      return texts.slice(texts.indexOf('$40'), lastIndex + 1);
    };

    await pressButton(/^Organic Chemistry/);
    const initialTexts = getPanelTexts();
    sendReply();
    await screen.findByText('On the CHM 113 book list');

    expect(initialTexts).toContain('Light highlighting.');
    expect(getPanelTexts()).toEqual(initialTexts);
  });

  it('renders a listing that was only seen in Browse after an offline cold start', async () => {
    const app = await renderApp({ listings: [buildListing({ notes: 'Light highlighting.' })] });
    await waitFor(async () => expect(await readQueryCache()).toContain('Light highlighting.'));
    app.server.isReachable = false;
    await app.restart();

    await pressButton(/^Organic Chemistry/);

    expect(screen.getByText('Light highlighting.')).toBeVisible();
    expect(await screen.findByText('Offline – showing saved results')).toBeVisible();
  });

  it('returns to the conversation that it was opened from on Message seller', async () => {
    await openListing();
    await pressButton('Message seller');
    await pressButton(/^View listing/);

    await pressButton('Message seller');

    await screen.findByLabelText('Message');
    expect(screen.getAllByLabelText('Message', { includeHiddenElements: true })).toHaveLength(1);
  });

  it('reopens a cached conversation with Message seller while offline', async () => {
    const listing = buildListing();
    const conversations = [buildConversation({ listingId: listing.id })];
    const { setOnline } = await renderApp({ listings: [listing], conversations });
    await waitFor(async () => expect(await readQueryCache()).toContain('lastMessagePreview'));
    await setOnline(false);

    await pressButton(/^Organic Chemistry/);
    await pressButton('Message seller');

    expect(await screen.findByRole('heading', { name: SELLER.displayName })).toBeVisible();
  });

  it('hides and evicts a cached listing that the server no longer shows', async () => {
    const { data, listing, restart } = await openListing({
      details: buildDetails({ sellerSoldCount: 6 }),
    });
    await waitFor(async () => expect(await readQueryCache()).toContain('sellerSoldCount'));
    await restart();
    await screen.findByRole('button', { name: /^Organic Chemistry/ });
    data.listings = [];

    await pressButton(/^Organic Chemistry/);

    expect(await screen.findByText('No longer available')).toBeVisible();
    await waitFor(async () => expect(await readQueryCache()).not.toContain(listing.title));
  });
});
