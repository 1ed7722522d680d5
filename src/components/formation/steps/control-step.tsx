import type { ReactElement } from 'react';

import { AddPersonRow } from '@/components/formation/people/add-person-row';
import { PersonRow } from '@/components/formation/people/person-row';
import { UnsavedPeople } from '@/components/formation/people/unsaved-people';
import { StepScreen } from '@/components/formation/wizard/step-screen';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { GroupedList } from '@/components/ui/grouped-list';
import { Section } from '@/components/ui/section';
import { describeRoles } from '@/lib/formation/labels';
import { listPeopleWithRole } from '@/lib/formation/people';
import { listProblems } from '@/lib/formation/steps';

export function ControlStep(): ReactElement {
  const { order, goToNext } = useWizard();
  const controllers = listPeopleWithRole(order, 'psc');
  const otherPeople = order.people.filter((person) => !controllers.includes(person));

  return (
    <StepScreen
      mainAction={{ disabled: listProblems(order, ['control']).length > 0, onPress: goToNext }}
    >
      <UnsavedPeople />
      {controllers.length === 0 ? (
        <Banner message="Nobody has more than 25% of the shares. Unless you add someone, we’ll state that the company has no person with significant control." />
      ) : (
        <GroupedList>
          {controllers.map((person) => (
            <PersonRow
              key={person.id}
              person={person}
              detail={person.control_descriptions.join('\n')}
            />
          ))}
        </GroupedList>
      )}
      <Section title="Anyone else?">
        <AppText variant="detail" color="textSecondary">
          Only if they can appoint or remove most directors, or direct the company in another way.
        </AppText>
        <GroupedList>
          {otherPeople.map((person) => (
            <PersonRow key={person.id} person={person} detail={describeRoles(person)} />
          ))}
          <AddPersonRow title="Add someone with control" />
        </GroupedList>
      </Section>
    </StepScreen>
  );
}
