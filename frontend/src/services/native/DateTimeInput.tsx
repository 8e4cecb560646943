import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { Chip } from '../../components/Chip';
import { useLook } from '../../theme/theme';
import type { DateTimeInputProps } from '../services';

export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactNode {
  const { dark } = useLook();
  const picker = { mode, value, onValueChange: (_event: unknown, date: Date) => onChange(date) };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        themeVariant={dark ? 'dark' : 'light'}
      />
    );
  }
  const shown = format(value, mode === 'date' ? 'EEE, MMM d, yyyy' : 'h:mm aaa');
  return (
    <Chip
      label={shown}
      aria-label={`${label}: ${shown}`}
      icon="chevron-down"
      onPress={() => DateTimePickerAndroid.open(picker)}
    />
  );
}
