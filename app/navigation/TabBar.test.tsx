import { screen, userEvent } from '@testing-library/react-native';

import { buildConversation } from '@/dev/testing/builders';
import { renderApp } from '@/dev/testing/renderApp';

it('starts on Browse', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
});

it('selects the pressed tab', async () => {
  await renderApp();

  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

it('shows the number of unread messages on the Messages tab', async () => {
  await renderApp({ conversations: [buildConversation({ unreadBuyer: 2 })] });

  expect(await screen.findByRole('tab', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
});
