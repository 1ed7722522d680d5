import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Status } from '@/api/generated';
import { DetailLine } from '@/components/company/detail-line';
import { StatusBadge } from '@/components/ui/status-badge';
import { SPACING } from '@/constants/theme';

/** A row's last line of detail with a status badge, which leaves the title the full width. */
export function StatusLine({
  text,
  status,
}: {
  text: string | undefined;
  status: Pick<Status, 'label' | 'tone'>;
}): ReactElement {
  return (
    <View style={styles.line}>
      <View style={styles.text}>
        <DetailLine text={text} />
      </View>
      <StatusBadge label={status.label} tone={status.tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: -1,
  },
  text: { flexGrow: 1, maxWidth: '100%', paddingVertical: 3 },
});
