import type { ReactElement } from 'react';

import type { QueueEntry } from '@/api/generated';
import { AppText } from '@/components/ui/app-text';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { StatusBadge } from '@/components/ui/status-badge';
import { formatCount } from '@/lib/format';
import { PACKAGE_NAMES } from '@/lib/formation/labels';
import { describeQueueEntry, getCompanyName, PACKAGE_TONES } from '@/lib/orders/labels';
import { openOrderScreen } from '@/lib/orders/links';

export function QueueRow({ entry, now }: { entry: QueueEntry; now: number }): ReactElement {
  const tone = PACKAGE_TONES[entry.package];
  return (
    <ListItem
      title={getCompanyName(entry)}
      detail={describeQueueEntry(entry, now)}
      leading={<IconTile name={entry.proposed_name} tone={tone} />}
      badge={<StatusBadge label={PACKAGE_NAMES[entry.package]} tone={tone} />}
      onPress={() => openOrderScreen('/agent/[id]', entry.id)}
    >
      {entry.unread_count > 0 && (
        <AppText variant="detailStrong" color="accent">
          {formatCount(entry.unread_count, 'unread message')}
        </AppText>
      )}
    </ListItem>
  );
}
