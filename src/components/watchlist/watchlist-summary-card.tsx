import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { WatchlistSummary } from '@/api/generated';
import { AppText } from '@/components/ui/app-text';
import { GradientHeader } from '@/components/ui/gradient-header';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';
import { describeLastCheck, describeWeek } from '@/lib/watchlist/text';

interface WatchlistSummaryCardProps {
  summary: WatchlistSummary;
  now: number;
}

export function WatchlistSummaryCard({ summary, now }: WatchlistSummaryCardProps): ReactElement {
  const styles = useStyles();
  return (
    <GradientHeader>
      <View accessible>
        <AppText variant="detail" color="onGradientSecondary">
          Last 7 days
        </AppText>
        <AppText variant="title" color="onFill">
          {describeWeek(summary)}
        </AppText>
      </View>
      <View style={styles.tiles}>
        <SummaryTile label="Need attention" value={String(summary.attention_count || 'None')} />
        <SummaryTile label="Last checked" value={describeLastCheck(summary, now)} />
      </View>
    </GradientHeader>
  );
}

function SummaryTile({ label, value }: { label: string; value: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.tile}>
      <AppText variant="caption" color="onGradientSecondary">
        {label}
      </AppText>
      <AppText variant="heading" color="onFill" isTabular>
        {value}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '45%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.onGradientTint,
  },
}));
