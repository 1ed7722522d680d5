import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel, type SectionLabelProps } from '@/components/ui/section-label';
import { SPACING } from '@/constants/theme';

/** A labelled block of a scrolling screen. */
export function Section({
  children,
  ...labelProps
}: PropsWithChildren<SectionLabelProps>): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel {...labelProps} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  // The label's touch height already separates it from the block above.
  section: { marginTop: -SPACING.sm },
  content: { gap: SPACING.md },
});
