import {
  createChat,
  getConversationRow,
  getHistoryText,
  listMessageBodies,
  NOTIFICATIONS_DENIED,
  openConversation,
  sendText,
  waitForStoredText,
} from '@/e2e/support/chat';
import { runSql } from '@/e2e/support/devServer';
import { expect, openTab, restartApp, test } from '@/e2e/support/fixtures';
import { pressDialogButton } from '@/e2e/support/listingPage';
import { setServerReachable } from '@/e2e/support/network';
import { sendMessage, signInStudent } from '@/e2e/support/students';

test('text, unread and read state reach both users and a second device', async ({ openApp }) => {
  const { seller, buyer } = await createChat();
  const buyerPage = await openApp({ student: buyer });
  const sellerPage = await openApp({ student: seller });
  const secondSession = await signInStudent(seller.email.replace(/@.*/, ''), seller.displayName);
  const secondPage = await openApp({ student: secondSession });
  await openTab(secondPage, 'Messages');
  await expect(secondPage.getByText('No conversations yet')).toBeVisible();
  await openConversation(buyerPage, 'Maya O.');

  await sendText(buyerPage, 'Is it still available?');
  await expect(getHistoryText(buyerPage, /· Sent$/)).toBeVisible();
  await expect(sellerPage.getByRole('tab', { name: 'Messages, 1 unread' })).toBeVisible();
  await expect(getConversationRow(secondPage, 'Alex R.')).toHaveAccessibleName(/1 unread/);

  await openConversation(sellerPage, 'Alex R.');
  await expect(getHistoryText(buyerPage, /· Read$/)).toBeVisible();
  await expect(secondPage.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
  await expect(getConversationRow(secondPage, 'Alex R.')).not.toHaveAccessibleName(/unread/);

  await sendText(sellerPage, 'Yes, it is.');
  await expect(getHistoryText(buyerPage, 'Yes, it is.')).toBeVisible();
  await expect(secondPage.getByText('You: Yes, it is.')).toBeVisible();
});

test('a message sent in airplane mode is pending, then sent once', async ({ openApp }) => {
  const { seller, buyer, conversationId } = await createChat();
  const page = await openApp({ student: buyer });
  await openConversation(page, 'Maya O.');
  await setServerReachable(page, false);

  await sendText(page, 'Tuesday?');
  await expect(getHistoryText(page, 'Pending')).toBeVisible();
  await setServerReachable(page, true);

  await expect(getHistoryText(page, /· Sent$/)).toBeVisible();
  await expect(getHistoryText(page, 'Tuesday?')).toHaveCount(1);
  expect(await listMessageBodies(seller, conversationId)).toEqual(['Tuesday?']);
});

test('five offline sends survive a restart and arrive once, in order', async ({ openApp }) => {
  const { seller, buyer, conversationId } = await createChat();
  const bodies = ['One', 'Two', 'Three', 'Four', 'Five'];
  const page = await openApp({ student: buyer });
  const sellerPage = await openApp({ student: seller });
  await openConversation(page, 'Maya O.');
  await setServerReachable(page, false);
  for (const body of bodies) {
    await sendText(page, body);
  }
  await expect(getHistoryText(page, 'Pending')).toHaveCount(5);

  await restartApp(page);
  await setServerReachable(page, true);

  await expect(sellerPage.getByRole('tab', { name: 'Messages, 5 unread' })).toBeVisible();
  expect(await listMessageBodies(seller, conversationId)).toEqual(bodies);
});

test('messages that arrive while the socket is down appear after it reconnects', async ({
  openApp,
}) => {
  const { seller, buyer, conversationId } = await createChat();
  await sendMessage(buyer, conversationId, 'Hello');
  const page = await openApp({ student: buyer });
  await openConversation(page, 'Maya O.');
  await expect(getHistoryText(page, 'Hello')).toBeVisible();
  await setServerReachable(page, false);

  await sendMessage(seller, conversationId, 'Sent during the outage');
  await setServerReachable(page, true);

  await expect(getHistoryText(page, 'Sent during the outage')).toBeVisible();
});

test('scrolling up loads older history without moving the visible messages', async ({
  openApp,
}) => {
  const { seller, buyer, conversationId } = await createChat();
  for (let index = 1; index <= 40; index += 1) {
    await sendMessage(index % 2 ? buyer : seller, conversationId, `Message ${index}`);
  }
  const page = await openApp({ student: buyer });
  let releaseOlderPage = () => {};
  const olderPageRelease = new Promise<void>((resolve) => (releaseOlderPage = resolve));
  await page.route(/messages\?cursor=/, (route) => olderPageRelease.then(() => route.fallback()));
  await openConversation(page, 'Maya O.');
  await expect(getHistoryText(page, 'Message 40')).toBeInViewport();
  const oldestLoaded = getHistoryText(page, 'Message 11');
  await oldestLoaded.scrollIntoViewIfNeeded();
  const boxBefore = await getHistoryText(page, 'Message 12').boundingBox();

  releaseOlderPage();

  await expect(getHistoryText(page, 'Message 1')).toBeAttached();
  expect(await getHistoryText(page, 'Message 12').boundingBox()).toEqual(boxBefore);
});

test('a newer meetup replaces an open one and is pinned once accepted', async ({ openApp }) => {
  const { seller, buyer, conversationId } = await createChat();
  const meetupAt = new Date(Date.now() + 3 * 24 * 60 * 60 * 1000).toISOString();
  await sendMessage(buyer, conversationId, { meetupSpot: 'North Quad', meetupAt });
  const buyerPage = await openApp({ student: buyer, storage: NOTIFICATIONS_DENIED });
  const sellerPage = await openApp({ student: seller });
  await openConversation(buyerPage, 'Maya O.');
  await openConversation(sellerPage, 'Alex R.');

  await sellerPage.getByRole('button', { name: 'Suggest meetup' }).click();
  await sellerPage.getByRole('textbox', { name: 'Another spot' }).fill('Chemistry steps');
  await sellerPage.getByRole('radio', { name: 'Tomorrow' }).click();
  await sellerPage.getByRole('button', { name: 'Send suggestion' }).click();
  await expect(getHistoryText(buyerPage, 'Replaced by a newer one')).toBeVisible();
  await buyerPage.getByRole('button', { name: 'Accept' }).click();

  await expect(getHistoryText(sellerPage, 'Meetup accepted')).toBeVisible();
  await buyerPage.getByRole('button', { name: 'Back' }).click();
  await expect(buyerPage.getByRole('button', { name: /^Next meetup/ })).toHaveAccessibleName(
    /Tomorrow.*Chemistry steps.*bring \$40/,
  );
});

test('the seller reserves the book and marks it sold after the meetup', async ({ openApp }) => {
  const { seller, buyer, conversationId } = await createChat();
  const meetupAt = new Date(Date.now() + 60 * 60 * 1000).toISOString();
  const { id } = await sendMessage(buyer, conversationId, { meetupSpot: 'Quad', meetupAt });
  await seller.api.POST('/messages/{id}/meetup-response', {
    params: { path: { id } },
    body: { meetupState: 'accepted' },
  });
  runSql(`UPDATE messages SET meetup_at = now() - interval '1 hour' WHERE id = '${id}'`);
  const buyerPage = await openApp({ student: buyer });
  const sellerPage = await openApp({ student: seller });
  await openConversation(buyerPage, 'Maya O.');
  await openConversation(sellerPage, 'Alex R.');

  await sellerPage.getByRole('button', { name: 'Reserve for Alex R.' }).click();
  await expect(buyerPage.getByText('$40 · Reserved for you')).toBeVisible();
  await sellerPage.getByRole('button', { name: 'Mark sold' }).click();
  await pressDialogButton(sellerPage, 'Mark as sold?', 'Mark sold');

  await expect(getHistoryText(buyerPage, /was sold/)).toBeVisible();
  await expect(buyerPage.getByRole('button', { name: /^View listing.*Sold$/ })).toBeVisible();
  await expect(buyerPage.getByText(/You can write here until/)).toBeVisible();
});

test('Messages and an unopened conversation open after an offline cold start', async ({
  openApp,
}) => {
  const { seller, buyer, conversationId } = await createChat();
  await sendMessage(buyer, conversationId, 'Which edition is it?');
  await sendMessage(buyer, conversationId, 'And is it highlighted?');
  const page = await openApp({ student: seller });
  await waitForStoredText(page, 'Which edition is it?');
  await setServerReachable(page, false);

  await restartApp(page);
  await openConversation(page, 'Alex R.');

  await expect(getHistoryText(page, 'Which edition is it?')).toBeVisible();
  await expect(page.getByText('Offline – messages will send later')).toBeVisible();
});
