import type { Conversation, Listing, Message, PublicUser, User } from '@/lib/api/types';

const JOINED_AT = '2025-08-20T12:00:00Z';

export const VIEWER: PublicUser = { id: 'user-alex', displayName: 'Alex R.', createdAt: JOINED_AT };
export const SELLER: PublicUser = { id: 'user-maya', displayName: 'Maya O.', createdAt: JOINED_AT };

let idCount = 0;

export function createId(prefix: string): string {
  idCount += 1;
  return `${prefix}-${idCount}`;
}

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    ...VIEWER,
    email: 'alex@example.edu',
    status: 'active',
    savedCourses: [],
    notifyMessages: true,
    notifyCourseAlerts: true,
    notifyPriceDrops: true,
    ...overrides,
  };
}

/** Sold by `SELLER` unless `seller` is given. */
export function buildListing({ seller = SELLER, ...overrides }: Partial<Listing> = {}): Listing {
  const now = new Date().toISOString();
  return {
    id: createId('listing'),
    seller,
    sellerId: seller.id,
    title: 'Organic Chemistry',
    courseCodes: ['CHM 113'],
    condition: 'good',
    priceDollars: 40,
    notes: '',
    photoKeys: [createId('photo')],
    status: 'active',
    isSaved: false,
    createdAt: now,
    updatedAt: now,
    ...overrides,
  };
}

/** `VIEWER` is the buyer. */
export function buildConversation(overrides: Partial<Conversation> = {}): Conversation {
  return {
    id: createId('conversation'),
    listingId: createId('listing'),
    buyerId: VIEWER.id,
    sellerId: SELLER.id,
    otherUser: SELLER,
    listing: {
      title: 'Organic Chemistry',
      priceDollars: 40,
      courseCodes: ['CHM 113'],
      status: 'active',
      photoKey: createId('photo'),
      isReservedForBuyer: false,
    },
    lastMessageAt: new Date().toISOString(),
    lastMessagePreview: '',
    lastSequence: 0,
    unreadBuyer: 0,
    unreadSeller: 0,
    otherLastReadSequence: 0,
    ...overrides,
  };
}

export function buildMessage(
  overrides: Partial<Message> & Pick<Message, 'conversationId' | 'sequence'>,
): Message {
  return {
    id: createId('message'),
    clientId: createId('client'),
    senderId: SELLER.id,
    kind: 'text',
    body: 'Hello',
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
