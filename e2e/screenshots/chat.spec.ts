import { captureScreen } from '@/e2e/support/captureScreen';
import {
  createChat,
  getHistoryText,
  NOTIFICATIONS_DENIED,
  openConversation,
  sendText,
} from '@/e2e/support/chat';
import { runSql } from '@/e2e/support/devServer';
import { expect, openTab, test } from '@/e2e/support/fixtures';
import { pressDialogButton } from '@/e2e/support/listingPage';
import { setServerReachable, stallRequests } from '@/e2e/support/network';
import { createStudent, sendMessage, signInStudent, updateListing } from '@/e2e/support/students';

const LONG_NAME = 'Maximiliana Wolfeschlegelstein';

const getTimeInHours = (hours: number) => new Date(Date.now() + hours * 3_600_000).toISOString();

test('Messages and a conversation of a demo student', async ({ openApp }) => {
  const page = await openApp({ student: await signInStudent('alex') });
  await openTab(page, 'Messages');
  await expect(page.getByRole('button', { name: /^Next meetup/ })).toBeVisible();
  await captureScreen(page, 'chat-messages');

  await openConversation(page, 'Maya O.');
  await expect(page.getByRole('button', { name: 'Accept' })).toBeVisible();
  await captureScreen(page, 'chat-conversation');

  await page.getByRole('button', { name: 'Suggest meetup' }).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await captureScreen(page, 'chat-meetup-sheet');

  await page.getByRole('radio', { name: 'Today' }).click();
  await page.getByRole('button', { name: /^Time, / }).click();
  await page.getByLabel('Time picker').fill('00:00');
  await expect(page.getByText('That time has passed.')).toBeVisible();
  await captureScreen(page, 'chat-meetup-sheet-error');
});

test('Messages without conversations', async ({ openApp }) => {
  const page = await openApp({ student: await createStudent('Sam K.') });
  await openTab(page, 'Messages');
  await expect(page.getByText('No conversations yet')).toBeVisible();
  await captureScreen(page, 'chat-messages-empty');
});

test('Messages while loading and after an error', async ({ openApp }) => {
  const page = await openApp({ student: await createStudent('Sam K.') });
  const failRequests = await stallRequests(page, '**/conversations');
  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes('queryCache'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.reload();
  await openTab(page, 'Messages');
  await captureScreen(page, 'chat-messages-loading', { isAnimated: true });

  failRequests();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreen(page, 'chat-messages-error');
});

test('a conversation from empty through pending and failed', async ({ openApp }) => {
  const { buyer, seller, listing } = await createChat({ courseCodes: ['CHM 233'] });
  const page = await openApp({ student: buyer });
  await openConversation(page, 'Maya O.');
  await captureScreen(page, 'chat-conversation-empty');

  await page.getByRole('button', { name: 'Which edition is it?' }).click();
  await expect(getHistoryText(page, /· Sent$/)).toBeVisible();
  await setServerReachable(page, false);
  await sendText(page, 'Could we do 3 instead?');
  await expect(page.getByText('Offline – messages will send later')).toBeVisible();
  await captureScreen(page, 'chat-conversation-offline');
  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'chat-messages-offline');

  await openConversation(page, 'Maya O.');
  await updateListing(seller, listing.id, { status: 'sold' });
  runSql(`UPDATE listings SET closed_at = now() - interval '8 days' WHERE id = '${listing.id}'`);
  await setServerReachable(page, true);
  await expect(getHistoryText(page, 'Not sent')).toBeVisible();
  await captureScreen(page, 'chat-conversation-failed-closed');

  await seller.api.POST('/blocks', { body: { userId: buyer.id } });
  await expect(page.getByText('Conversation unavailable')).toBeVisible();
  await captureScreen(page, 'chat-conversation-unavailable');

  await page.getByRole('button', { name: 'Back to Messages' }).click();
  await expect(page.getByText('1 message not sent')).toBeVisible();
  await captureScreen(page, 'chat-messages-undeliverable');
});

