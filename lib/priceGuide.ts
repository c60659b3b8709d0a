import type { Schemas } from '@/lib/api/types';

/** The range is of asking prices, because the app never learns what a buyer paid. */
export function formatPriceGuide(guide: Schemas['PriceGuide']): string {
  const { copyCount, soldCount, minPriceDollars, maxPriceDollars } = guide;
  const range =
    minPriceDollars === maxPriceDollars
      ? `$${minPriceDollars}`
      : `$${minPriceDollars}–$${maxPriceDollars}`;

  if (soldCount === copyCount) {
    return `${copyCount} copies sold here, listed at ${range}`;
  }
  if (soldCount === 0) {
    return `${copyCount} copies listed here at ${range}`;
  }
  return `${copyCount} copies listed here at ${range}, ${soldCount} of them sold`;
}
