import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ToastProvider } from '@/components/ui/ToastProvider';
import { useToast } from '@/components/ui/useToast';

function renderToasts() {
  const { result } = renderHook(useToast, { wrapper: ToastProvider });
  return (message, options) => act(() => result.current.showToast(message, options));
}

function advanceTime(milliseconds) {
  act(() => jest.advanceTimersByTime(milliseconds));
}

test('announces the message to screen readers', () => {
  renderToasts()('Marked as sold');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Marked as sold');
});

test('disappears after its timeout', () => {
  renderToasts()('Saved');

  advanceTime(4000);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a newer toast replaces the older one and restarts the timeout', () => {
  const showToast = renderToasts();
  showToast('First');
  advanceTime(3000);

  showToast('Second');
  advanceTime(3000);

  expect(screen.getByRole('alert')).toHaveTextContent('Second');
});

test('its button runs the action and dismisses it', () => {
  const onPress = jest.fn();
  renderToasts()('Removed', { action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
