import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupedList } from '@/components/ui/grouped-list';
import { TILE_SIZE } from '@/components/ui/icon-tile';
import { ShimmerBlock } from '@/components/ui/shimmer-block';
import { RADII, SPACING } from '@/constants/theme';

interface LoadingPlaceholderProps {
  rowCount?: number;
  /** Adds a block of this height for the screen's gradient header. */
  headerHeight?: number;
}

export function LoadingPlaceholder({
  rowCount = 5,
  headerHeight,
}: LoadingPlaceholderProps): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.container}>
      {headerHeight !== undefined && <ShimmerBlock height={headerHeight} radius={RADII.header} />}
      <GroupedList>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <ShimmerBlock width={TILE_SIZE} height={TILE_SIZE} radius={RADII.control} />
            <View style={styles.lines}>
              <ShimmerBlock width={index % 2 === 0 ? '75%' : '60%'} height={14} />
              <ShimmerBlock width="40%" height={11} />
            </View>
          </View>
        ))}
      </GroupedList>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.sm },
});
