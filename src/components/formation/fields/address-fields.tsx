import type { ReactElement } from 'react';

import { AnswerField } from '@/components/formation/fields/answer-field';
import type { AnswerForm } from '@/components/formation/wizard/use-answer-form';

interface AddressFieldsProps {
  form: AnswerForm;
  name: 'office' | `people.0.${'home_address' | 'service_address'}`;
  hasCountry?: boolean;
  onPostcodeChange?: () => void;
}

/** Avoids the hints `address-line1` and `address-line2`, which Android fills with county and town. */
export function AddressFields({
  form,
  name,
  hasCountry,
  onPostcodeChange,
}: AddressFieldsProps): ReactElement {
  return (
    <>
      <AnswerField
        form={form}
        name={`${name}.line_1`}
        label="Building and street"
        autoComplete="street-address"
        textContentType="streetAddressLine1"
      />
      <AnswerField
        form={form}
        name={`${name}.line_2`}
        label="Address line 2 (optional)"
        autoComplete="postal-address-extended"
        textContentType="streetAddressLine2"
      />
      <AnswerField
        form={form}
        name={`${name}.town`}
        label="Town or city"
        autoComplete="postal-address-locality"
        textContentType="addressCity"
      />
      <AnswerField
        form={form}
        name={`${name}.postcode`}
        label="Postcode"
        autoCapitalize="characters"
        autoComplete="postal-code"
        onChangeText={onPostcodeChange}
      />
      {hasCountry && (
        <AnswerField form={form} name={`${name}.country`} label="Country" autoComplete="country" />
      )}
    </>
  );
}
