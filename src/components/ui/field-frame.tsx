import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field-error';
import { SPACING } from '@/constants/theme';

export interface FieldFrameProps {
  label: string;
  labelAccessory?: ReactNode;
  hint?: string;
  error?: string | null;
}

/** The label above a form control, and its error or hint below. */
export function FieldFrame({
  label,
  labelAccessory,
  hint,
  error,
  children,
}: PropsWithChildren<FieldFrameProps>): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={styles.labelRow}>
        <AppText variant="detailStrong" color="textSecondary" style={styles.label}>
          {label}
        </AppText>
        {labelAccessory}
      </View>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="detail" color="textTertiary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { flexShrink: 1 },
});
