import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildConversation } from '@/dev/testing/builders';
import { createTestApp } from '@/dev/testing/renderApp';
import { postMessage } from '@/dev/testing/server/chatRoutes';
import type { Conversation, Message } from '@/lib/api/types';

/** An app whose server has one conversation with `messages`, oldest first. */
export function createChatApp(
  messages: Partial<Message>[] = [],
  overrides: Partial<Conversation> = {},
) {
  const conversation = buildConversation(overrides);
  const app = createTestApp({ conversations: [conversation] });
  const addMessage = (fields: Partial<Message>) =>
    postMessage(app, { conversationId: conversation.id, ...fields });
  messages.forEach(addMessage);

  async function receiveMessage(fields: Partial<Message>) {
    await act(async () => addMessage(fields));
  }

  return { ...app, conversation, receiveMessage };
}

export async function openMessagesTab() {
  fireEvent.press(await screen.findByRole('tab', { name: /Messages/ }));
  await screen.findByRole('heading', { name: 'Messages' });
}

/** Opens the only conversation from the Messages tab. */
export async function openConversation() {
  await openMessagesTab();
  fireEvent.press(await screen.findByRole('button', { name: /^Maya O\., / }));
  await screen.findByRole('heading', { name: 'Maya O.' });
}

export async function renderConversation(...args: Parameters<typeof createChatApp>) {
  const app = createChatApp(...args);
  await app.launch();
  await openConversation();
  return app;
}

export async function sendText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}
