import type { ReactElement } from 'react';

import { FieldFrame, type FieldFrameProps } from '@/components/ui/field-frame';
import { InputBox, type InputBoxProps } from '@/components/ui/input-box';

export type FormFieldProps = FieldFrameProps & Omit<InputBoxProps, 'isInvalid'>;

export function FormField({
  label,
  labelAccessory,
  hint,
  error,
  ...inputProps
}: FormFieldProps): ReactElement {
  return (
    <FieldFrame label={label} labelAccessory={labelAccessory} hint={hint} error={error}>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
    </FieldFrame>
  );
}
