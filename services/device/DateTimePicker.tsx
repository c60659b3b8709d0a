import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from './types';

export function DateTimePicker(props: DateTimePickerProps) {
  // Android reopens its dialog, discarding the selection, whenever a handler's identity changes.
  const propsRef = useRef(props);
  useEffect(() => {
    propsRef.current = props;
  });

  const handleDismiss = useCallback(() => propsRef.current.onClose(), []);
  const handleValueChange = useCallback((_event: unknown, value: Date) => {
    const { onChange, onClose } = propsRef.current;
    if (Platform.OS === 'android') onClose();
    onChange(value);
  }, []);

  return (
    <NativeDateTimePicker
      mode={props.mode}
      value={props.value}
      minimumDate={props.minimumDate}
      display={Platform.OS === 'ios' ? 'spinner' : 'default'}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}
