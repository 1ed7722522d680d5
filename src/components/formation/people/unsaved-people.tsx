import type { ReactNode } from 'react';

import { useWizard } from '@/components/formation/wizard/wizard-context';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { getPersonName } from '@/lib/formation/labels';
import { listUnsavedPeople } from '@/lib/formation/people';

/** Leads back to each new person whose form was left before its first save succeeded. */
export function UnsavedPeople(): ReactNode {
  const { order, pendingAnswers, openPerson } = useWizard();
  const people = listUnsavedPeople(order, pendingAnswers);
  if (people.length === 0) return null;
  return (
    <GroupedList>
      {people.map(({ id, forenames, surname }) => (
        <ListItem
          key={id}
          title={getPersonName({ full_name: [forenames, surname].join(' ').trim() })}
          detail="Not saved yet"
          leading={<IconTile icon="cloud-upload" tone="warning" isRound />}
          onPress={() => openPerson(id)}
        />
      ))}
    </GroupedList>
  );
}
