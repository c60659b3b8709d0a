import * as fc from 'fast-check';

import { buildListing } from '@/dev/testing/builders';
import { flattenPages } from '@/lib/api/pagination';
import { insertListing, matchesFilter, toSearchQuery } from '@/lib/listingFilter';

const listing = buildListing({ title: 'The World’s Art', authors: 'Gracián', isbn: '013404228X' });

const toPages = (items, page = {}) => ({
  pages: [{ items, nextCursor: null, isApproximate: false, ...page }],
  pageParams: [undefined],
});

it.each([
  [{ q: 'gracian' }, true],
  [{ q: "WORLD'S" }, true],
  [{ q: 'chm113' }, true],
  [{ q: '978-0-13-404228-2' }, true],
  [{ q: '%' }, false],
  [{ isbn: '9780134042282' }, true],
  [{ course: 'MAT 265' }, false],
  [{ sellerId: 'user-other' }, false],
  [{ condition: ['new', 'fair'] }, false],
  [{ maxPrice: 40 }, true],
  [{ maxPrice: 0 }, false],
])('matches %j: %s', (filter, expected) => {
  expect(matchesFilter(listing, filter)).toBe(expected);
});

it('limits a query to 120 code points', () => {
  expect(toSearchQuery('📚'.repeat(121))).toBe('📚'.repeat(120));
});

it('keeps a price-sorted list sorted and free of duplicates', () => {
  const prices = fc.array(fc.integer({ min: 0, max: 500 }));
  fc.assert(
    fc.property(prices, (insertedPrices) => {
      const listings = insertedPrices.map((priceDollars) => buildListing({ priceDollars }));
      const data = [...listings, ...listings].reduce(
        (pages, inserted) => insertListing(pages, inserted, 'price_asc'),
        toPages([]),
      );
      expect(flattenPages(data).map(({ priceDollars }) => priceDollars)).toEqual(
        [...insertedPrices].sort((left, right) => left - right),
      );
    }),
    { seed: 1 },
  );
});

it('leaves a listing that sorts after the loaded pages to a later page', () => {
  const data = toPages([buildListing({ priceDollars: 10 })], { nextCursor: 'next' });

  expect(insertListing(data, listing, 'price_asc')).toBe(data);
});

it('replaces close matches with an exact match', () => {
  const data = toPages([buildListing()], { isApproximate: true });

  expect(insertListing(data, listing)).toEqual(toPages([listing]));
});
