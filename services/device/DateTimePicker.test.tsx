import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');

const VALUE = new Date('2030-01-15T18:30:00Z');
const PICKED_VALUE = new Date('2030-01-16T18:30:00Z');

const createProps = () => ({ mode: 'date', value: VALUE, onChange: jest.fn(), onClose: jest.fn() });
const getNativeProps = () => screen.UNSAFE_getByType(NativeDateTimePicker).props;

test('reports a picked value, and closes only on Android', () => {
  const props = createProps();
  render(<DateTimePicker {...props} />);

  getNativeProps().onValueChange({}, PICKED_VALUE);

  expect(props.onChange).toHaveBeenCalledWith(PICKED_VALUE);
  expect(props.onClose).toHaveBeenCalledTimes(Platform.select({ ios: 0, android: 1 }));
});

test('closes without a change when dismissed', () => {
  const props = createProps();
  render(<DateTimePicker {...props} />);

  getNativeProps().onDismiss();

  expect(props.onClose).toHaveBeenCalledTimes(1);
  expect(props.onChange).not.toHaveBeenCalled();
});

test('keeps its native handlers across renders, and calls the latest props', () => {
  render(<DateTimePicker {...createProps()} />);
  const { onValueChange, onDismiss } = getNativeProps();
  const nextProps = createProps();

  screen.rerender(<DateTimePicker {...nextProps} />);
  onValueChange({}, PICKED_VALUE);

  expect(getNativeProps()).toMatchObject({ onValueChange, onDismiss });
  expect(nextProps.onChange).toHaveBeenCalledWith(PICKED_VALUE);
});
