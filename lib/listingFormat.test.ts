import { formatEdition } from '@/lib/listingFormat';

it.each([
  ['1', '1st ed.'],
  ['2nd', '2nd ed.'],
  ['8th Edition', '8th ed.'],
  ['12e', '12th ed.'],
  ['23', '23rd ed.'],
  ['2019', '2019'],
  ['Global', 'Global'],
])('formats the edition %s as %s', (edition, expected) => {
  expect(formatEdition(edition)).toBe(expected);
});
