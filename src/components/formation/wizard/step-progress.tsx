import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SaveStatus } from '@/components/formation/wizard/save-status';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { AppText } from '@/components/ui/app-text';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/use-colors';
import { listSteps } from '@/lib/formation/steps';

export function StepProgress(): ReactElement {
  const styles = useStyles();
  const { order, location } = useWizard();
  const steps = listSteps(order);
  const currentIndex = steps.indexOf(location.step);
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.track}>
        {steps.map((step, index) => (
          <View key={step} style={[styles.segment, index <= currentIndex && styles.reached]} />
        ))}
      </View>
      <View style={styles.statusRow}>
        <AppText variant="detail" color="textSecondary" isTabular>
          Step {currentIndex + 1} of {steps.length}
        </AppText>
        <SaveStatus />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: 10, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  track: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 4, borderRadius: RADII.pill, backgroundColor: colors.divider },
  reached: { backgroundColor: colors.fill },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
