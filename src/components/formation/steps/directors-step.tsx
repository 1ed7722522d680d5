import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { AddPersonRow } from '@/components/formation/people/add-person-row';
import { PersonRow } from '@/components/formation/people/person-row';
import { UnsavedPeople } from '@/components/formation/people/unsaved-people';
import { StepScreen } from '@/components/formation/wizard/step-screen';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { EmptyView } from '@/components/ui/empty-view';
import { GroupedList } from '@/components/ui/grouped-list';
import { Section } from '@/components/ui/section';
import { describeRoles } from '@/lib/formation/labels';
import { listPeopleWithRole } from '@/lib/formation/people';
import { listProblems } from '@/lib/formation/steps';

export function DirectorsStep(): ReactElement {
  const { order, openPerson, goToNext } = useWizard();
  const directors = listPeopleWithRole(order, 'director');
  const otherPeople = order.people.filter((person) => !directors.includes(person));
  const mainAction =
    directors.length === 0
      ? { label: 'Add a director', onPress: () => openPerson(randomUUID()) }
      : { disabled: listProblems(order, ['directors']).length > 0, onPress: goToNext };

  return (
    <StepScreen mainAction={mainAction}>
      <UnsavedPeople />
      {directors.length === 0 ? (
        <EmptyView
          icon="person-add"
          title="No directors yet"
          message="You enter each person once, whatever roles they have."
        />
      ) : (
        <GroupedList>
          {directors.map((person) => (
            <PersonRow key={person.id} person={person} detail={describeRoles(person)} />
          ))}
          <AddPersonRow title="Add another director" />
        </GroupedList>
      )}
      {otherPeople.length > 0 && (
        <Section title="Also on this application">
          <GroupedList>
            {otherPeople.map((person) => (
              <PersonRow key={person.id} person={person} detail="Open to make them a director" />
            ))}
          </GroupedList>
        </Section>
      )}
    </StepScreen>
  );
}
