import type { Conversation, Message } from '@/lib/api/types';

export function getUnreadCount(conversation: Conversation, userId: string): number {
  return conversation.buyerId === userId ? conversation.unreadBuyer : conversation.unreadSeller;
}

export function withUnreadCount(
  conversation: Conversation,
  userId: string,
  unreadCount: number,
): Conversation {
  return conversation.buyerId === userId
    ? { ...conversation, unreadBuyer: unreadCount }
    : { ...conversation, unreadSeller: unreadCount };
}

export function withLastMessage(conversation: Conversation, message: Message): Conversation {
  if (message.sequence <= conversation.lastSequence) {
    return conversation;
  }
  return {
    ...conversation,
    lastSequence: message.sequence,
    lastMessageAt: message.createdAt,
    lastMessagePreview: message.body,
    lastMessageSenderId: message.senderId,
  };
}

/** Sorts the conversation with the latest message first. */
export function compareByLastMessage(left: Conversation, right: Conversation): number {
  return Date.parse(right.lastMessageAt) - Date.parse(left.lastMessageAt);
}

/** The highest sequence with no gap below it in `messages` (newest first), or 0 if it is empty. */
export function getContiguousSequence(messages: Message[]): number {
  return messages.reduceRight(
    (highest, { sequence }) => (highest === 0 || sequence === highest + 1 ? sequence : highest),
    0,
  );
}
