import { useRecyclingState } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import type { Charge } from '@/api/generated';
import { DetailLine } from '@/components/company/detail-line';
import { StatusLine } from '@/components/company/status-line';
import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { describePersonsEntitled, listChargeDates } from '@/lib/company-text';

/** The particulars can run to a screen of legal text, so they are shown on a press. */
export function ChargeItem({ charge }: { charge: Charge }): ReactElement {
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [charge.id]);
  const dates = listChargeDates(charge);
  const hasParticulars = Boolean(charge.particulars);
  return (
    <ListItem
      testID="charge-item"
      title={describePersonsEntitled(charge)}
      detail={[charge.title, ...dates.slice(0, -1)].join('\n')}
      leading={
        <IconTile
          icon={charge.status.tone === 'warning' ? 'lock-closed' : 'lock-open'}
          tone={charge.status.tone}
        />
      }
      trailing={null}
      aria-expanded={isExpanded}
      onPress={hasParticulars ? () => setIsExpanded(!isExpanded) : undefined}
    >
      <StatusLine text={dates.at(-1)} status={charge.status} />
      {isExpanded && <DetailLine text={charge.particulars} />}
      {hasParticulars && (
        <AppText variant="detailStrong" color="accent">
          {isExpanded ? 'Hide what it covers' : 'Show what it covers'}
        </AppText>
      )}
    </ListItem>
  );
}
