import { format, isValid, parse } from 'date-fns';

import type { DateTimePickerProps } from '@/services/device/types';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const LABELS = { date: 'Date picker', time: 'Time picker' };

/** An inline control, as on iOS. It changes only the part of `value` that `mode` names. */
export function DateTimePicker({ mode, value, minimumDate, onChange }: DateTimePickerProps) {
  function handleChange(text: string) {
    const date = mode === 'date' ? text : format(value, INPUT_FORMATS.date);
    const time = mode === 'time' ? text : format(value, INPUT_FORMATS.time);
    const nextValue = parse(
      `${date} ${time}`,
      `${INPUT_FORMATS.date} ${INPUT_FORMATS.time}`,
      value,
    );
    if (isValid(nextValue)) onChange(nextValue);
  }

  return (
    <input
      key={mode}
      className="dev-picker"
      type={mode}
      aria-label={LABELS[mode]}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      min={mode === 'date' && minimumDate ? format(minimumDate, INPUT_FORMATS.date) : undefined}
      onChange={(event) => handleChange(event.target.value)}
    />
  );
}
