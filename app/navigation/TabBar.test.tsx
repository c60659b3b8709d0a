import { screen } from '@testing-library/react-native';

import { buildConversation } from '@/dev/testing/builders';
import { pressControl } from '@/dev/testing/pressControl';
import { renderApp } from '@/dev/testing/renderApp';

it('starts on Browse', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
});

it('selects the pressed tab', async () => {
  await renderApp();

  await pressControl('tab', 'Profile');

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

it('shows the number of unread messages on the Messages tab', async () => {
  await renderApp({ conversations: [buildConversation({ unreadBuyer: 2 })] });

  expect(await screen.findByRole('tab', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
});
