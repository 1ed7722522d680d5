import type { ReactElement } from 'react';

import type { Filing } from '@/api/generated';
import { DetailLine } from '@/components/company/detail-line';
import type { IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { openFiling } from '@/lib/company-links';
import { describeFiling } from '@/lib/company-text';

const CATEGORY_ICONS: Partial<Record<string, IconName>> = {
  accounts: 'stats-chart',
  address: 'location',
  'annual-return': 'shield-checkmark',
  capital: 'pie-chart',
  'change-of-name': 'create',
  'confirmation-statement': 'shield-checkmark',
  gazette: 'newspaper',
  incorporation: 'ribbon',
  insolvency: 'warning',
  mortgage: 'lock-closed',
  officers: 'person',
  'persons-with-significant-control': 'key',
};

export function FilingItem({
  companyNumber,
  filing,
}: {
  companyNumber: string;
  filing: Filing;
}): ReactElement {
  return (
    <ListItem
      testID="filing-item"
      title={filing.description}
      detail={describeFiling(filing)}
      leading={
        <IconTile
          icon={CATEGORY_ICONS[filing.category.key] ?? 'document-text'}
          tone={filing.is_serious ? 'error' : 'accent'}
        />
      }
      onPress={() => openFiling(companyNumber, filing.id)}
    >
      <DetailLine text={filing.details.join('\n')} />
    </ListItem>
  );
}
