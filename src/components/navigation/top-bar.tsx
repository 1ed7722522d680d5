import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { BAR_MAX_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { goBack } from '@/lib/navigation';

const DISMISS_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface TopBarProps {
  title?: string;
  dismissKind?: keyof typeof DISMISS_BUTTONS;
  onDismiss?: () => void;
  trailing?: ReactNode;
}

export function TopBar({
  title,
  dismissKind = 'back',
  onDismiss = goBack,
  trailing,
}: TopBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <IconButton {...DISMISS_BUTTONS[dismissKind]} onPress={onDismiss} />
      <View style={styles.title}>
        {title ? (
          <AppText
            role="heading"
            variant="heading"
            isCentered
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
        ) : null}
      </View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 52, paddingHorizontal: SPACING.xs },
  title: { flex: 1 },
  trailing: { flexDirection: 'row', minWidth: MIN_TOUCH_SIZE },
});
