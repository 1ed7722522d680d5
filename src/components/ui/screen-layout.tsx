import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_MAX_WIDTH } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';

export interface ScreenLayoutProps extends PropsWithChildren {
  /** A `TopBar` or `ScreenTitle`. */
  header?: ReactNode;
}

/** The page of a screen that scrolls its own content, such as a list. Others use `ScrollScreen`. */
export function ScreenLayout({ header, children }: ScreenLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.page,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={styles.column}>
        {header}
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: CONTENT_MAX_WIDTH },
}));
