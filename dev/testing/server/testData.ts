import { ApiError } from '@/lib/api/ApiError';
import type { Block, Conversation, Listing, Message, Page, User } from '@/lib/api/types';

export interface TestData {
  me: User;
  /** Newest first. */
  listings: Listing[];
  conversations: Conversation[];
  /** Oldest first. */
  messages: Message[];
  blocks: Block[];
}

export function findById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (item === undefined) {
    throw new ApiError({ code: 'not_found', message: `No item has the id ${id}` });
  }
  return item;
}

export function getPage<Item>(items: Item[], cursor = '0', pageSize = 20): Page<Item> {
  const endIndex = Number(cursor) + pageSize;
  return {
    items: items.slice(Number(cursor), endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}
