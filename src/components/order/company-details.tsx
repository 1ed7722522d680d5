import type { ReactElement } from 'react';

import type { AgentOrder, Order } from '@/api/generated';
import { GroupedList } from '@/components/ui/grouped-list';
import { KeyValueItem } from '@/components/ui/key-value-item';
import { listActivityEntries, listOfficeEntries, listShareEntries } from '@/lib/orders/summary';

export function CompanyDetails({ order }: { order: Order | AgentOrder }): ReactElement {
  const entries = [
    ...listOfficeEntries(order),
    ...listShareEntries(order),
    ...listActivityEntries(order).map(({ label, value }) => ({ label: `SIC ${label}`, value })),
  ];
  return (
    <GroupedList hasInsetDividers={false}>
      {entries.map((entry) => (
        <KeyValueItem key={entry.label} {...entry} />
      ))}
    </GroupedList>
  );
}
