import { useState, type ReactElement } from 'react';

import type { OrderAddress, OrderPerson } from '@/api/generated';
import { AddressFields } from '@/components/formation/fields/address-fields';
import { FieldGroup } from '@/components/formation/fields/field-group';
import type { PersonFieldsProps } from '@/components/formation/people/person-fields';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { ChoiceItem } from '@/components/ui/choice-item';
import { GroupedList } from '@/components/ui/grouped-list';
import { ToggleItem } from '@/components/ui/toggle-item';
import { formatAddress } from '@/lib/formation/labels';

const HOME_ADDRESS = 'people.0.home_address';
const ADDRESS_FIELDS: (keyof OrderAddress)[] = ['line_1', 'line_2', 'town', 'postcode'];

interface ServiceAddressOption {
  source: OrderPerson['service_address_source'];
  title: string;
  detail?: string;
}

export function HomeAddressFields({ form, person }: PersonFieldsProps): ReactElement {
  const { office } = useWizard().order;
  const [typedAddress, setTypedAddress] = useState(person.home_address);
  const [isAtOffice, setIsAtOffice] = useState(
    () =>
      office.line_1 !== '' &&
      ADDRESS_FIELDS.every((field) => person.home_address?.[field] === office[field]),
  );
  const hasError = Object.keys(form.errors).some((name) => name.startsWith(HOME_ADDRESS));

  function toggleOffice(isOn: boolean): void {
    setIsAtOffice(isOn);
    if (isOn) setTypedAddress(person.home_address);
    form.setValue(HOME_ADDRESS, isOn ? office : typedAddress);
  }

  return (
    <FieldGroup
      title="Home address"
      visibility={isAtOffice || person.service_address_source === 'home' ? 'public' : 'private'}
    >
      <GroupedList>
        <ToggleItem
          title="Lives at the registered office"
          detail={formatAddress(office)}
          value={isAtOffice}
          onValueChange={toggleOffice}
        />
      </GroupedList>
      {(!isAtOffice || hasError) && <AddressFields form={form} name={HOME_ADDRESS} hasCountry />}
    </FieldGroup>
  );
}

export function ServiceAddressFields({ form, person }: PersonFieldsProps): ReactElement {
  const { office, package_service_address: packageAddress } = useWizard().order;
  const options: ServiceAddressOption[] = [
    { source: 'registered_office', title: 'The registered office', detail: formatAddress(office) },
    { source: 'home', title: 'Their home address', detail: 'It then appears on the register' },
    { source: 'other', title: 'Another address' },
  ];
  if (packageAddress)
    options.unshift({
      source: 'package',
      title: 'Our address, included with Pro',
      detail: formatAddress(packageAddress),
    });

  return (
    <FieldGroup
      title="Service address"
      visibility="public"
      description="Where official letters to this person go."
      error={form.errors['people.0.service_address_source']}
    >
      <GroupedList hasInsetDividers={false}>
        {options.map(({ source, ...text }) => (
          <ChoiceItem
            key={source}
            role="radio"
            {...text}
            isChecked={person.service_address_source === source}
            onPress={() => form.setValue('people.0.service_address_source', source)}
          />
        ))}
      </GroupedList>
      {person.service_address_source === 'other' && (
        <AddressFields form={form} name="people.0.service_address" hasCountry />
      )}
    </FieldGroup>
  );
}
