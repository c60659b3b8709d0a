import type { ErrorCode } from '@/lib/api/types';

export type MessageContent =
  { kind: 'text'; body: string } | { kind: 'meetup'; meetupSpot: string; meetupAt: string };

/** A message that the server has not acknowledged. This is also its stored format. */
export interface QueuedMessage {
  clientId: string;
  conversationId: string;
  content: MessageContent;
  createdAt: string;
  /** Set by a final error. The message then waits for the user to retry or discard it. */
  errorCode?: ErrorCode;
}
