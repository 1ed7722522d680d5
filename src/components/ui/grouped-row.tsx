import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { TILE_SIZE } from '@/components/ui/icon-tile';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';
import { useIsSingleColumn } from '@/hooks/use-is-compact';

interface GroupedRowProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
  /** Starts the divider after the row's leading tile. */
  hasInsetDivider?: boolean;
}

/** One slice of a grouped card, so that a virtualized list can draw the card row by row. */
export function GroupedRow({
  isFirst,
  isLast,
  hasInsetDivider = true,
  children,
}: GroupedRowProps): ReactElement {
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumn();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && (
        <View style={[styles.divider, hasInsetDivider && !isSingleColumn && styles.insetDivider]} />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
  divider: { height: 1, backgroundColor: colors.divider },
  insetDivider: { marginLeft: SPACING.lg + TILE_SIZE + SPACING.md },
}));
