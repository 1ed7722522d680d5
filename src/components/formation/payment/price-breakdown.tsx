import type { ReactElement } from 'react';

import type { Price } from '@/api/generated';
import { GroupedList } from '@/components/ui/grouped-list';
import { KeyValueItem } from '@/components/ui/key-value-item';
import { formatPence } from '@/lib/format';

export function PriceBreakdown({
  packageName,
  price,
}: {
  packageName: string;
  price: Price;
}): ReactElement {
  return (
    <GroupedList hasInsetDividers={false}>
      <KeyValueItem label="Companies House fee" value={formatPence(price.fee_pence)} />
      <KeyValueItem label={`${packageName} package`} value={formatPence(price.service_pence)} />
      <KeyValueItem label="VAT on the package" value={formatPence(price.vat_pence)} />
      <KeyValueItem label="Total" value={formatPence(price.amount_pence)} valueColor="accent" />
    </GroupedList>
  );
}
