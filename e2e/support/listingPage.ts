import { expect, type Page } from '@playwright/test';

import type { OpenApp } from '@/e2e/support/fixtures';
import { createStudent, publishListing, type Student } from '@/e2e/support/students';
import type { Listing, Schemas } from '@/lib/api/types';

/** A new seller with one listing, and a new buyer. */
export async function arrangeListing(
  fields?: Partial<Schemas['ListingRequest']>,
  photoNames?: string[],
) {
  const [seller, buyer] = await Promise.all([createStudent('Sam V.'), createStudent('Bea K.')]);
  return { seller, buyer, listing: await publishListing(seller, fields, photoNames) };
}

export async function openListing(openApp: OpenApp, student: Student, listing: Listing) {
  const page = await openApp({ student, path: `/l/${listing.id}` });
  await expect(page.getByRole('heading', { name: listing.title })).toBeVisible();
  return page;
}

/** Presses a button of the open sheet or confirmation dialog whose title is `title`. */
export async function pressDialogButton(page: Page, title: string, name: string) {
  await page
    .getByRole('dialog', { name: title })
    .getByRole('button', { name, exact: true })
    .click();
}
