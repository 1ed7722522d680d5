import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="caption" color="textTertiary" style={styles.text}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACING.xs } });
