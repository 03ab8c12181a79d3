import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { getLocale } from '../../i18n/locale';
import { formatDate } from '../../lib/format/dates';
import { useTheme } from '../../styles/theme';
import { Button } from './Button';
import type { DateTimeInputProps } from './dateTimeInputProps';

export function DateTimeInput({ label, mode, value, onChange }: DateTimeInputProps) {
  const { colours } = useTheme();
  const isDate = mode === 'date';
  // The picker runs in UTC, so that the device's time zone cannot shift the wall-clock value.
  const pickerProps = {
    mode,
    timeZoneName: 'UTC',
    value: new Date(isDate ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`),
    onValueChange(_event: unknown, selected: Date) {
      const isoString = selected.toISOString();
      onChange(isDate ? isoString.slice(0, 10) : isoString.slice(11, 16));
    },
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        accessibilityLabel={label}
        display="compact"
        locale={getLocale()}
        accentColor={colours.primary}
        style={{ alignSelf: 'flex-start' }}
      />
    );
  }
  return (
    <Button
      variant="secondary"
      icon={isDate ? 'calendar-outline' : 'clock-outline'}
      label={isDate ? formatDate(`${value}T12:00:00`) : value}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
    />
  );
}
