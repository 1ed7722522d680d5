import type { ReactElement } from 'react';

import type { OrderPerson, PersonChangeRequest } from '@/api/generated';
import { AnswerField } from '@/components/formation/fields/answer-field';
import { FieldGroup } from '@/components/formation/fields/field-group';
import { VisibilityTag } from '@/components/formation/fields/visibility-tag';
import type { AnswerForm } from '@/components/formation/wizard/use-answer-form';
import { ChoiceItem } from '@/components/ui/choice-item';
import { DateField } from '@/components/ui/date-field';
import { GroupedList } from '@/components/ui/grouped-list';
import { TextButton } from '@/components/ui/text-button';
import { toggleValue } from '@/lib/formation/answers';
import { ROLE_NAMES } from '@/lib/formation/labels';

const COMMON_NATIONALITY = 'British';
const TYPICAL_FOUNDER_AGE = 35;
const ROLES = [
  { role: 'director', detail: 'Runs the company' },
  { role: 'shareholder', detail: 'Owns part or all of it' },
] as const;
const CONTROL_KINDS: { key: OrderPerson['declared_control'][number]; title: string }[] = [
  { key: 'right-to-appoint-and-remove-directors', title: 'Can appoint or remove most directors' },
  { key: 'significant-influence-or-control', title: 'Has other significant influence' },
  { key: 'significant-influence-or-control-as-trust', title: 'Has influence through a trust' },
  { key: 'significant-influence-or-control-as-firm', title: 'Has influence through a firm' },
];

export interface PersonFieldsProps {
  form: AnswerForm;
  person: PersonChangeRequest;
}

export function NameFields({ form, person }: PersonFieldsProps): ReactElement {
  return (
    <FieldGroup
      title="Name"
      visibility="public"
      description="As on their passport or driving licence."
    >
      <AnswerField
        form={form}
        name="people.0.forenames"
        label="First and middle names"
        autoComplete="given-name"
      />
      <AnswerField
        form={form}
        name="people.0.surname"
        label="Last name"
        autoComplete="family-name"
      />
      {(person.roles?.includes('director') || person.former_names !== '') && (
        <AnswerField
          form={form}
          name="people.0.former_names"
          label="Former names (optional)"
          hint="Any used for business in the last 20 years."
          autoComplete="off"
        />
      )}
    </FieldGroup>
  );
}

export function PersonalFields({ form, person }: PersonFieldsProps): ReactElement {
  return (
    <FieldGroup title="Personal details">
      <DateField
        label="Date of birth"
        labelAccessory={<VisibilityTag visibility="partial" />}
        initialYearsAgo={TYPICAL_FOUNDER_AGE}
        value={person.dob}
        error={form.errors['people.0.dob']}
        onChange={(date) => form.setValue('people.0.dob', date)}
      />
      <AnswerField
        form={form}
        name="people.0.nationality"
        label="Nationality"
        visibility="public"
        autoComplete="off"
        trailing={
          !person.nationality && (
            <TextButton
              label={`Use “${COMMON_NATIONALITY}”`}
              onPress={() => form.setValue('people.0.nationality', COMMON_NATIONALITY)}
            />
          )
        }
      />
      <AnswerField
        form={form}
        name="people.0.country_of_residence"
        label="Country of residence"
        visibility="public"
        autoComplete="country"
        onChangeText={(country) => form.setValue('people.0.home_address.country', country)}
      />
    </FieldGroup>
  );
}

export function RoleFields({ form, person }: PersonFieldsProps): ReactElement {
  return (
    <FieldGroup title="Roles" visibility="public" error={form.errors['people.0.roles']}>
      <GroupedList hasInsetDividers={false}>
        {ROLES.map(({ role, detail }) => {
          const isChecked = person.roles?.includes(role) ?? false;
          return (
            <ChoiceItem
              key={role}
              role="checkbox"
              title={ROLE_NAMES[role]}
              detail={detail}
              isChecked={isChecked}
              onPress={() =>
                form.setValue('people.0.roles', toggleValue(person.roles, role, !isChecked))
              }
            />
          );
        })}
      </GroupedList>
      {person.roles?.includes('shareholder') && (
        <AnswerField
          form={form}
          name="people.0.shares_held"
          label="Number of shares"
          inputMode="numeric"
          returnKeyType="done"
        />
      )}
    </FieldGroup>
  );
}

export function ControlFields({ form, person }: PersonFieldsProps): ReactElement {
  return (
    <FieldGroup
      title="Other control"
      visibility="public"
      description="Tick any that apply. Control through shares is added for you."
    >
      <GroupedList hasInsetDividers={false}>
        {CONTROL_KINDS.map(({ key, title }) => {
          const isChecked = person.declared_control?.includes(key) ?? false;
          return (
            <ChoiceItem
              key={key}
              role="checkbox"
              title={title}
              isChecked={isChecked}
              onPress={() =>
                form.setValue(
                  'people.0.declared_control',
                  toggleValue(person.declared_control, key, !isChecked),
                )
              }
            />
          );
        })}
      </GroupedList>
    </FieldGroup>
  );
}
