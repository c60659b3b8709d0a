import { expect, type Page } from '@playwright/test';

/** The visible listing cards, or those whose title starts with `title`. */
export function getCards(page: Page, title = '') {
  return page.getByRole('button', { name: new RegExp(`^${title}.*, listed `) });
}

export function getSearchField(page: Page) {
  return page.getByRole('searchbox', { name: 'Search books' });
}

export async function searchBooks(page: Page, text: string) {
  await getSearchField(page).fill(text);
  await getSearchField(page).press('Enter');
}

/** Filters by a course without saving it. */
export async function filterByCourse(page: Page, course: string) {
  await getSearchField(page).fill(course);
  await page.getByRole('button', { name: `Filter by ${course}` }).click();
}

export async function scrollGrid(page: Page, offsetY: number) {
  const grid = page.getByTestId('listing-grid').filter({ visible: true });
  await grid.evaluate(
    (element, top) =>
      new Promise((resolve) => {
        element.addEventListener('scroll', resolve, { once: true });
        element.scrollTop = top;
      }),
    offsetY,
  );
}

/** Compares prices by position on screen, because FlashList recycles its cells in any order. */
export async function expectCardPrices(page: Page, expectedPrices: string[]) {
  const readPrices = () =>
    getCards(page).evaluateAll((cards) =>
      cards
        .map((card) => ({ label: card.ariaLabel ?? '', box: card.getBoundingClientRect() }))
        .sort((left, right) => left.box.y - right.box.y || left.box.x - right.box.x)
        .map(({ label }) => /, (\$\d+|Free),/.exec(label)?.[1]),
    );
  await expect.poll(readPrices).toEqual(expectedPrices);
}
