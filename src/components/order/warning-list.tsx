import type { ReactNode } from 'react';

import type { ComplianceCheck } from '@/api/generated';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';

export function WarningList({ warnings }: { warnings: ComplianceCheck[] }): ReactNode {
  if (warnings.length === 0) return null;
  return (
    <GroupedList>
      {warnings.map(({ title, detail, person_id }) => (
        <ListItem
          key={`${title}-${person_id}`}
          title={title}
          detail={detail}
          leading={<IconTile icon="warning" tone="warning" />}
        />
      ))}
    </GroupedList>
  );
}
