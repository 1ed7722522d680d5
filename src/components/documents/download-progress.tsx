import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconEmblem } from '@/components/ui/icon-emblem';
import { ShimmerBlock } from '@/components/ui/shimmer-block';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';

const TRACK_HEIGHT = 6;

/** `fraction` is null until the size of the file is known. */
export function DownloadProgress({ fraction }: { fraction: number | null }): ReactElement {
  const styles = useStyles();
  const percentage = fraction === null ? undefined : Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Opening document"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      <IconEmblem icon="document-text" />
      <AppText variant="bodyStrong" isCentered isTabular>
        {percentage === undefined ? 'Opening document…' : `Opening document… ${percentage}%`}
      </AppText>
      <View style={styles.track}>
        {percentage === undefined ? (
          <ShimmerBlock height={TRACK_HEIGHT} />
        ) : (
          <View style={[styles.bar, { width: `${percentage}%` }]} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  track: {
    width: 200,
    borderRadius: RADII.pill,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  bar: { height: TRACK_HEIGHT, backgroundColor: colors.fill },
}));
