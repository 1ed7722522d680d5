import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { SurfaceCard } from '@/components/ui/surface-card';
import { RADII, SPACING, type Tone } from '@/constants/theme';
import { createThemedStyles, useColors } from '@/hooks/use-colors';
import { useCurrentTime } from '@/hooks/use-current-time';
import {
  buildTimelineSteps,
  type StepStatus,
  type TimelineOrder,
  type TimelineStep,
} from '@/lib/orders/timeline';

const MARKER_SIZE = 28;

const MARKERS: Record<StepStatus, { icon: IconName; tone: Tone; label: string }> = {
  done: { icon: 'checkmark', tone: 'success', label: 'Done' },
  current: { icon: 'time', tone: 'accent', label: 'In progress' },
  blocked: { icon: 'alert', tone: 'warning', label: 'Waiting' },
  failed: { icon: 'close', tone: 'error', label: 'Ended' },
  cancelled: { icon: 'close', tone: 'neutral', label: 'Ended' },
  interrupted: { icon: 'remove', tone: 'neutral', label: 'Not finished' },
  upcoming: { icon: 'ellipse-outline', tone: 'neutral', label: 'To come' },
};

function StepRow({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { title, detail, status, reason } = step;
  const { icon, tone, label } = MARKERS[status];
  return (
    <View
      accessible
      role="listitem"
      aria-label={[`${label}: ${title}`, detail, reason].filter(Boolean).join('. ')}
      style={styles.row}
    >
      <View style={styles.rail}>
        <View style={[styles.marker, { backgroundColor: colors[`${tone}Tint`] }]}>
          <Icon name={icon} size={16} color={tone} />
        </View>
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isLast && styles.spacedText]}>
        <AppText variant="bodyStrong" color={status === 'upcoming' ? 'textTertiary' : 'text'}>
          {title}
        </AppText>
        <AppText variant="detail" color={status === 'upcoming' ? 'textTertiary' : 'textSecondary'}>
          {detail}
        </AppText>
        {reason ? (
          <AppText variant="detail" color="textSecondary" style={styles.reason}>
            {reason}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}

export function OrderTimeline({ order }: { order: TimelineOrder }): ReactElement {
  const styles = useStyles();
  const steps = buildTimelineSteps(order, useCurrentTime());
  return (
    <SurfaceCard role="list" aria-label="Timeline" style={styles.card}>
      {steps.map((step, index) => (
        <StepRow key={index} step={step} isLast={index === steps.length - 1} />
      ))}
    </SurfaceCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 0 },
  row: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: { flex: 1, width: 2, marginVertical: 3, backgroundColor: colors.divider },
  text: { flex: 1, gap: 2, paddingTop: 3 },
  spacedText: { paddingBottom: SPACING.lg },
  reason: {
    marginTop: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
}));
