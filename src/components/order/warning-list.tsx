import type { ReactNode } from 'react';

import type { ComplianceCheck } from '@/api/generated';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { mergeWarnings } from '@/lib/orders/labels';

export function WarningList({ warnings }: { warnings: ComplianceCheck[] }): ReactNode {
  if (warnings.length === 0) return null;
  return (
    <GroupedList>
      {mergeWarnings(warnings).map(({ title, detail }) => (
        <ListItem
          key={title}
          title={title}
          detail={detail}
          leading={<IconTile icon="warning" tone="warning" />}
        />
      ))}
    </GroupedList>
  );
}
