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

export function isOpenStatus(status: ListingStatus): boolean {
  return status === 'active' || status === 'reserved';
}
