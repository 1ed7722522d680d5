import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Filing } from '@/api/generated';
import { DetailLine } from '@/components/company/detail-line';
import { AppText } from '@/components/ui/app-text';
import { SPACING } from '@/constants/theme';
import { describeFiling } from '@/lib/company-text';

export function FilingSummary({ filing }: { filing: Filing }): ReactElement {
  return (
    <View style={styles.container}>
      <AppText variant="bodyStrong" numberOfLines={3}>
        {filing.description}
      </AppText>
      <DetailLine text={describeFiling(filing)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 2, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
