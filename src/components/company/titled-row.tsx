import type { PropsWithChildren, ReactElement } from 'react';

import { GroupedRow } from '@/components/ui/grouped-row';
import { SectionLabel } from '@/components/ui/section-label';
import type { GroupedItem } from '@/lib/grouped-rows';

/** One row of a virtualized list of cards, under its group's title if it is the first. */
export function TitledRow({
  row,
  children,
}: PropsWithChildren<{ row: GroupedItem<unknown> }>): ReactElement {
  return (
    <>
      {row.title ? <SectionLabel title={row.title} /> : null}
      <GroupedRow isFirst={row.isFirst} isLast={row.isLast}>
        {children}
      </GroupedRow>
    </>
  );
}
