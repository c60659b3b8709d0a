import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildConversation, buildListing, buildMessage, SELLER } from '@/dev/testing/builders';
import { getCardTitles } from '@/dev/testing/listingGrid';
import { pressButton, pressControl } from '@/dev/testing/pressControl';
import { readQueryCache } from '@/dev/testing/readQueryCache';
import { renderApp } from '@/dev/testing/renderApp';

async function chooseAction(name: string) {
  const listing = buildListing();
  const app = await renderApp({ listings: [listing] });
  await pressButton(/^Organic Chemistry/);
  await pressButton('Report or block');
  await pressButton(name);
  return { ...app, listing };
}

async function fillReport(reason: string, text = '') {
  await pressControl('radio', reason);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Details (optional)'), text));
}

describe('report', () => {
  it('sends the reason and text for a listing, then offers to block', async () => {
    const { server, listing } = await chooseAction('Report listing');

    await fillReport('Not a book', ' It is a lamp. ');
    await pressButton('Send report');

    expect(await screen.findByText(/Block Maya O\. as well\?/)).toBeVisible();
    expect(server.getRequests('post', '/reports').map(({ body }) => body)).toEqual([
      { targetType: 'listing', targetId: listing.id, reason: 'not_a_book', text: 'It is a lamp.' },
    ]);
  });

  it('reports a user without text', async () => {
    const { server } = await chooseAction('Report Maya O.');

    await fillReport('Scam');
    await pressButton('Send report');

    await screen.findByText('Report sent');
    expect(server.getRequests('post', '/reports').map(({ body }) => body)).toEqual([
      { targetType: 'user', targetId: SELLER.id, reason: 'scam' },
    ]);
  });

  it('requires a reason', async () => {
    await chooseAction('Report listing');

    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason')).toBeVisible();
  });

  it('refuses text over 500 characters', async () => {
    const { server } = await chooseAction('Report listing');

    await fillReport('Spam', 'x'.repeat(501));
    await pressButton('Send report');

    expect(await screen.findByText('Use at most 500 characters')).toBeVisible();
    expect(server.getRequests('post', '/reports')).toEqual([]);
  });

  it('keeps the text when sending fails', async () => {
    const { server } = await chooseAction('Report listing');
    server.setError('post', '/reports', 'internal');

    await fillReport('Spam', 'Posted ten times');
    await pressButton('Send report');

    expect(await screen.findByText('Something went wrong. Try again.')).toBeVisible();
    expect(screen.getByDisplayValue('Posted ten times')).toBeVisible();
  });

  it('asks before discarding typed text', async () => {
    await chooseAction('Report listing');

    await fillReport('Spam', 'Posted ten times');
    await pressButton('Cancel');
    await pressButton('Keep writing');

    expect(screen.getByDisplayValue('Posted ten times')).toBeVisible();
  });
});

describe('block', () => {
  it('blocks no one when cancelled', async () => {
    const { server } = await chooseAction('Block Maya O.');

    await pressButton('Cancel');

    expect(server.getRequests('post', '/blocks')).toEqual([]);
  });

  it('removes listings and chats from the device cache with no socket event or refetch', async () => {
    const listing = buildListing();
    const conversation = buildConversation({ listingId: listing.id, lastSequence: 1 });
    const message = buildMessage({
      conversationId: conversation.id,
      sequence: 1,
      body: 'Tuesday?',
    });
    const { server } = await renderApp({
      listings: [listing],
      conversations: [conversation],
      messages: [message],
    });
    await pressButton(/^Organic Chemistry/);
    await pressButton('Message seller');
    await waitFor(async () => expect(await readQueryCache()).toContain('Tuesday?'));
    await pressButton('Back');
    server.setHandler('post', '/blocks', () => {
      server.isReachable = false;
    });

    await pressButton('Report or block');
    await pressButton('Block Maya O.');
    await pressButton('Block');

    expect(await screen.findByText('Blocked Maya O.')).toBeVisible();
    expect(getCardTitles()).toEqual([]);
    await waitFor(async () => expect(await readQueryCache()).not.toMatch(/Maya|Tuesday/));
  });
});
