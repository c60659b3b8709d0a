import { buildConversation } from '@/dev/testing/builders';
import { findById, getPage, type TestData } from '@/dev/testing/server/testData';
import type { TestServer } from '@/dev/testing/server/TestServer';

export function addChatRoutes(server: TestServer, data: TestData): void {
  server.setHandler('get', '/me/inbox', () => ({
    unreadCount: data.conversations.reduce(
      (sum, { buyerId, unreadBuyer, unreadSeller }) =>
        sum + (buyerId === data.me.id ? unreadBuyer : unreadSeller),
      0,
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
    const messages = data.messages.filter((message) => message.conversationId === path.id);
    return getPage(messages.reverse(), query.cursor);
  });
}
