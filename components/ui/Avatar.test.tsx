import { render, screen } from '@testing-library/react-native';

import { Avatar } from '@/components/ui/Avatar';

test.each([
  ['Maya O.', 'MO'],
  ['maya', 'M'],
  ['  Ana  de la Cruz ', 'AC'],
  ['𠮷田 花', '𠮷花'],
])('abbreviates "%s" as %s', (name, expectedInitials) => {
  render(<Avatar name={name} />);

  expect(screen.getByText(expectedInitials, { includeHiddenElements: true })).toBeOnTheScreen();
});
