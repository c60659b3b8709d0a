import { expect, type Page } from '@playwright/test';

import { getButton, getTextbox } from '@/e2e/support/locators';
import { getPhotoPath } from '@/e2e/support/students';

export async function addPhotos(page: Page, photoNames = ['organic-chemistry']) {
  const removeButtons = page.getByRole('button', { name: /^Remove photo/ });
  const initialCount = await removeButtons.count();
  await getButton(page, 'Add photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  await (await fileChooser).setFiles(photoNames.map((name) => getPhotoPath(name)));
  await expect(removeButtons).toHaveCount(initialCount + photoNames.length);
}

export async function fillSellForm(page: Page, courseText: string) {
  await addPhotos(page);
  await getTextbox(page, 'Title').fill('Organic Chemistry');
  await page.getByRole('radio', { name: 'Good' }).click();
  await getTextbox(page, 'Price').fill('40');
  await getTextbox(page, 'Courses').fill(courseText);
}

/** The scanner must be open. */
export async function scanBarcode(page: Page, barcode: string) {
  await getTextbox(page, 'Barcode').fill(barcode);
  await getTextbox(page, 'Barcode').press('Enter');
}
