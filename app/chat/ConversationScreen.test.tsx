import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SELLER, VIEWER } from '@/dev/testing/builders';
import { pressButton } from '@/dev/testing/pressControl';
import { openConversation, renderConversation, sendText } from '@/dev/testing/renderConversation';

type ChatApp = Awaited<ReturnType<typeof renderConversation>>;

const getReadRequests = ({ server }: ChatApp) =>
  server.getRequests('post', '/conversations/{id}/read').map(({ body }) => body);

/** Returns a function that restores the acknowledging socket. */
function refuseSends({ server }: ChatApp, code: 'user_unavailable' | 'rate') {
  const acknowledgeSend = server.onMessageSend;
  server.onMessageSend = ({ clientId }, socket) =>
    socket.emit({ type: 'error', code, message: code, clientId, retryAfterSeconds: 60 });
  return () => (server.onMessageSend = acknowledgeSend);
}

describe('sending', () => {
  it('shows a message as sending until the server acknowledges it', async () => {
    const { server } = await renderConversation();
    server.onMessageSend = undefined;

    await sendText('Tuesday?');

    expect(await screen.findByText('Sending')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('shows a sent message as read once the other user reads it', async () => {
    const { server, conversation } = await renderConversation();
    await sendText('Tuesday?');
    await screen.findByText(/· Sent$/);

    act(() =>
      server.emit({
        type: 'conversation.read',
        conversationId: conversation.id,
        lastReadSequence: 1,
      }),
    );

    expect(await screen.findByText(/· Read$/)).toBeOnTheScreen();
  });

  it('shows an offline message as pending, then as sent with no duplicate', async () => {
    const app = await renderConversation();
    await app.setOnline(false);
    await sendText('Tuesday?');
    await screen.findByText('Pending');

    await app.setOnline(true);

    await screen.findByText(/· Sent$/);
    expect(screen.getAllByText('Tuesday?')).toHaveLength(1);
    expect(app.data.messages).toHaveLength(1);
  });

  it('explains the wait after a rate limit', async () => {
    refuseSends(await renderConversation(), 'rate');

    await sendText('Tuesday?');

    expect(await screen.findByText(/The rest will send shortly/)).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  it('says why a message failed and sends it on Retry', async () => {
    const restoreSocket = refuseSends(await renderConversation(), 'user_unavailable');
    await sendText('Tuesday?');
    await screen.findByText('You can’t message this person.');
    restoreSocket();

    await pressButton('Retry');

    expect(await screen.findByText(/· Sent$/)).toBeOnTheScreen();
  });

  it('discards a failed message after a confirmation', async () => {
    refuseSends(await renderConversation(), 'user_unavailable');
    await sendText('Tuesday?');
    await screen.findByText('Not sent');

    await pressButton('Discard');
    await pressButton('Discard message');

    expect(screen.queryByText('Tuesday?')).not.toBeOnTheScreen();
  });

  it('sends a first question with one tap', async () => {
    const { data } = await renderConversation();

    await pressButton('Which edition is it?');

    await screen.findByText(/· Sent$/);
    expect(data.messages).toMatchObject([{ body: 'Which edition is it?' }]);
  });
});

describe('composer', () => {
  it('offers the buyer only the questions that were not asked', async () => {
    await renderConversation([{ senderId: VIEWER.id, body: 'Which edition is it?' }]);

    expect(await screen.findByRole('button', { name: /access code/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Which edition is it?' })).not.toBeOnTheScreen();
  });

  it('refuses 1,001 emoji and keeps them', async () => {
    await renderConversation();
    const text = '😀'.repeat(1001);

    fireEvent.changeText(screen.getByLabelText('Message'), text);

    expect(screen.getByRole('alert')).toHaveTextContent(/Too long by 1 character\./);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
  });

  it('keeps typed text across a restart', async () => {
    const app = await renderConversation();
    fireEvent.changeText(screen.getByLabelText('Message'), 'Half a thought');

    await app.restart();
    await openConversation();

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  it.each([
    [{ sendRestriction: 'user_deleted' }, 'This person deleted their account.'],
    [{ closesAt: '2020-01-01T00:00:00Z' }, /closed 7 days after the listing ended/],
  ] as const)('is replaced by the reason for %j', async (overrides, reason) => {
    await renderConversation([{}], overrides);

    expect(await screen.findByText(reason)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});

describe('reading', () => {
  it('marks each message read as it arrives', async () => {
    const app = await renderConversation();

    await app.receiveMessage({ body: 'Hi' });

    await waitFor(() => expect(getReadRequests(app)).toEqual([{ lastReadSequence: 1 }]));
  });

  it('dismisses the notifications of the conversation', async () => {
    const { device, conversation } = await renderConversation([{}]);

    expect(device.dismissedTargets).toContainEqual({ conversationId: conversation.id });
  });

  it('marks nothing read while another screen covers the conversation', async () => {
    const app = await renderConversation();
    await pressButton(/^View listing/);

    await app.receiveMessage({ body: 'Hi' });

    await screen.findByLabelText('Maya O.: Hi', { includeHiddenElements: true });
    expect(getReadRequests(app)).toEqual([]);
  });

  it('loads and marks a message from the background only on return', async () => {
    const app = await renderConversation();
    act(() => focusManager.setFocused(false));
    await app.receiveMessage({ body: 'While away' });
    expect(getReadRequests(app)).toEqual([]);

    act(() => focusManager.setFocused(true));

    await screen.findByText('While away');
    await waitFor(() => expect(getReadRequests(app)).toEqual([{ lastReadSequence: 1 }]));
  });

  it('appends older history behind the loaded messages', async () => {
    await renderConversation(Array.from({ length: 22 }, (_, index) => ({ body: `Text ${index}` })));
    const list = await screen.findByTestId('message-list');

    fireEvent(list, 'endReached');

    await waitFor(() => expect(list.props.data).toHaveLength(22));
    expect(list.props.data.at(-1).content.body).toBe('Text 0');
  });

  it('shows the system message and the new status when the book is sold', async () => {
    const app = await renderConversation([{}]);
    app.conversation.listing.status = 'sold';

    await app.receiveMessage({ kind: 'system', senderId: undefined, body: 'This book was sold' });
    act(() =>
      app.server.emit({ type: 'conversation.updated', conversationId: app.conversation.id }),
    );

    expect(await screen.findByRole('button', { name: /^View listing.*Sold$/ })).toBeOnTheScreen();
    expect(screen.getByText('This book was sold')).toBeOnTheScreen();
  });
});

describe('blocking', () => {
  it('is not offered for a deleted user', async () => {
    await renderConversation([{}], { sendRestriction: 'user_deleted' });

    expect(screen.queryByRole('button', { name: 'Report or block' })).not.toBeOnTheScreen();
  });

  it('returns to an empty Messages list after the user blocks', async () => {
    await renderConversation([{}]);

    await pressButton('Report or block');
    fireEvent.press(await screen.findByRole('button', { name: 'Block Maya O.' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Block' }));

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });

  it('hides the messages and the composer when the other user blocks', async () => {
    const { server, data } = await renderConversation([{ body: 'Private text' }]);
    await screen.findByText('Private text');
    data.conversations = [];

    act(() => server.emit({ type: 'user.visibility', userId: SELLER.id, isVisible: false }));

    expect(await screen.findByText('Conversation unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('Private text')).not.toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });
});
