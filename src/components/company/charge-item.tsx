import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Charge } from '@/api/generated';
import { DetailLine } from '@/components/company/detail-line';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { StatusBadge } from '@/components/ui/status-badge';
import { SPACING } from '@/constants/theme';
import { describeChargeDates, describePersonsEntitled } from '@/lib/company-text';

export function ChargeItem({ charge }: { charge: Charge }): ReactElement {
  return (
    <ListItem
      testID="charge-item"
      title={describePersonsEntitled(charge)}
      detail={describeChargeDates(charge)}
      leading={
        <IconTile
          icon={charge.status.tone === 'warning' ? 'lock-closed' : 'lock-open'}
          tone={charge.status.tone}
        />
      }
    >
      <DetailLine text={charge.title} />
      <DetailLine text={charge.particulars} />
      <View style={styles.badge}>
        <StatusBadge label={charge.status.label} tone={charge.status.tone} />
      </View>
    </ListItem>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: SPACING.xs } });
