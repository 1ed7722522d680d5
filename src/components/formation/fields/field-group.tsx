import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { VisibilityTag, type Visibility } from '@/components/formation/fields/visibility-tag';
import { AppText } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field-error';
import { SPACING } from '@/constants/theme';

interface FieldGroupProps extends PropsWithChildren {
  title: string;
  description?: string;
  visibility?: Visibility;
  error?: string;
}

export function FieldGroup({
  title,
  description,
  visibility,
  error,
  children,
}: FieldGroupProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <View>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          {visibility && <VisibilityTag visibility={visibility} />}
        </View>
        {description && (
          <AppText variant="detail" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      {children}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.md, marginTop: SPACING.sm, marginBottom: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
});
