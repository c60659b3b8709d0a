import { formatPriceGuide } from '@/lib/priceGuide';

test.each([
  [4, 48, '4 copies sold here, listed at $35–$48'],
  [0, 48, '4 copies listed here at $35–$48'],
  [1, 48, '4 copies listed here at $35–$48, 1 of them sold'],
  [0, 35, '4 copies listed here at $35'],
])('describes %i sold copies up to %i dollars', (soldCount, maxPriceDollars, expected) => {
  const guide = { copyCount: 4, soldCount, minPriceDollars: 35, maxPriceDollars };

  expect(formatPriceGuide(guide)).toBe(expected);
});
