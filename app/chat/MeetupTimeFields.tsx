import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfToday } from 'date-fns/startOfToday';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { InputFrame } from '@/components/ui/InputFrame';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/context/ServicesContext';
import { formatTime } from '@/lib/chat/chatFormat';
import { combineDayAndTime } from '@/lib/chat/meetupTime';

type PickerMode = 'date' | 'time';

interface MeetupTimeFieldsProps {
  value: Date;
  error?: string;
  onChange(value: Date): void;
}

export function MeetupTimeFields({ value, error, onChange }: MeetupTimeFieldsProps) {
  const { DateTimePicker } = useServices();
  const [today] = useState(startOfToday);
  const [pickerMode, setPickerMode] = useState<PickerMode>();
  const closePicker = () => setPickerMode(undefined);
  const dayOptions = ['Today', 'Tomorrow', format(addDays(today, 2), 'EEE d')].map(
    (label, index) => ({ label, day: addDays(today, index) }),
  );
  const isOtherDay = !dayOptions.some(({ day }) => isSameDay(day, value));

  function togglePicker(mode: PickerMode) {
    Keyboard.dismiss();
    setPickerMode(pickerMode === mode ? undefined : mode);
  }

  function selectDay(day: Date) {
    closePicker();
    onChange(combineDayAndTime(day, value));
  }

  return (
    <>
      <Field label="Date">
        <ChipGroup role="radiogroup" label="Date">
          {dayOptions.map(({ label, day }) => (
            <Chip
              key={label}
              label={label}
              isSelected={isSameDay(day, value)}
              onPress={() => selectDay(day)}
            />
          ))}
          <Chip
            icon="calendar-outline"
            label={isOtherDay ? format(value, 'MMM d') : 'Other'}
            isSelected={isOtherDay}
            onPress={() => togglePicker('date')}
          />
        </ChipGroup>
        {pickerMode === 'date' && (
          <DateTimePicker
            mode="date"
            value={value}
            minimumDate={today}
            onChange={(day) => onChange(combineDayAndTime(day, value))}
            onClose={closePicker}
          />
        )}
      </Field>
      <Field label="Time" error={error}>
        <PressableScale
          aria-label={`Time, ${formatTime(value)}`}
          aria-expanded={pickerMode === 'time'}
          onPress={() => togglePicker('time')}
        >
          <InputFrame isFocused={pickerMode === 'time'} hasError={error !== undefined}>
            <Icon name="time-outline" color="textMuted" />
            <Text style={styles.time}>{formatTime(value)}</Text>
            <Icon name={pickerMode === 'time' ? 'chevron-up' : 'chevron-down'} color="textMuted" />
          </InputFrame>
        </PressableScale>
        {pickerMode === 'time' && (
          <DateTimePicker
            mode="time"
            value={value}
            onChange={(time) => onChange(combineDayAndTime(value, time))}
            onClose={closePicker}
          />
        )}
      </Field>
    </>
  );
}

const styles = StyleSheet.create({ time: { flex: 1 } });
