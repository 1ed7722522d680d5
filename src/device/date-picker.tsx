import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { ActionButton } from '@/components/ui/action-button';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ColorSchemeContext } from '@/context/color-scheme';
import type { DatePickerProps } from '@/lib/services/media';

// The picker works in instants. Fixing its zone makes the day shown independent of the device's.
const PICKER_TIME_ZONE = 'GMT';
// Given only a maximum, the Android dialog moves every date before 1970 to 1 January 1970.
const MINIMUM_DATE = '1900-01-01';

function toInstant(date: string): Date {
  return new Date(`${date}T12:00:00Z`);
}

function toCalendarDate(instant: Date): string {
  return instant.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

function AndroidDatePicker({
  initialDate,
  maximumDate,
  startsWithYear,
  isVisible,
  onSelect,
  onClose,
}: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toInstant(initialDate),
      minimumDate: toInstant(MINIMUM_DATE),
      maximumDate: toInstant(maximumDate),
      timeZoneName: PICKER_TIME_ZONE,
      startOnYearSelection: startsWithYear,
      onValueChange: (_event, instant) => onSelect(toCalendarDate(instant)),
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    if (isVisible) openDialog();
  }, [isVisible]);
  return null;
}

function IosDatePicker({
  title,
  initialDate,
  maximumDate,
  isVisible,
  onSelect,
  onClose,
}: DatePickerProps): ReactElement {
  const colorScheme = use(ColorSchemeContext);
  const [date, setDate] = useState(initialDate);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={<ActionButton label="Done" onPress={() => onSelect(date)} />}
    >
      <DateTimePicker
        testID="date-picker"
        mode="date"
        display="spinner"
        locale="en-GB"
        themeVariant={colorScheme}
        value={toInstant(date)}
        minimumDate={toInstant(MINIMUM_DATE)}
        maximumDate={toInstant(maximumDate)}
        timeZoneName={PICKER_TIME_ZONE}
        onValueChange={(_event, instant) => setDate(toCalendarDate(instant))}
        style={styles.spinner}
      />
    </BottomSheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
