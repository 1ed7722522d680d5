import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { TextButton } from '@/components/ui/text-button';
import { MIN_TOUCH_SIZE, RADII, SPACING, type Tone } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';
import { useIsCompact } from '@/hooks/use-is-compact';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

export function Banner({ message, tone = 'accent', icon, action }: BannerProps): ReactElement {
  const colors = useColors();
  const isCompact = useIsCompact();
  useAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      role={tone === 'error' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={18} color={tone} />
      <View style={[styles.content, isCompact ? styles.stacked : styles.inline]}>
        <AppText
          variant="detailStrong"
          color={tone}
          style={[styles.message, !isCompact && styles.inlineMessage]}
        >
          {message}
        </AppText>
        {action && (
          <TextButton
            label={action.label}
            color={tone}
            onPress={action.onPress}
            style={isCompact && styles.stackedAction}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADII.control,
  },
  content: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  stacked: { alignItems: 'flex-start' },
  stackedAction: { alignItems: 'flex-start', marginTop: -SPACING.md },
  message: { paddingVertical: SPACING.md },
  inlineMessage: { flex: 1 },
});
