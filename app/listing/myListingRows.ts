import type { Listing, Schemas } from '@/lib/api/types';
import { formatTimeAgo, formatShortDate } from '@/lib/dateFormat';
import { formatCount } from '@/lib/listingFormat';

const SECTIONS = [
  { status: 'active', title: 'Active' },
  { status: 'reserved', title: 'Reserved' },
  { status: 'sold', title: 'Sold' },
] as const;

export type MyListingRow =
  | { type: 'header'; key: string; title: string; count: number }
  | { type: 'listing'; key: string; listing: Listing };

/** Only sold listings are paged, so only their count can exceed what is loaded. */
export function buildRows(listings: Listing[], counts?: Schemas['ListingCounts']): MyListingRow[] {
  return SECTIONS.flatMap(({ status, title }): MyListingRow[] => {
    const rows = listings
      .filter((listing) => listing.status === status)
      .map((listing): MyListingRow => ({ type: 'listing', key: listing.id, listing }));
    const count = Math.max(rows.length, status === 'sold' ? (counts?.sold ?? 0) : 0);
    return rows.length === 0 ? [] : [{ type: 'header', key: status, title, count }, ...rows];
  });
}

export function formatSubtitle(listing: Listing): string {
  return `${listing.courseCodes.join(', ')} · ${formatActivity(listing)}`;
}

function formatActivity({ status, ownerDetails, createdAt, updatedAt, closedAt }: Listing): string {
  if (status === 'sold') {
    return `sold ${formatShortDate(closedAt ?? updatedAt)}`;
  }
  if (status === 'reserved' && ownerDetails?.reservedFor) {
    return `for ${ownerDetails.reservedFor.displayName}`;
  }
  return ownerDetails?.conversationCount
    ? formatCount(ownerDetails.conversationCount, 'conversation')
    : `listed ${formatTimeAgo(createdAt)}`;
}
