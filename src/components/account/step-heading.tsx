import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';

interface StepHeadingProps extends PropsWithChildren {
  emblem: ReactNode;
  title: string;
}

export function StepHeading({ emblem, title, children }: StepHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.emblem}>{emblem}</View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, paddingBottom: SPACING.md },
  emblem: { height: 104, alignItems: 'center', justifyContent: 'center' },
});
