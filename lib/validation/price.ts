const MAX_PRICE_DOLLARS = 500;

export const PRICE_ERROR = `Use whole dollars from 0 to ${MAX_PRICE_DOLLARS}`;

/** Reads "40", "$40" or "40.00" as 40. Returns null for cents or a price out of range. */
export function parsePrice(input: string): number | null {
  const match = /^(?:\$ ?)?(\d+)(?:\.00)?$/.exec(input.trim());
  const priceDollars = match && Number(match[1]);
  return priceDollars !== null && priceDollars <= MAX_PRICE_DOLLARS ? priceDollars : null;
}
