import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { useKeyboardState, useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';

import { renderConversation } from '@/dev/testing/renderConversation';
import { Store } from '@/lib/Store';

const KEYBOARD_HEIGHT = 336;
const mockOnRowRender = jest.fn();

jest.mock('@/app/chat/MessageRow', () => {
  const { Profiler } = jest.requireActual('react');
  const { MessageRow } = jest.requireActual('@/app/chat/MessageRow');
  return {
    MessageRow: (props: object) => (
      <Profiler id="row" onRender={mockOnRowRender}>
        <MessageRow {...props} />
      </Profiler>
    ),
  };
});

class TestKeyboard extends Store<number> {
  show() {
    this.setState(KEYBOARD_HEIGHT);
  }
}

/** Reports the keyboard as the library does, as a negative offset. */
function installKeyboard() {
  const keyboard = new TestKeyboard(0);
  (useReanimatedKeyboardAnimation as jest.Mock).mockImplementation(function useKeyboard() {
    const height = useSyncExternalStore(keyboard.subscribe, keyboard.getState);
    return { height: { get: () => 0 - height } };
  });
  (useKeyboardState as jest.Mock).mockImplementation(function useVisibility(select) {
    return select({ isVisible: useSyncExternalStore(keyboard.subscribe, keyboard.getState) > 0 });
  });
  return keyboard;
}

it('keeps the input and the latest message above the keyboard', async () => {
  const keyboard = installKeyboard();
  await renderConversation(Array.from({ length: 40 }, (_, index) => ({ body: `Text ${index}` })));
  const container = screen.getByTestId('keyboard-inset');
  expect(container).toHaveStyle({ paddingBottom: 0 });

  fireEvent(within(container).getByLabelText('Message'), 'focus');
  act(() => keyboard.show());

  // An inverted list is anchored at its first row, so that row moves up with the padding.
  const list = await within(container).findByTestId('message-list');
  expect(container).toHaveStyle({ flex: 1, paddingBottom: KEYBOARD_HEIGHT });
  expect(list).toHaveProp('inverted', true);
  expect(within(list).getAllByText(/^Text /)[0]).toHaveTextContent('Text 39');
});

it.each([
  { height: 844, fontScale: 1, summaryCount: 1 },
  { height: 667, fontScale: 1, summaryCount: 0 },
  { height: 844, fontScale: 2, summaryCount: 0 },
])(
  'shows $summaryCount listing summaries above the keyboard at height $height and font scale $fontScale',
  async ({ height, fontScale, summaryCount }) => {
    Dimensions.set({ window: { width: 390, height, scale: 2, fontScale } });
    const keyboard = installKeyboard();
    await renderConversation([{}]);

    act(() => keyboard.show());

    expect(screen.queryAllByRole('button', { name: /^View listing/ })).toHaveLength(summaryCount);
  },
);

it('renders no message row on a keystroke', async () => {
  await renderConversation([{ body: 'First' }, { body: 'Second' }]);
  await screen.findByText('First');
  expect(mockOnRowRender).toHaveBeenCalled();
  mockOnRowRender.mockClear();

  fireEvent.changeText(screen.getByLabelText('Message'), 'T');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('T');
  expect(mockOnRowRender).not.toHaveBeenCalled();
});
