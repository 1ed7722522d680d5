import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { SurfaceCard } from '@/components/ui/surface-card';
import { SPACING, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';

interface NoticeCardProps extends PropsWithChildren {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  /** Outlines the card in its tone, when the user has to act on it. */
  isUrgent?: boolean;
}

export function NoticeCard({
  icon,
  tone,
  title,
  message,
  isUrgent,
  children,
}: NoticeCardProps): ReactElement {
  const colors = useColors();
  return (
    <SurfaceCard aria-live="polite" style={isUrgent && { borderColor: colors[tone] }}>
      <View style={styles.row}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.text}>
          <AppText role="heading" variant="bodyStrong">
            {title}
          </AppText>
          <AppText selectable variant="detail" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