test('a failed message that can be retried', async ({ openApp }) => {
  const { buyer, conversationId } = await createChat({ courseCodes: ['CHM 233'] });
  await sendMessage(buyer, conversationId, 'Hi! Could I pick this up this week?');
  const content = { kind: 'text', body: 'Could we do 3 instead?' };
  const createdAt = new Date().toISOString();
  const failed = { clientId: 'failed', conversationId, content, createdAt, errorCode: 'internal' };
  const storage = { [`account.${buyer.id}.sendQueue.v1`]: JSON.stringify([failed]) };
  const page = await openApp({ student: buyer, storage });
  await openConversation(page, 'Maya O.');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'chat-conversation-failed');
});

test('a seller after the meetup', async ({ openApp }) => {
  const { buyer, seller, conversationId } = await createChat({ courseCodes: ['CHM 233'] });
  const suggestMeetup = (sender: typeof buyer, meetupSpot: string) =>
    sendMessage(sender, conversationId, { meetupSpot, meetupAt: getTimeInHours(26) });
  await suggestMeetup(buyer, 'Science Hall lobby');
  const { id } = await suggestMeetup(seller, 'Student Union');
  await buyer.api.POST('/messages/{id}/meetup-response', {
    params: { path: { id } },
    body: { meetupState: 'accepted' },
  });
  runSql(`UPDATE messages SET meetup_at = now() - interval '1 hour' WHERE id = '${id}'`);
  const page = await openApp({ student: seller, storage: NOTIFICATIONS_DENIED });
  await openConversation(page, 'Alex R.');
  await expect(page.getByText('Did the book sell?')).toBeVisible();
  await captureScreen(page, 'chat-conversation-seller');

  await page.getByRole('button', { name: 'Mark sold' }).click();
  await captureScreen(page, 'chat-sold-dialog');
  await pressDialogButton(page, 'Mark as sold?', 'Mark sold');
  await expect(getHistoryText(page, /was sold/)).toBeVisible();
  await expect(page.getByText('Marked sold')).toBeHidden();
  await captureScreen(page, 'chat-conversation-sold');
});

test('a conversation with a deleted user', async ({ openApp }) => {
  const { buyer, seller, conversationId } = await createChat();
  await sendMessage(buyer, conversationId, 'Is it still available?');
  await sendMessage(seller, conversationId, 'Yes, it is.');
  await seller.api.DELETE('/me');
  const page = await openApp({ student: buyer });
  await openConversation(page, 'Deleted user');
  await expect(page.getByText('This person deleted their account.')).toBeVisible();
  await captureScreen(page, 'chat-conversation-deleted-user');
});

test('a conversation while loading and after an error', async ({ openApp }) => {
  const { buyer, seller, conversationId } = await createChat({ courseCodes: ['CHM 233'] });
  const page = await openApp({ student: seller, storage: NOTIFICATIONS_DENIED });
  const failRequests = await stallRequests(page, '**/messages');
  await sendMessage(buyer, conversationId, 'Is it still available?');
  await openConversation(page, 'Alex R.');
  await captureScreen(page, 'chat-conversation-loading', { isAnimated: true });

  failRequests();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await captureScreen(page, 'chat-conversation-error');
});

test('long content', async ({ openApp }) => {
  const title = 'Organic Chemistry: Structure, Mechanism and Synthesis, '.repeat(3).slice(0, 120);
  const { buyer, seller, listing, conversationId } = await createChat(
    { title, courseCodes: ['CHM 233', 'CHM 234', 'BCHM 361'] },
    LONG_NAME,
  );
  await sendMessage(buyer, conversationId, `https://example.edu/${'library'.repeat(12)}`);
  await sendMessage(buyer, conversationId, {
    meetupSpot: 'The benches outside the Interdisciplinary Science and Technology Building',
    meetupAt: getTimeInHours(240),
  });
  await updateListing(seller, listing.id, { status: 'reserved', reservedForId: buyer.id });
  const page = await openApp({ student: buyer });
  await openTab(page, 'Messages');
  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'chat-messages-long');

  await openConversation(page, LONG_NAME);
  await page.getByRole('textbox', { name: 'Message' }).fill('A very long message. '.repeat(49));
  await captureScreen(page, 'chat-conversation-long');
});
