import type { ReactElement } from 'react';

import type { Status } from '@/api/generated';
import { CompanyStatusBadge } from '@/components/company/company-status-badge';
import { DetailLine } from '@/components/company/detail-line';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { openCompany } from '@/lib/company-links';

interface CompanyItemProps {
  number: string;
  name: string;
  status: Status;
  detail: string;
  secondDetail?: string | null;
}

/** A row that opens a company's profile. */
export function CompanyItem({
  number,
  name,
  status,
  detail,
  secondDetail,
}: CompanyItemProps): ReactElement {
  return (
    <ListItem
      testID="company-item"
      title={name}
      detail={detail}
      leading={<IconTile name={name} tone={status.tone === 'neutral' ? 'neutral' : 'accent'} />}
      badge={<CompanyStatusBadge status={status} />}
      onPress={() => openCompany(number)}
    >
      <DetailLine text={secondDetail} />
    </ListItem>
  );
}
