import { createId } from '@/dev/testing/builders';
import { getPage, type TestData } from '@/dev/testing/server/testData';
import type { TestServer } from '@/dev/testing/server/TestServer';

export function addAccountRoutes(server: TestServer, data: TestData): void {
  const acceptRequest = () => undefined;

  server.setHandler('get', '/readyz', () => ({ status: 'ok' }));
  server.setHandler('get', '/config', () => ({
    universityDomain: 'example.edu',
    supportEmail: 'support@example.edu',
    publicUrl: 'https://dogear.test',
    meetupSpots: ['Main Library entrance', 'Student Union'],
  }));

  server.setHandler('post', '/auth/signup', acceptRequest);
  server.setHandler('post', '/auth/resend', acceptRequest);
  server.setHandler('post', '/auth/reset', acceptRequest);
  server.setHandler('post', '/auth/logout', acceptRequest);
  server.setHandler('post', '/auth/activate', () => ({ email: data.me.email }));
  server.setHandler('post', '/auth/reset/confirm', () => ({ email: data.me.email }));
  server.setHandler('post', '/auth/login', () => ({ token: createId('token'), user: data.me }));

  server.setHandler('get', '/me', () => data.me);
  server.setHandler('patch', '/me', ({ body }) => Object.assign(data.me, body));
  server.setHandler('delete', '/me', acceptRequest);
  server.setHandler('post', '/me/devices', acceptRequest);

  server.setHandler('get', '/blocks', ({ query }) => getPage(data.blocks, query.cursor));
  server.setHandler('post', '/blocks', ({ body }) => {
    data.listings = data.listings.filter((listing) => listing.sellerId !== body.userId);
    data.conversations = data.conversations.filter(({ otherUser }) => otherUser.id !== body.userId);
  });
  server.setHandler('delete', '/blocks/{userId}', ({ path }) => {
    data.blocks = data.blocks.filter((block) => block.blockedId !== path.userId);
  });
  server.setHandler('post', '/reports', acceptRequest);
}
