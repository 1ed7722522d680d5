import type { ReactElement } from 'react';

import type { Person } from '@/api/generated';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem, type ListItemProps } from '@/components/ui/list-item';
import { StatusBadge } from '@/components/ui/status-badge';
import { describeRoles, getPersonName } from '@/lib/formation/labels';
import { ID_STATUS_BADGES } from '@/lib/orders/labels';

interface PersonItemProps extends Omit<ListItemProps, 'title'> {
  person: Person;
}

export function PersonItem({ person, ...itemProps }: PersonItemProps): ReactElement {
  const name = getPersonName(person);
  return (
    <ListItem
      title={name}
      detail={describeRoles(person)}
      leading={<IconTile name={name} isRound />}
      badge={<StatusBadge {...ID_STATUS_BADGES[person.id_status]} />}
      {...itemProps}
    />
  );
}
