import { randomInt } from 'node:crypto';

import { expectCardPrices, filterByCourse, getCards, searchBooks } from '@/e2e/support/browse';
import { runSql } from '@/e2e/support/devServer';
import { expect, test } from '@/e2e/support/fixtures';
import {
  createCourseCode,
  createStudent,
  publishListing,
  type Student,
} from '@/e2e/support/students';
import { toIsbn13 } from '@/lib/validation/isbn';

let seller: Student;
let buyer: Student;
let course: string;

test.beforeEach(async () => {
  [seller, buyer] = await Promise.all([createStudent('Sam S.'), createStudent('Bea B.')]);
  course = createCourseCode();
});

/** `toIsbn13` ignores the ISBN-10 check digit. */
function createIsbn(): string {
  return toIsbn13(`${randomInt(100_000_000, 1_000_000_000)}0`);
}

for (const query of ['gracian', "world's", '887983634x']) {
  test(`the search “${query}” finds its book`, async ({ openApp }) => {
    await publishListing(seller, {
      title: 'The World’s Wisdom',
      authors: 'Baltasar Gracián',
      isbn: toIsbn13('887983634X'),
      courseCodes: [course],
    });
    await publishListing(seller, { title: 'Statics', courseCodes: [course] });
    const page = await openApp({ student: buyer });
    await filterByCourse(page, course);
    await expect(getCards(page)).toHaveCount(2);

    await searchBooks(page, query);

    await expect(getCards(page)).toHaveCount(1);
    await expect(getCards(page, 'The World’s Wisdom')).toBeVisible();
  });
}

test('a typo shows close matches under their heading', async ({ openApp }) => {
  await publishListing(seller, { title: 'Planetary Volcanology' });
  const page = await openApp({ student: buyer });

  await searchBooks(page, 'volcanolgy planetary');

  await expect(page.getByRole('heading', { name: 'Close matches' })).toBeVisible();
  await expect(getCards(page, 'Planetary Volcanology').first()).toBeVisible();
});

test('a scanned barcode finds its book', async ({ openApp }) => {
  const isbn = createIsbn();
  await publishListing(seller, { isbn, priceDollars: 17 });
  const page = await openApp({ student: buyer });

  await page.getByRole('button', { name: 'Scan a barcode' }).click();
  await page.getByRole('textbox', { name: 'Barcode' }).fill(isbn);
  await page.getByRole('textbox', { name: 'Barcode' }).press('Enter');

  await expectCardPrices(page, ['$17']);
});

test('a book of the course’s list shows its copies under every course', async ({ openApp }) => {
  const isbn = createIsbn();
  runSql(
    `INSERT INTO catalog_books (course_code, isbn13, title, is_required)
     VALUES ('${course}', '${isbn}', 'Statics', true)`,
  );
  await publishListing(seller, { priceDollars: 5, courseCodes: [course] });
  await publishListing(seller, { isbn, priceDollars: 30, courseCodes: [course] });
  await publishListing(seller, { isbn, priceDollars: 20 });
  const page = await openApp({ student: buyer });
  await filterByCourse(page, course);

  await page.getByRole('checkbox', { name: 'Statics, Required, 2 copies from $20' }).click();

  await expectCardPrices(page, ['$20', '$30']);
});

test('the sheet sorts by price and filters by condition and price', async ({ openApp }) => {
  await publishListing(seller, { courseCodes: [course], priceDollars: 0 });
  await publishListing(seller, { courseCodes: [course], priceDollars: 30 });
  await publishListing(seller, { courseCodes: [course], priceDollars: 31 });
  await publishListing(seller, { courseCodes: [course], priceDollars: 10, condition: 'poor' });
  const page = await openApp({ student: buyer });
  await filterByCourse(page, course);

  await page.getByRole('button', { name: /^Sort and filter/ }).click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await page.getByRole('checkbox', { name: 'Good' }).click();
  await page.getByRole('textbox', { name: 'Maximum price' }).fill('30');
  await page.getByRole('button', { name: 'Show books' }).click();

  await expectCardPrices(page, ['Free', '$30']);
});
