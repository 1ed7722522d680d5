import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { SurfaceCard } from '@/components/ui/surface-card';
import { SPACING, type Tone } from '@/constants/theme';
import { useColors } from '@/hooks/use-colors';
import { useIsSingleColumn } from '@/hooks/use-is-compact';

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
  const isSingleColumn = useIsSingleColumn();
  return (
    <SurfaceCard aria-live="polite" style={isUrgent && { borderColor: colors[tone] }}>
      <View style={[styles.summary, !isSingleColumn && styles.row]}>
        <IconTile icon={icon} tone={tone} />
        <View style={[styles.text, !isSingleColumn && styles.rowText]}>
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
  summary: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  text: { gap: 2 },
  rowText: { flex: 1 },
});
