import type { InfiniteData } from '@tanstack/react-query';

import { flattenPages } from '@/lib/api/pagination';
import type { ListingFilter } from '@/lib/api/queryKeys';
import type { Listing, ListingPage, ListingSort } from '@/lib/api/types';
import { isOpenStatus } from '@/lib/listingFormat';
import { normalizeSearchText } from '@/lib/searchText';
import { parseIsbn, toIsbn13 } from '@/lib/validation/isbn';
import { toSingleLine } from '@/lib/validation/text';

const MAX_QUERY_LENGTH = 120;

export type ListingPages = InfiniteData<ListingPage, string | undefined>;

/** The `q` parameter for typed text; undefined when the text is blank. */
export function toSearchQuery(text: string): string | undefined {
  return Array.from(toSingleLine(text)).slice(0, MAX_QUERY_LENGTH).join('') || undefined;
}

/** Mirrors `GET /listings`, except for close matches and parts of a reformatted ISBN. */
export function matchesFilter(listing: Listing, filter: ListingFilter): boolean {
  const { q, course, isbn, sellerId, condition, maxPrice } = filter;
  return (
    (q === undefined || matchesQuery(listing, q)) &&
    (course === undefined || listing.courseCodes.includes(course)) &&
    (isbn === undefined || hasIsbn(listing, isbn)) &&
    (sellerId === undefined || listing.sellerId === sellerId) &&
    (condition === undefined || condition.includes(listing.condition)) &&
    (maxPrice === undefined || listing.priceDollars <= maxPrice)
  );
}

/** Returns `data` itself if it has `listing`, or if `listing` sorts into a page not yet loaded. */
export function insertListing(
  data: ListingPages,
  listing: Listing,
  sort: ListingSort = 'newest',
): ListingPages {
  if (data.pages[0]?.isApproximate) {
    // The server returns close matches only while there is no exact one.
    return {
      pages: [{ items: [listing], nextCursor: null, isApproximate: false }],
      pageParams: data.pageParams.slice(0, 1),
    };
  }
  if (flattenPages(data).some(({ id }) => id === listing.id)) {
    return data;
  }

  const isNotBefore = (other: Listing) => getSortKey(other, sort) >= getSortKey(listing, sort);
  const page = data.pages.find(
    ({ items, nextCursor }) => nextCursor === null || items.some(isNotBefore),
  );
  if (page === undefined) {
    return data;
  }
  const items = [
    ...page.items.filter((other) => !isNotBefore(other)),
    listing,
    ...page.items.filter(isNotBefore),
  ];
  return {
    ...data,
    pages: data.pages.map((other) => (other === page ? { ...page, items } : other)),
  };
}

/** Filters and sorts `listings` as `GET /listings` would. Of two with one ID, the last is kept. */
export function searchListings(listings: Listing[], filter: ListingFilter): Listing[] {
  const compareBy = (sort: ListingSort, left: Listing, right: Listing) =>
    getSortKey(left, sort) - getSortKey(right, sort);
  return [...new Map(listings.map((listing) => [listing.id, listing])).values()]
    .filter((listing) => isOpenStatus(listing.status) && matchesFilter(listing, filter))
    .sort(
      (left, right) =>
        compareBy(filter.sort ?? 'newest', left, right) || compareBy('newest', left, right),
    );
}

function getSortKey({ createdAt, priceDollars }: Listing, sort: ListingSort): number {
  const sortKeys = {
    newest: -Date.parse(createdAt),
    price_asc: priceDollars,
    price_desc: -priceDollars,
  };
  return sortKeys[sort];
}

function hasIsbn(listing: Listing, isbn: string): boolean {
  return listing.isbn !== undefined && toIsbn13(listing.isbn) === toIsbn13(isbn);
}

function matchesQuery(listing: Listing, q: string): boolean {
  const isbn = parseIsbn(q);
  if (isbn !== null && hasIsbn(listing, isbn)) {
    return true;
  }
  const { title, authors = '', courseCodes } = listing;
  const compactCodes = courseCodes.map((code) => code.replace(' ', ''));
  const fields = [title, authors, listing.isbn ?? '', ...courseCodes, ...compactCodes];
  return fields.some((field) => normalizeSearchText(field).includes(normalizeSearchText(q)));
}
