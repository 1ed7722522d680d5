import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { QueueSegment } from '@/api/agent-queue';
import type { QueueCounts } from '@/api/generated';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/theme';
import { formatNumber } from '@/lib/format';

const SEGMENTS: { value: QueueSegment; label: string }[] = [
  { value: 'to_review', label: 'To review' },
  { value: 'with_register', label: 'Filed' },
  { value: 'with_founder', label: 'With founder' },
];

interface QueueSegmentsProps {
  value: QueueSegment;
  counts: QueueCounts | undefined;
  onChange: (segment: QueueSegment) => void;
}

export function QueueSegments({ counts, ...controlProps }: QueueSegmentsProps): ReactElement {
  const options = SEGMENTS.map(({ value, label }) => ({
    value,
    label: counts ? `${label} ${formatNumber(counts[value])}` : label,
  }));
  return (
    <View style={styles.frame}>
      <SegmentedControl label="Queue" options={options} {...controlProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
