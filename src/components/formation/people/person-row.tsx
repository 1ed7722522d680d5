import type { ReactElement } from 'react';

import type { OrderPerson } from '@/api/generated';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { FieldError } from '@/components/ui/field-error';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { getPersonName } from '@/lib/formation/labels';
import { listProblems } from '@/lib/formation/steps';

/** Opens the person's form, and shows the first problem that the current step has with them. */
export function PersonRow({
  person,
  detail,
}: {
  person: OrderPerson;
  detail: string;
}): ReactElement {
  const { order, location, openPerson } = useWizard();
  const problem = listProblems(order, [location.step]).find(
    ({ person_id }) => person_id === person.id,
  );
  const name = getPersonName(person);
  return (
    <ListItem
      title={name}
      detail={detail}
      leading={<IconTile name={name} tone={problem ? 'error' : 'accent'} isRound />}
      onPress={() => openPerson(person.id)}
    >
      <FieldError message={problem?.message} />
    </ListItem>
  );
}
