import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Status } from '@/api/generated';
import { DetailLine } from '@/components/company/detail-line';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { StatusBadge } from '@/components/ui/status-badge';
import { SPACING } from '@/constants/theme';
import { openCompany } from '@/lib/company-links';

interface CompanyItemProps {
  number: string;
  name: string;
  status: Status;
  /** Lines under the name. The status badge shares the last one. */
  details: string[];
}

/** A row that opens a company's profile. The name has the full width, whatever the status. */
export function CompanyItem({ number, name, status, details }: CompanyItemProps): ReactElement {
  return (
    <ListItem
      testID="company-item"
      title={name}
      detail={details.slice(0, -1).join('\n')}
      leading={<IconTile name={name} tone={status.tone === 'neutral' ? 'neutral' : 'accent'} />}
      trailing={null}
      onPress={() => openCompany(number)}
    >
      <View style={styles.lastLine}>
        <View style={styles.lastDetail}>
          <DetailLine text={details.at(-1)} />
        </View>
        <StatusBadge label={status.label} tone={status.tone} />
      </View>
    </ListItem>
  );
}

const styles = StyleSheet.create({
  lastLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: -3,
  },
  lastDetail: { flexGrow: 1, maxWidth: '100%', paddingVertical: 3 },
});
