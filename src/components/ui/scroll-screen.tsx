import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { ScreenLayout, type ScreenLayoutProps } from '@/components/ui/screen-layout';
import { SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';
import { useContentPadding } from '@/hooks/use-content-padding';

/** Room under the focused field for its error message. */
const FIELD_CLEARANCE = 48;

interface ScrollScreenProps extends ScreenLayoutProps {
  /** The screen's main buttons, which stay above the keyboard. */
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

export function ScrollScreen({
  header,
  footer,
  onRefresh,
  children,
}: ScrollScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const contentPadding = useContentPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <ScreenLayout header={header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={[styles.content, contentPadding]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height - insets.bottom)}
            style={[styles.footer, { paddingBottom: SPACING.md + insets.bottom }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </ScreenLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1, gap: SPACING.md },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
