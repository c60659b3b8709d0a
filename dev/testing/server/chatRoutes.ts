import { buildConversation, buildMessage } from '@/dev/testing/builders';
import { findById, getPage, type TestData } from '@/dev/testing/server/testData';
import type { TestServer } from '@/dev/testing/server/TestServer';
import type { Message } from '@/lib/api/types';
import { getUnreadCount, withLastMessage, withUnreadCount } from '@/lib/chat/conversation';

export function addChatRoutes(server: TestServer, data: TestData): void {
  server.setHandler('get', '/me/inbox', () => ({
    unreadCount: countUnread(data),
    nextMeetupConversation: data.conversations.find(
      ({ acceptedMeetup }) => acceptedMeetup && new Date(acceptedMeetup.meetupAt) > new Date(),
    ),
  }));
  server.setHandler('get', '/conversations', ({ query }) =>
    getPage(data.conversations, query.cursor),
  );
  server.setHandler('post', '/conversations', ({ body: { listingId } }) => {
    const existing = data.conversations.find((candidate) => candidate.listingId === listingId);
    const conversation = existing ?? buildConversation({ listingId });
    if (existing === undefined) {
      data.conversations.unshift(conversation);
    }
    return conversation;
  });
  server.setHandler('get', '/conversations/{id}', ({ path }) =>
    findById(data.conversations, path.id),
  );
  server.setHandler('get', '/conversations/{id}/messages', ({ path, query }) => {
    const { id } = findById(data.conversations, path.id);
    const beforeSequence = Number(query.cursor ?? Infinity);
    const older = data.messages.filter(
      ({ conversationId, sequence }) => conversationId === id && sequence < beforeSequence,
    );
    const { items, nextCursor } = getPage(older.reverse());
    return { items, nextCursor: nextCursor && String(items.at(-1)?.sequence) };
  });
  server.setHandler('post', '/conversations/{id}/read', ({ path }) =>
    setUnreadCount({ server, data }, path.id, 0),
  );
  server.setHandler('post', '/messages/{id}/meetup-response', ({ path, body }) => {
    const message = Object.assign(findById(data.messages, path.id), body);
    const { id: messageId, meetupSpot, meetupAt } = message;
    if (body.meetupState === 'accepted' && meetupSpot && meetupAt) {
      const conversation = findById(data.conversations, message.conversationId);
      conversation.acceptedMeetup = { messageId, meetupSpot, meetupAt };
    }
    return message;
  });

  server.onMessageSend = ({ type, ...fields }, socket) => {
    const { clientId, kind } = fields;
    const meetupState = kind === 'meetup' ? 'proposed' : undefined;
    const message =
      data.messages.find((stored) => stored.clientId === clientId) ??
      postMessage({ server, data }, { ...fields, meetupState, senderId: data.me.id });
    socket.emit({ type: 'message.ack', clientId, id: message.id, message });
  };
}

interface ChatServer {
  server: TestServer;
  data: TestData;
}

/** Stores the conversation's next message, by default from `SELLER`, and emits its events. */
export function postMessage(
  { server, data }: ChatServer,
  fields: Partial<Message> & Pick<Message, 'conversationId'>,
): Message {
  const conversation = findById(data.conversations, fields.conversationId);
  const message = buildMessage({ ...fields, sequence: conversation.lastSequence + 1 });
  data.messages.push(message);
  Object.assign(conversation, withLastMessage(conversation, message));
  server.emit({ type: 'message.new', message });
  if (message.senderId !== data.me.id) {
    setUnreadCount({ server, data }, conversation.id, getUnreadCount(conversation, data.me.id) + 1);
  }
  return message;
}

function setUnreadCount({ server, data }: ChatServer, conversationId: string, count: number): void {
  const conversation = findById(data.conversations, conversationId);
  Object.assign(conversation, withUnreadCount(conversation, data.me.id, count));
  server.emit({
    type: 'unread.update',
    conversationId,
    conversationUnreadCount: count,
    unreadCount: countUnread(data),
  });
}

function countUnread({ conversations, me }: TestData): number {
  return conversations.reduce((sum, item) => sum + getUnreadCount(item, me.id), 0);
}
