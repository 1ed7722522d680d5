import type { ReactElement } from 'react';

import type { Charge } from '@/api/generated';
import { DetailLine } from '@/components/company/detail-line';
import { StatusLine } from '@/components/company/status-line';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { listChargeDates, describePersonsEntitled } from '@/lib/company-text';

export function ChargeItem({ charge }: { charge: Charge }): ReactElement {
  return (
    <ListItem
      testID="charge-item"
      title={describePersonsEntitled(charge)}
      detail={listChargeDates(charge).join('\n')}
      leading={
        <IconTile
          icon={charge.status.tone === 'warning' ? 'lock-closed' : 'lock-open'}
          tone={charge.status.tone}
        />
      }
    >
      <DetailLine text={charge.particulars} />
      <StatusLine text={charge.title} status={charge.status} />
    </ListItem>
  );
}
