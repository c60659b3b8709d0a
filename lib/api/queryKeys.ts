import type { Condition, ListingSort } from '@/lib/api/types';

export interface ListingFilter {
  q?: string;
  course?: string;
  isbn?: string;
  sellerId?: string;
  condition?: Condition[];
  maxPrice?: number;
  sort?: ListingSort;
}

/** Keys are stored with the query cache; a change of key or data shape needs a new cache version. */
export const queryKeys = {
  campusConfig: ['campusConfig'],
  me: ['me'],
  blocks: ['blocks'],

  /** Prefix of every infinite query whose pages hold listings. */
  listingLists: ['listingLists'],
  listingSearches: ['listingLists', 'search'],
  listingSearch: (filter: ListingFilter) => ['listingLists', 'search', filter],
  myListings: ['listingLists', 'mine'],
  savedListings: ['listingLists', 'saved'],
  listingDetails: ['listing'],
  listing: (listingId: string) => ['listing', listingId],
  seller: (userId: string) => ['seller', userId],

  book: (isbn: string) => ['book', isbn],
  courseSuggestions: (prefix: string) => ['courseSuggestions', prefix],
  courseBookLists: ['courseBooks'],
  courseBooks: (courseCode: string) => ['courseBooks', courseCode],

  /** Prefix of every chat query. */
  chat: ['chat'],
  inbox: ['chat', 'inbox'],
  conversations: ['chat', 'conversations'],
  conversationDetails: ['chat', 'conversation'],
  conversation: (conversationId: string) => ['chat', 'conversation', conversationId],
  messageLists: ['chat', 'messages'],
  messages: (conversationId: string) => ['chat', 'messages', conversationId],
} as const;
