import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { VisibilityTag } from '@/components/formation/fields/visibility-tag';
import { AppText } from '@/components/ui/app-text';
import { FieldFrame } from '@/components/ui/field-frame';
import { Icon } from '@/components/ui/icon';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { PRESSED_SCALES } from '@/constants/motion';
import { RADII, SPACING } from '@/constants/theme';
import { useDeviceServices } from '@/context/device-services';
import { createThemedStyles } from '@/hooks/use-colors';
import { formatDate } from '@/lib/format';

const LABEL = 'Date of birth';
const DATE_FORMAT = 'YYYY-MM-DD';
/** The picker opens near a typical founder's birth date. */
const INITIAL_AGE = 35;

interface BirthDateFieldProps {
  value: string | null | undefined;
  error: string | undefined;
  onChange: (date: string) => void;
}

export function BirthDateField({ value, error, onChange }: BirthDateFieldProps): ReactElement {
  const styles = useStyles();
  const { DatePicker } = useDeviceServices().media;
  const [isOpen, setIsOpen] = useState(false);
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
    <FieldFrame label={LABEL} labelAccessory={<VisibilityTag visibility="partial" />} error={error}>
      <SpringPressable
        aria-label={`${LABEL}: ${text}`}
        pressedScale={PRESSED_SCALES.row}
        onPress={openPicker}
        style={[styles.box, error !== undefined && styles.invalid]}
      >
        <AppText color={value ? 'text' : 'textTertiary'} isTabular style={styles.text}>
          {text}
        </AppText>
        <Icon name="calendar-outline" color="textTertiary" />
      </SpringPressable>
      <DatePicker
        title={LABEL}
        isVisible={isOpen}
        initialDate={value ?? dayjs().subtract(INITIAL_AGE, 'year').format(DATE_FORMAT)}
        maximumDate={dayjs().format(DATE_FORMAT)}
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
