import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/app-text';
import { Logo } from '@/components/ui/logo';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';

interface LockLayoutProps extends PropsWithChildren {
  title?: string;
  message?: string;
}

/** The logo, with any text under it and `children` as buttons at the bottom. */
export function LockLayout({ title, message, children }: LockLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  useAnnouncement(message);
  return (
    <ScreenLayout>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xxl }]}
      >
        <View style={styles.summary}>
          <Logo size={84} />
          <View style={styles.text}>
            {title ? (
              <AppText role="heading" variant="title" isCentered>
                {title}
              </AppText>
            ) : null}
            <AppText aria-live="polite" color="textSecondary" isCentered>
              {message}
            </AppText>
          </View>
        </View>
        <View style={styles.buttons}>{children}</View>
      </ScrollView>
    </ScreenLayout>
  );
}

// The minimum heights keep the logo still while text and buttons come and go.
const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.xl, padding: SPACING.lg },
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  text: { gap: SPACING.sm, minHeight: 104, maxWidth: 320 },
  buttons: { justifyContent: 'flex-end', gap: SPACING.md, minHeight: 112 },
});
