import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { SpringPressable, type SpringPressableProps } from '@/components/ui/spring-pressable';
import { PRESSED_SCALES } from '@/constants/motion';
import { SPACING, type ColorName } from '@/constants/theme';
import { useIsCompact, useIsSingleColumn } from '@/hooks/use-is-compact';

export interface ListItemProps extends Omit<SpringPressableProps, 'style'> {
  title: string;
  titleColor?: ColorName;
  detail?: string;
  leading?: ReactNode;
  /** Sits at the end of the row, or under the text when space is short. */
  badge?: ReactNode;
  /** Sits at the end of the row. A pressable row with no badge defaults to a chevron. */
  trailing?: ReactNode;
  /** Further lines under `detail`. */
  children?: ReactNode;
}

export function ListItem({
  title,
  titleColor,
  detail,
  leading,
  badge,
  trailing,
  children,
  ...pressableProps
}: ListItemProps): ReactElement {
  const isCompact = useIsCompact();
  const isSingleColumn = useIsSingleColumn();
  const hasChevron = Boolean(pressableProps.onPress) && !badge && trailing === undefined;
  const content = (
    <>
      {!isSingleColumn && leading}
      <View style={styles.text}>
        {isSingleColumn && leading}
        <AppText variant="bodyStrong" color={titleColor}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="detail" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
        {children}
        {badge && isCompact ? <View style={styles.stackedBadge}>{badge}</View> : null}
      </View>
      {badge && !isCompact ? <View style={styles.badge}>{badge}</View> : null}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textTertiary" />}
    </>
  );

  if (!pressableProps.onPress) {
    return (
      <View testID={pressableProps.testID} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <SpringPressable pressedScale={PRESSED_SCALES.row} {...pressableProps} style={styles.row}>
      {content}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
  badge: { maxWidth: '36%' },
  stackedBadge: { marginTop: SPACING.xs },
});
