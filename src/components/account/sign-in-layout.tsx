import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TopBar } from '@/components/navigation/top-bar';
import { AppText } from '@/components/ui/app-text';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SPACING } from '@/constants/theme';
import { goBack } from '@/lib/navigation';

interface SignInLayoutProps extends PropsWithChildren {
  emblem: ReactNode;
  title: string;
  description: ReactNode;
  footer?: ReactNode;
}

export function SignInLayout({
  emblem,
  title,
  description,
  footer,
  children,
}: SignInLayoutProps): ReactElement {
  return (
    <ScrollScreen
      header={<TopBar dismissKind="close" onDismiss={() => goBack()} />}
      footer={footer}
    >
      <View style={styles.heading}>
        <View style={styles.emblem}>{emblem}</View>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {description}
        </AppText>
      </View>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingBottom: SPACING.md },
  emblem: { height: 104, marginBottom: SPACING.xs, alignItems: 'center', justifyContent: 'center' },
});
