import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

export function StatusBadge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <AppText variant="label" color={tone} isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
});
