import type { ReactElement } from 'react';

import type { Officer } from '@/api/generated';
import { DetailLine } from '@/components/company/detail-line';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { openOfficer } from '@/lib/company-links';
import { listTenureDates } from '@/lib/company-text';
import { joinDetails } from '@/lib/format';

export function OfficerItem({ officer }: { officer: Officer }): ReactElement {
  const officerId = officer.officer_id;
  return (
    <ListItem
      testID="officer-item"
      title={officer.name}
      detail={joinDetails([officer.role.label, officer.nationality])}
      leading={
        <IconTile
          name={officer.name}
          isRound={!officer.is_corporate}
          tone={officer.is_current ? 'accent' : 'neutral'}
        />
      }
      onPress={officerId ? () => openOfficer(officerId) : undefined}
    >
      <DetailLine text={listTenureDates(officer).join('\n')} />
    </ListItem>
  );
}
