import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildConversation, VIEWER } from '@/dev/testing/builders';
import { pressButton, pressControl } from '@/dev/testing/pressControl';
import { createTestApp } from '@/dev/testing/renderApp';
import { EMPTY_FORM_VALUES } from '@/lib/listingForm';
import { saveDraft } from '@/services/draftStore';
import { AccountStorage } from '@/services/storage/AccountStorage';

const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true);
const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true);

beforeEach(() => {
  clearDiskCache.mockClear();
  clearMemoryCache.mockClear();
});

async function createAppWithDraft() {
  const app = createTestApp({ conversations: [buildConversation({ unreadBuyer: 2 })] });
  app.device.photos.set('cover.jpg', 'file:///picker/photo.jpg');
  await saveDraft(new AccountStorage(VIEWER.id), {
    clientId: 'draft-1',
    values: { ...EMPTY_FORM_VALUES, photos: [{ fileName: 'cover.jpg' }] },
  });
  return app;
}

async function openProfile(app = createTestApp()) {
  await app.launch();
  await pressControl('tab', 'Profile');
  return app;
}

async function expectAccountErased({ device }: ReturnType<typeof createTestApp>) {
  await screen.findByRole('button', { name: 'Sign up' });
  await waitFor(() => expect(clearDiskCache).toHaveBeenCalled());
  expect(clearMemoryCache).toHaveBeenCalled();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes(VIEWER.id))).toEqual([]);
  expect(device.photos.size).toBe(0);
  expect(device.badgeCount).toBe(0);
  expect(device.dismissedTargets).toContain('all');
}

describe('sign-out', () => {
  it('needs no confirmation when nothing would be lost', async () => {
    await openProfile();

    await pressButton('Sign out');

    expect(await screen.findByRole('button', { name: 'Sign up' })).toBeVisible();
  });

  it('names the draft and the unsent messages that would be lost', async () => {
    const app = await createAppWithDraft();
    await new AccountStorage(VIEWER.id).write('sendQueue.v1', [
      {
        clientId: 'client-1',
        conversationId: app.data.conversations[0]?.id,
        content: { kind: 'text', body: 'Tuesday?' },
        createdAt: new Date().toISOString(),
        errorCode: 'conversation_closed',
      },
    ]);
    await openProfile(app);

    await pressButton('Sign out');

    expect(await screen.findByText(/your draft listing and 1 unsent message/)).toBeVisible();
  });

  it('leaves nothing of the account on the phone', async () => {
    const app = await openProfile(await createAppWithDraft());

    await pressButton('Sign out');
    await screen.findByText('Sign out?');
    await pressButton('Sign out');

    await expectAccountErased(app);
  });
});

describe('account deletion', () => {
  async function typeConfirmation(text: string) {
    await pressButton('Delete account');
    fireEvent.changeText(await screen.findByLabelText('Type DELETE to confirm'), text);
  }

  it('stays disabled until DELETE is typed', async () => {
    await openProfile();

    await typeConfirmation('DELET');

    expect(screen.getByRole('button', { name: 'Delete account' })).toBeDisabled();
  });

  it('erases the account from the phone even when the socket closes before the reply', async () => {
    const app = await openProfile(await createAppWithDraft());
    app.server.setHandler('delete', '/me', () => app.server.closeSockets(4401));

    await typeConfirmation('DELETE');
    await pressButton('Delete account');

    await expectAccountErased(app);
    expect(screen.queryByLabelText('Password')).toBeNull();
  });

  it('keeps the session and the draft when the server fails', async () => {
    const { server, device } = await openProfile(await createAppWithDraft());
    server.setError('delete', '/me', 'internal');

    await typeConfirmation('DELETE');
    await pressButton('Delete account');

    expect(await screen.findByText('Something went wrong. Try again.')).toBeVisible();
    expect(device.photos.size).toBe(1);
  });
});
