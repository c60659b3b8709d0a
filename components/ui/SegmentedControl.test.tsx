import { fireEvent, render, screen } from '@testing-library/react-native';

import { SegmentedControl } from '@/components/ui/SegmentedControl';

const OPTIONS = [
  { value: 'like_new', label: 'Like new' },
  { value: 'good', label: 'Good' },
];

test('checks only the option that has the value', () => {
  render(
    <SegmentedControl label="Condition" options={OPTIONS} value="good" onChange={jest.fn()} />,
  );

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Good');
});

test('reports the value of the pressed option', () => {
  const onChange = jest.fn();
  render(<SegmentedControl label="Condition" options={OPTIONS} value={null} onChange={onChange} />);

  fireEvent.press(screen.getByRole('radio', { name: 'Like new' }));

  expect(onChange).toHaveBeenCalledWith('like_new');
});
