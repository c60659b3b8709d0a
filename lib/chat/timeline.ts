import { isSameDay } from 'date-fns/isSameDay';

import type { ErrorCode, Message, Schemas } from '@/lib/api/types';
import type { MessageContent, QueuedMessage } from '@/lib/chat/queuedMessage';

export type DeliveryStatus = 'pending' | 'sending' | 'sent' | 'read' | 'failed';

/** A stored or queued message as a conversation shows it. */
export interface TimelineItem {
  /** Stays the same when a queued message is acknowledged. */
  key: string;
  clientId: string;
  /** Absent until the server has the message. */
  messageId?: string;
  author: 'viewer' | 'other' | 'system';
  content: MessageContent;
  createdAt: string;
  meetupState?: Schemas['MeetupState'];
  /** Only on the viewer's messages. */
  status?: DeliveryStatus;
  errorCode?: ErrorCode;
  isFirstOfDay?: boolean;
  isLatest?: boolean;
}

interface TimelineSource {
  userId: string;
  /** Newest first. */
  messages: Message[];
  /** Oldest first. */
  queuedMessages: QueuedMessage[];
  otherLastReadSequence: number;
  isSending: boolean;
}

/** Returns the items newest first. A queued message that the server already has appears once. */
export function buildTimeline(source: TimelineSource): TimelineItem[] {
  const storedItems = source.messages.map((message) => toStoredItem(message, source));
  const storedKeys = new Set(storedItems.map(({ key }) => key));
  const queuedItems = source.queuedMessages
    .map((message) => toQueuedItem(message, source))
    .filter(({ key }) => !storedKeys.has(key))
    .reverse();

  return [...queuedItems, ...storedItems].map((item, index, items) => {
    const previous = items[index + 1];
    // A queued message follows stored ones that can be newer, and must not reopen an earlier day.
    const isFirstOfDay =
      previous === undefined ||
      (!isSameDay(item.createdAt, previous.createdAt) &&
        Date.parse(item.createdAt) > Date.parse(previous.createdAt));
    return { ...item, isFirstOfDay, isLatest: index === 0 };
  });
}

function toStoredItem(message: Message, source: TimelineSource): TimelineItem {
  const { id, clientId, senderId, body, meetupSpot, meetupAt, meetupState, createdAt } = message;
  const item = {
    clientId,
    messageId: id,
    createdAt,
    meetupState,
    content:
      meetupSpot !== undefined && meetupAt !== undefined
        ? ({ kind: 'meetup', meetupSpot, meetupAt } as const)
        : ({ kind: 'text', body } as const),
  };
  if (senderId !== source.userId) {
    return { ...item, key: id, author: message.kind === 'system' ? 'system' : 'other' };
  }
  const status = message.sequence <= source.otherLastReadSequence ? 'read' : 'sent';
  return { ...item, key: `viewer:${clientId}`, author: 'viewer', status };
}

function toQueuedItem(message: QueuedMessage, { isSending }: TimelineSource): TimelineItem {
  const { clientId, content, createdAt, errorCode } = message;
  const waitingStatus = isSending ? 'sending' : 'pending';
  return {
    key: `viewer:${clientId}`,
    clientId,
    author: 'viewer',
    content,
    createdAt,
    errorCode,
    status: errorCode === undefined ? waitingStatus : 'failed',
  };
}
