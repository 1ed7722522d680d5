import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Alert } from '@/api/generated';
import { AppText } from '@/components/ui/app-text';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';
import { formatTime } from '@/lib/format';

const KIND_STYLES: Record<Alert['kind'], { icon: IconName; tone: Tone }> = {
  status_change: { icon: 'pulse', tone: 'accent' },
  new_filing: { icon: 'document-text', tone: 'accent' },
  officer_appointed: { icon: 'person-add', tone: 'success' },
  officer_resigned: { icon: 'person-remove', tone: 'warning' },
};

const CRITICAL_STYLE = { icon: 'warning', tone: 'error' } as const;
const CRITICAL_LABEL = 'Serious';

export function AlertRow({ alert, onPress }: { alert: Alert; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const isCritical = alert.severity === 'critical';
  const { icon, tone } = isCritical ? CRITICAL_STYLE : KIND_STYLES[alert.kind];
  const isUnread = alert.read_at === null;
  const time = formatTime(alert.detected_at);
  const flags = [isUnread && 'Unread', isCritical && CRITICAL_LABEL].filter(Boolean);

  return (
    <ListItem
      aria-label={[...flags, alert.company_name, alert.summary, time].join(', ')}
      title={alert.company_name}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={<View style={[styles.dot, isUnread && styles.unreadDot]} />}
      onPress={onPress}
    >
      <AppText variant="detail" color={isUnread ? 'text' : 'textSecondary'}>
        {alert.summary}
      </AppText>
      <View style={styles.footer}>
        <AppText variant="detail" color="textTertiary" isTabular>
          {time}
        </AppText>
        {isCritical && (
          <AppText variant="detailStrong" color="error">
            {CRITICAL_LABEL}
          </AppText>
        )}
      </View>
    </ListItem>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  // A read row keeps the dot's space, so that its text does not reflow.
  dot: { width: 9, height: 9, borderRadius: RADII.pill },
  unreadDot: { backgroundColor: colors.accent },
}));
