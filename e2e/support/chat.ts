import type { Page } from '@playwright/test';

import { expect, openTab } from '@/e2e/support/fixtures';
import { getButton } from '@/e2e/support/locators';
import {
  createConversation,
  createStudent,
  publishListing,
  type Student,
} from '@/e2e/support/students';
import { readBody } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

/** Storage for a phone without push banners, which cover the header until they are dismissed. */
export const NOTIFICATIONS_DENIED = { 'dev.permission.notifications': 'denied' };

/** A new seller, buyer and listing, with an empty conversation between them. */
export async function createChat(
  listingFields: Partial<Schemas['ListingRequest']> = {},
  sellerName = 'Maya O.',
) {
  const [seller, buyer] = await Promise.all([createStudent(sellerName), createStudent('Alex R.')]);
  const listing = await publishListing(seller, listingFields);
  const { id: conversationId } = await createConversation(buyer, listing.id);
  return { seller, buyer, listing, conversationId };
}

export function getConversationRow(page: Page, otherName: string) {
  return page.getByRole('button', { name: `${otherName}, ` }).first();
}

export async function openConversation(page: Page, otherName: string) {
  await openTab(page, 'Messages');
  await getConversationRow(page, otherName).click();
  await expect(page.getByRole('heading', { name: otherName, exact: true })).toBeVisible();
}

/** Scoped to the history, because the Messages list below it holds a preview of the same text. */
export function getHistoryText(page: Page, text: string | RegExp) {
  return page.getByTestId('message-list').getByText(text, { exact: true });
}

export async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await getButton(page, 'Send').click();
}

/** The conversation's latest page as the server has it, oldest first. */
export async function listMessageBodies(student: Student, id: string): Promise<string[]> {
  const { items } = await readBody(
    student.api.GET('/conversations/{id}/messages', { params: { path: { id } } }),
  );
  return items.map(({ body }) => body).reverse();
}

/** The device cache is written about a second after a change. */
export async function waitForStoredText(page: Page, text: string) {
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(text);
}
