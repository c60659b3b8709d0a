import { screen } from '@testing-library/react-native';

import { buildConversation } from '@/dev/testing/builders';
import { pressControl } from '@/dev/testing/pressControl';
import { renderApp } from '@/dev/testing/renderApp';

/** Waits for Browse to load, so that it does not render after the test's last `act`. */
async function renderTabs(options?) {
  await renderApp(options);
  await screen.findByText('No books yet');
}

it('starts on Browse', async () => {
  await renderTabs();

  expect(screen.getByRole('tab', { name: 'Browse' })).toBeSelected();
});

it('selects the pressed tab', async () => {
  await renderTabs();

  await pressControl('tab', 'Profile');

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

it('shows the number of unread messages on the Messages tab', async () => {
  await renderTabs({ conversations: [buildConversation({ unreadBuyer: 2 })] });

  expect(await screen.findByRole('tab', { name: 'Messages, 2 unread' })).toBeOnTheScreen();
});
