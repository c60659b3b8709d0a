import { screen, waitFor } from '@testing-library/react-native';

import { VIEWER } from '@/dev/testing/builders';
import { pressButton } from '@/dev/testing/pressControl';
import { createChatApp, openMessagesTab } from '@/dev/testing/renderConversation';
import { AccountStorage } from '@/services/storage/AccountStorage';

async function createAppWithFailedMessage() {
  const app = createChatApp([{}]);
  await new AccountStorage(VIEWER.id).write('sendQueue.v1', [
    {
      clientId: 'client-1',
      conversationId: app.conversation.id,
      content: { kind: 'text', body: 'Tuesday?' },
      createdAt: new Date().toISOString(),
      errorCode: 'user_unavailable',
    },
  ]);
  return app;
}

it('discards a failed message whose conversation is hidden', async () => {
  const app = await createAppWithFailedMessage();
  app.data.conversations = [];
  await app.launch();
  await openMessagesTab();
  await screen.findByText('1 message not sent');

  await pressButton('Discard');

  expect(screen.queryByText('1 message not sent')).not.toBeOnTheScreen();
  expect(await new AccountStorage(VIEWER.id).read('sendQueue.v1')).toEqual([]);
});

it('leaves a failed message to its conversation while that is visible', async () => {
  const app = await createAppWithFailedMessage();
  await app.launch();

  await openMessagesTab();

  await waitFor(() => expect(app.server.getRequests('get', '/conversations/{id}')).not.toEqual([]));
  expect(await screen.findByText('Maya O.')).toBeOnTheScreen();
  expect(screen.queryByText('1 message not sent')).not.toBeOnTheScreen();
});
