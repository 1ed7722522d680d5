import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';

import { VisibilityTag, type Visibility } from '@/components/formation/fields/visibility-tag';
import type { AnswerForm, AnswerName } from '@/components/formation/wizard/use-answer-form';
import { FormField, type FormFieldProps } from '@/components/ui/form-field';

interface AnswerFieldProps extends FormFieldProps {
  form: AnswerForm;
  name: AnswerName;
  visibility?: Visibility;
}

/** A text answer. The return key moves to the next field, unless `returnKeyType` is `done`. */
export function AnswerField({
  form,
  name,
  visibility,
  returnKeyType = 'next',
  onChangeText,
  ...fieldProps
}: AnswerFieldProps): ReactElement {
  const { ref, value, onChange } = useController({ control: form.control, name }).field;
  const isLast = returnKeyType === 'done';
  return (
    <FormField
      ref={ref}
      value={String(value ?? '')}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      error={form.errors[name]}
      labelAccessory={visibility && <VisibilityTag visibility={visibility} />}
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType={returnKeyType}
      submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
      onSubmitEditing={isLast ? undefined : () => KeyboardController.setFocusTo('next')}
      {...fieldProps}
    />
  );
}
