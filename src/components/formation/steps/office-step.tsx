import type { ReactElement, ReactNode } from 'react';

import { usePostcodeLocation } from '@/api/formation-lookups';
import { AddressFields } from '@/components/formation/fields/address-fields';
import { AnswerField } from '@/components/formation/fields/answer-field';
import { FieldGroup } from '@/components/formation/fields/field-group';
import { IconLine } from '@/components/formation/icon-line';
import { StepScreen } from '@/components/formation/wizard/step-screen';
import { useAnswerForm, type AnswerForm } from '@/components/formation/wizard/use-answer-form';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { ChoiceItem } from '@/components/ui/choice-item';
import { FieldFrame } from '@/components/ui/field-frame';
import { GroupedList } from '@/components/ui/grouped-list';
import { JURISDICTION_NAMES } from '@/lib/formation/labels';

/** Follows the saved postcode, and offers a choice only where the postcode allows one. */
function JurisdictionField({ form }: { form: AnswerForm }): ReactNode {
  const { order } = useWizard();
  const options = usePostcodeLocation(order.office.postcode).data?.jurisdictions ?? [];
  const selected = form.values.jurisdiction ?? order.jurisdiction;
  const error = form.errors.jurisdiction;
  if (options.length === 0 || !selected) return null;
  if (options.length === 1 && !error) {
    return (
      <IconLine
        icon="location"
        color="textSecondary"
        iconColor="accent"
        text={`Registered in ${JURISDICTION_NAMES[selected]}`}
      />
    );
  }
  return (
    <FieldFrame label="Register the company in" error={error}>
      <GroupedList hasInsetDividers={false}>
        {options.map((option) => (
          <ChoiceItem
            key={option}
            role="radio"
            title={JURISDICTION_NAMES[option]}
            isChecked={option === selected}
            onPress={() => form.setValue('jurisdiction', option)}
          />
        ))}
      </GroupedList>
    </FieldFrame>
  );
}

export function OfficeStep(): ReactElement {
  const { office, registered_email } = useWizard().order;
  const form = useAnswerForm({ savedAnswers: { office, registered_email }, steps: ['office'] });
  return (
    <StepScreen mainAction={{ isLoading: form.isSubmitting, onPress: form.submit }}>
      <FieldGroup title="Registered office" visibility="public">
        <AddressFields
          form={form}
          name="office"
          onPostcodeChange={() => form.setValue('jurisdiction', undefined)}
        />
        <JurisdictionField form={form} />
      </FieldGroup>
      <AnswerField
        form={form}
        name="registered_email"
        label="Registered email"
        hint="Companies House sends reminders here."
        visibility="private"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        returnKeyType="done"
      />
    </StepScreen>
  );
}
