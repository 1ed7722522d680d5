import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AnswerField } from '@/components/formation/fields/answer-field';
import { AddPersonRow } from '@/components/formation/people/add-person-row';
import { UnsavedPeople } from '@/components/formation/people/unsaved-people';
import { OwnershipChart } from '@/components/formation/steps/ownership-chart';
import { ShareholderRow } from '@/components/formation/steps/shareholder-row';
import { StepScreen } from '@/components/formation/wizard/step-screen';
import { useAnswerForm } from '@/components/formation/wizard/use-answer-form';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { FieldError } from '@/components/ui/field-error';
import { GroupedList } from '@/components/ui/grouped-list';
import { Section } from '@/components/ui/section';
import { SurfaceCard } from '@/components/ui/surface-card';
import { SPACING } from '@/constants/theme';
import { useIsCompact } from '@/hooks/use-is-compact';
import { buildShareholding } from '@/lib/formation/answers';

function ShareholdersForm(): ReactElement {
  const { people, share_capital: capital } = useWizard().order;
  const isCompact = useIsCompact();
  const form = useAnswerForm({
    savedAnswers: {
      nominal_value: capital.nominal_pence === null ? '' : (capital.nominal_pence / 100).toFixed(2),
      people: people.map(buildShareholding),
    },
    steps: ['shareholders'],
  });
  const shareholders = (form.values.people ?? []).map(({ id }) =>
    people.find((person) => person.id === id),
  );

  return (
    <StepScreen mainAction={{ isLoading: form.isSubmitting, onPress: form.submit }}>
      <SurfaceCard style={!isCompact && styles.capitalRow}>
        <OwnershipChart shareCounts={shareholders.map((person) => person?.shares_held ?? 0)} />
        <View style={!isCompact && styles.nominalValue}>
          <AnswerField
            form={form}
            name="nominal_value"
            label="Value of each share"
            hint={`Share capital: ${capital.total_text}`}
            leading={<AppText aria-hidden>£</AppText>}
            inputMode="decimal"
            returnKeyType="done"
          />
        </View>
      </SurfaceCard>
      <Section title="Shares held">
        <UnsavedPeople />
        <GroupedList>
          {shareholders.map(
            (person, index) =>
              person && (
                <ShareholderRow key={person.id} form={form} index={index} person={person} />
              ),
          )}
          <AddPersonRow title="Add a shareholder" />
        </GroupedList>
        <FieldError message={form.errors.people} />
      </Section>
      <Banner message="Anyone with more than 25% is a person with significant control. We fill that in next." />
    </StepScreen>
  );
}

export function ShareholdersStep(): ReactElement {
  const { people } = useWizard().order;
  // The form's rows are fixed when it mounts, and a new person's save can end after that.
  return <ShareholdersForm key={people.map(({ id }) => id).join()} />;
}

const styles = StyleSheet.create({
  capitalRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  nominalValue: { flex: 1 },
});
