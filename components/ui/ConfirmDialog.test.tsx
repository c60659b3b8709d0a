import { fireEvent, render, screen } from '@testing-library/react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

function renderDialog(props = {}) {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <ConfirmDialog
      isOpen
      title="Delete this listing?"
      message="Its photos are deleted too."
      confirmLabel="Delete"
      {...handlers}
      {...props}
    />,
  );
  return handlers;
}

test('renders nothing while closed', () => {
  renderDialog({ isOpen: false });

  expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
});

test('confirms with the confirm button', () => {
  const { onConfirm } = renderDialog();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onConfirm).toHaveBeenCalledTimes(1);
});

test('cancels on Android Back', () => {
  const { onCancel } = renderDialog();

  fireEvent(screen.getByRole('heading'), 'requestClose');

  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('ignores Android Back while the action runs', () => {
  const { onCancel } = renderDialog({ isLoading: true });

  fireEvent(screen.getByRole('heading'), 'requestClose');

  expect(onCancel).not.toHaveBeenCalled();
});
