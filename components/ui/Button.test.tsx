import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/ui/Button';

test('calls onPress without the press event', async () => {
  const onPress = jest.fn();
  render(<Button label="Publish" onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Publish' }));

  expect(onPress).toHaveBeenCalledWith();
});

test.each(['isDisabled', 'isLoading'])('ignores a press while %s', async (propName) => {
  const onPress = jest.fn();
  render(<Button label="Publish" onPress={onPress} {...{ [propName]: true }} />);

  await userEvent.press(screen.getByRole('button', { name: 'Publish' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('reports loading to screen readers', () => {
  render(<Button label="Publish" isLoading onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Publish' })).toBeBusy();
});
