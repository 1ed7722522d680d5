import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FieldFrame, type FieldFrameProps } from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { PRESSED_SCALES } from '@/constants/motion';
import { RADII, SPACING } from '@/constants/theme';
import { useDeviceServices } from '@/context/device-services';
import { createThemedStyles } from '@/hooks/use-colors';
import { formatDate } from '@/lib/format';

const DATE_FORMAT = 'YYYY-MM-DD';

interface DateFieldProps extends FieldFrameProps {
  /** A calendar date, `YYYY-MM-DD`. */
  value: string | null | undefined;
  /** How long before today the picker opens while there is no `value`. */
  initialYearsAgo?: number;
  onChange: (date: string) => void;
}

/** Chooses a date up to today with the system's picker. */
export function DateField({
  value,
  initialYearsAgo = 0,
  onChange,
  ...frameProps
}: DateFieldProps): ReactElement {
  const styles = useStyles();
  const { DatePicker } = useDeviceServices().media;
  const [isOpen, setIsOpen] = useState(false);
  const { label, error } = frameProps;
  const text = value ? formatDate(value) : 'Choose a date';

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectDate(date: string): void {
    setIsOpen(false);
    onChange(date);
  }

  return (
    <FieldFrame {...frameProps}>
      <SpringPressable
        aria-label={`${label}: ${text}`}
        pressedScale={PRESSED_SCALES.row}
        onPress={openPicker}
        style={[styles.box, Boolean(error) && styles.invalid]}
      >
        <AppText color={value ? 'text' : 'textTertiary'} isTabular style={styles.text}>
          {text}
        </AppText>
        <Icon name="calendar-outline" color="textTertiary" />
      </SpringPressable>
      <DatePicker
        title={label}
        isVisible={isOpen}
        initialDate={value ?? dayjs().subtract(initialYearsAgo, 'year').format(DATE_FORMAT)}
        maximumDate={dayjs().format(DATE_FORMAT)}
        startsWithYear={initialYearsAgo > 0}
        onSelect={selectDate}
        onClose={() => setIsOpen(false)}
      />
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  text: { flex: 1, fontSize: 16 },
}));
