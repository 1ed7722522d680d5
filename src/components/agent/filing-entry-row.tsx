import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FilingEntry } from '@/api/generated';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SpringPressable } from '@/components/ui/spring-pressable';
import { PRESSED_SCALES } from '@/constants/motion';
import { SPACING } from '@/constants/theme';
import { useCopyText } from '@/hooks/use-copy-text';

/** Copies its value when pressed. A tick marks the value as copied until it changes. */
export function FilingEntryRow({ label, value }: FilingEntry): ReactElement {
  const copyText = useCopyText();
  const [copiedValue, setCopiedValue] = useState<string | null>(null);
  const isCopied = copiedValue === value;

  async function copyValue(): Promise<void> {
    await copyText(value, label);
    setCopiedValue(value);
  }

  return (
    <SpringPressable
      aria-label={`${isCopied ? 'Copied' : 'Copy'} ${label}: ${value}`}
      haptic="selection"
      pressedScale={PRESSED_SCALES.row}
      onPress={copyValue}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="detail" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="bodyStrong">{value}</AppText>
      </View>
      <Icon
        name={isCopied ? 'checkmark-circle' : 'copy-outline'}
        color={isCopied ? 'success' : 'accent'}
      />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
