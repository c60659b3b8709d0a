import { fireEvent, render, screen } from '@testing-library/react-native';

import { SwitchRow } from '@/components/ui/SwitchRow';

test.each([true, false])('a press inverts the value %s', (value) => {
  const onChange = jest.fn();
  render(<SwitchRow label="Course alerts" value={value} onChange={onChange} />);

  fireEvent.press(screen.getByRole('switch', { name: 'Course alerts', checked: value }));

  expect(onChange).toHaveBeenCalledWith(!value);
});
