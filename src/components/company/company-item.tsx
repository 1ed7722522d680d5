import type { ReactElement } from 'react';

import type { Status } from '@/api/generated';
import { StatusLine } from '@/components/company/status-line';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { openCompany } from '@/lib/company-links';

interface CompanyItemProps {
  number: string;
  name: string;
  status: Status;
  /** Lines under the name, of which absent ones are left out. The status badge shares the last one. */
  details: (string | null)[];
}

/** A row that opens a company's profile. */
export function CompanyItem({ number, name, status, details }: CompanyItemProps): ReactElement {
  const lines = details.filter((line) => line !== null);
  return (
    <ListItem
      testID="company-item"
      title={name}
      detail={lines.slice(0, -1).join('\n')}
      leading={<IconTile name={name} tone={status.tone === 'neutral' ? 'neutral' : 'accent'} />}
      trailing={null}
      onPress={() => openCompany(number)}
    >
      <StatusLine text={lines.at(-1)} status={status} />
    </ListItem>
  );
}
