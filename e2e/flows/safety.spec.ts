import { runSql } from '@/e2e/support/devServer';
import { expect, openTab, test } from '@/e2e/support/fixtures';
import { arrangeListing, openListing, pressDialogButton } from '@/e2e/support/listingPage';
import { getButton } from '@/e2e/support/locators';
import { createConversation, sendMessage } from '@/e2e/support/students';

test('a blocked user cannot send, and their listings are hidden', async ({ openApp }) => {
  const { seller, buyer, listing } = await arrangeListing();
  const conversation = await createConversation(buyer, listing.id);
  await sendMessage(buyer, conversation.id, 'Still available?');
  const sellerPage = await openApp({ student: seller });
  await openTab(sellerPage, 'Messages');
  await getButton(sellerPage, /Bea K\./).click();
  const composer = sellerPage.getByRole('textbox', { name: 'Message' });
  await composer.fill('Yes');
  const buyerPage = await openListing(openApp, buyer, listing);

  await getButton(buyerPage, 'Report or block').click();
  await getButton(buyerPage, 'Block Sam V.').click();
  await pressDialogButton(buyerPage, 'Block Sam V.?', 'Block');

  await expect(composer).toBeHidden();
  await expect(sendMessage(seller, conversation.id, 'Yes')).rejects.toThrow(/user_unavailable/);
  await openTab(buyerPage, 'Messages');
  await expect(buyerPage.getByText('No conversations yet')).toBeVisible();
  await buyerPage.goto(`/l/${listing.id}`);
  await expect(buyerPage.getByRole('heading', { name: 'No longer available' })).toBeVisible();
});

test('a report reaches the moderators and offers to block', async ({ openApp }) => {
  const { buyer, listing } = await arrangeListing();
  const page = await openListing(openApp, buyer, listing);

  await getButton(page, 'Report or block').click();
  await getButton(page, 'Report listing').click();
  await page.getByRole('radio', { name: 'Scam' }).click();
  await page.getByLabel('Details (optional)').fill('Asks for a deposit');
  await getButton(page, 'Send report').click();
  await pressDialogButton(page, 'Report sent', 'Not now');

  await expect(page.getByRole('heading', { name: listing.title })).toBeVisible();
  expect(runSql(`SELECT reason, text FROM reports WHERE target_id = '${listing.id}'`)).toBe(
    'scam|Asks for a deposit',
  );
});

test('unblocking restores the conversation and the listing', async ({ openApp }) => {
  const { seller, buyer, listing } = await arrangeListing();
  await sendMessage(buyer, (await createConversation(buyer, listing.id)).id, 'Still available?');
  await buyer.api.POST('/blocks', { body: { userId: seller.id } });
  const page = await openApp({ student: buyer });

  await openTab(page, 'Profile');
  await getButton(page, 'Blocked users').click();
  await getButton(page, 'Unblock Sam V.').click();
  await getButton(page, 'Back to profile').click();

  await openTab(page, 'Messages');
  await expect(getButton(page, /Sam V\..*Still available\?/)).toBeVisible();
  await page.goto(`/l/${listing.id}`);
  await expect(page.getByRole('heading', { name: listing.title })).toBeVisible();
});

test('the other party keeps a read-only conversation with a deleted user', async ({ openApp }) => {
  const { seller, buyer, listing } = await arrangeListing();
  const conversation = await createConversation(buyer, listing.id);
  await sendMessage(buyer, conversation.id, 'Still available?');
  await sendMessage(seller, conversation.id, 'It’s yours.');
  const buyerPage = await openListing(openApp, buyer, listing);
  await getButton(buyerPage, 'Message seller').click();
  const composer = buyerPage.getByRole('textbox', { name: 'Message' });
  await expect(composer).toBeVisible();
  const sellerPage = await openApp({ student: seller });

  await openTab(sellerPage, 'Profile');
  await getButton(sellerPage, 'Delete account').click();
  await sellerPage.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(sellerPage, 'Delete account').click();

  await expect(getButton(sellerPage, 'Sign up')).toBeVisible();
  expect(await sellerPage.evaluate(() => JSON.stringify(localStorage))).not.toContain(seller.id);
  await expect(buyerPage.getByText('Deleted user').filter({ visible: true })).toBeVisible();
  await expect(buyerPage.getByText('It’s yours.')).toBeVisible();
  await expect(composer).toBeHidden();
});
