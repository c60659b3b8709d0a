import { buildUser } from '@/dev/testing/builders';
import { addAccountRoutes } from '@/dev/testing/server/accountRoutes';
import { addChatRoutes } from '@/dev/testing/server/chatRoutes';
import { addListingRoutes } from '@/dev/testing/server/listingRoutes';
import type { TestData } from '@/dev/testing/server/testData';
import { TestServer } from '@/dev/testing/server/TestServer';

/** Installs a server over `data`, which a test may change at any time. */
export function createTestServer(initialData: Partial<TestData> = {}) {
  const data: TestData = {
    me: buildUser(),
    listings: [],
    conversations: [],
    messages: [],
    blocks: [],
    ...initialData,
  };
  const server = new TestServer();
  addAccountRoutes(server, data);
  addListingRoutes(server, data);
  addChatRoutes(server, data);
  server.install();
  return { server, data };
}
