import { render, screen } from '@testing-library/react-native';

import { Chip } from '@/components/ui/Chip';

test('a selectable chip is a radio button', () => {
  render(<Chip label="CHM 113" isSelected onPress={jest.fn()} />);

  expect(screen.getByRole('radio', { name: 'CHM 113' })).toBeChecked();
});

test('a removable chip is a button that names the removal', () => {
  render(<Chip label="CHM 113" isSelected isRemovable onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Remove CHM 113' })).toBeOnTheScreen();
});
