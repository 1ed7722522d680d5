import { useState, type ReactElement } from 'react';

import {
  HomeAddressFields,
  ServiceAddressFields,
} from '@/components/formation/people/person-address-fields';
import {
  ControlFields,
  NameFields,
  PersonalFields,
  RoleFields,
} from '@/components/formation/people/person-fields';
import { RemovePersonButton } from '@/components/formation/people/remove-person-button';
import { HelpButton } from '@/components/formation/wizard/help-button';
import { SaveFailureBanner } from '@/components/formation/wizard/save-failure-banner';
import { StepProgress } from '@/components/formation/wizard/step-progress';
import { useAnswerForm } from '@/components/formation/wizard/use-answer-form';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { TopBar } from '@/components/navigation/top-bar';
import { ActionButton } from '@/components/ui/action-button';
import { Banner } from '@/components/ui/banner';
import { FieldError } from '@/components/ui/field-error';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { formatCount } from '@/lib/format';
import { findPendingAnswers } from '@/lib/formation/answer-queue';
import { buildNewPersonAnswers, buildPersonAnswers } from '@/lib/formation/answers';
import type { Step } from '@/lib/formation/steps';

const NEW_PERSON_TITLES: Partial<Record<Step, string>> = {
  directors: 'Add a director',
  shareholders: 'Add a shareholder',
};

/** One form for all of a person's roles. It asks only for what those roles need. */
export function PersonEditor({ personId }: { personId: string }): ReactElement {
  const { order, location, pendingAnswers, goToPrevious } = useWizard();
  const savedPerson = order.people.find(({ id }) => id === personId);
  const [isNew] = useState(!savedPerson);
  const savedAnswers = savedPerson
    ? buildPersonAnswers(savedPerson)
    : buildNewPersonAnswers(order, personId, location.step);
  const form = useAnswerForm({
    savedAnswers: { people: [savedAnswers] },
    steps: ['directors', 'shareholders', 'control'],
    personId,
  });

  const person = form.values.people?.[0] ?? savedAnswers;
  const fieldProps = { form, person };
  const hasDeclaredControl = Boolean(person.declared_control?.length);
  const needsPersonalDetails = Boolean(
    person.roles?.includes('director') || savedPerson?.roles.includes('psc') || hasDeclaredControl,
  );
  const errorCount = Object.keys(form.errors).length;
  const title = isNew ? (NEW_PERSON_TITLES[location.step] ?? 'Add a person') : 'Edit person';

  const header = (
    <>
      <TopBar title={title} onDismiss={goToPrevious} trailing={<HelpButton />} />
      <StepProgress />
    </>
  );
  const footer = (
    <>
      <SaveFailureBanner />
      {errorCount > 0 && (
        <FieldError
          message={`${formatCount(errorCount, 'answer needs', 'answers need')} your attention.`}
        />
      )}
      <ActionButton label="Save person" isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );

  return (
    <ScrollScreen header={header} footer={footer}>
      {savedPerson?.id_status === 'failed' && (
        <Banner tone="error" message={savedPerson.id_failure_reason} />
      )}
      {savedPerson?.id_status === 'verified' && (
        <Banner message="This person is verified. If you change their details, your agent checks them again." />
      )}
      {(location.step === 'control' || hasDeclaredControl) && <ControlFields {...fieldProps} />}
      <NameFields {...fieldProps} />
      <RoleFields {...fieldProps} />
      {needsPersonalDetails && <PersonalFields {...fieldProps} />}
      {needsPersonalDetails && <HomeAddressFields {...fieldProps} />}
      <ServiceAddressFields {...fieldProps} />
      {!needsPersonalDetails && person.service_address_source === 'home' && (
        <HomeAddressFields {...fieldProps} />
      )}
      {(savedPerson || findPendingAnswers(pendingAnswers, location)) && (
        <RemovePersonButton personId={personId} />
      )}
    </ScrollScreen>
  );
}
