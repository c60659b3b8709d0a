import { render, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { SubmitError } from '@/components/ui/SubmitError';

test('leaves the space above an open keyboard to the form', () => {
  jest.mocked(useKeyboardState).mockImplementationOnce((select) => select({ isVisible: true }));

  render(<SubmitError message="Not published" />);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
