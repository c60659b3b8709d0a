import type { AccessCode, Condition, ListingStatus } from '@/lib/api/types';

export const CONDITIONS: Condition[] = ['new', 'like_new', 'good', 'fair', 'poor'];

export const CONDITION_LABELS: Record<Condition, string> = {
  new: 'New',
  like_new: 'Like new',
  good: 'Good',
  fair: 'Fair',
  poor: 'Poor',
};

export const ACCESS_CODE_LABELS: Record<AccessCode, string> = {
  unused: 'Unused',
  used: 'Used',
  none: 'None',
};

export const STATUS_LABELS: Record<ListingStatus, string> = {
  active: 'Available',
  reserved: 'Reserved',
  sold: 'Sold',
  removed: 'Removed',
};

export function formatPrice(priceDollars: number): string {
  return priceDollars === 0 ? 'Free' : `$${priceDollars}`;
}

/** Formats a count with its regular English noun: "1 book", "2 books". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Formats "CHM 113 book list" or "CHM 113, CHM 114 and CHM 116 book lists". */
export function formatBookLists(courseCodes: string[]): string {
  const lastCode = courseCodes.at(-1);
  return courseCodes.length === 1
    ? `${lastCode} book list`
    : `${courseCodes.slice(0, -1).join(', ')} and ${lastCode} book lists`;
}

export function isOpenStatus(status: ListingStatus): boolean {
  return status === 'active' || status === 'reserved';
}

/** Sellers type "8", "8th" or "8th edition", which all become "8th ed."; other text is kept. */
export function formatEdition(edition: string): string {
  const match = /^(\d{1,2})(?:st|nd|rd|th|e)?(?: ed\.?| edition)?$/i.exec(edition.trim());
  if (match === null) {
    return edition;
  }
  const number = Number(match[1]);
  const isTeen = number >= 11 && number <= 13;
  const suffix = isTeen ? 'th' : (['th', 'st', 'nd', 'rd'][number % 10] ?? 'th');
  return `${number}${suffix} ed.`;
}
