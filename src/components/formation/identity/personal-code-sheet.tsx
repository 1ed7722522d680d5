import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import type { OrderPerson } from '@/api/generated';
import { useSavePersonalCode } from '@/api/orders';
import { useStoredText } from '@/components/formation/identity/use-stored-text';
import { ActionButton } from '@/components/ui/action-button';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { FormField } from '@/components/ui/form-field';
import { TextButton } from '@/components/ui/text-button';
import { getPersonName } from '@/lib/formation/labels';

const VERIFICATION_GUIDE_URL =
  'https://www.gov.uk/guidance/verify-your-identity-for-companies-house';

interface PersonalCodeSheetProps {
  orderId: string;
  person: Pick<OrderPerson, 'id' | 'full_name'>;
  isVisible: boolean;
  onClose: () => void;
}

export function PersonalCodeSheet({
  orderId,
  person,
  isVisible,
  onClose,
}: PersonalCodeSheetProps): ReactElement {
  const [code, setCode] = useStoredText(`personal-code.${person.id}`);
  const save = useSavePersonalCode(orderId, person.id);

  function submitCode(): void {
    save.mutate(code, {
      onSuccess: () => {
        setCode('');
        onClose();
      },
    });
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Personal code"
      description="Companies House gives each director a code of 11 characters when they verify their identity, which is free. We need it before we file, store it encrypted and never publish it."
      onClose={onClose}
      footer={
        <ActionButton
          label="Save code"
          disabled={code.trim() === ''}
          isLoading={save.isPending}
          onPress={submitCode}
        />
      }
    >
      <FormField
        label={`Code for ${getPersonName(person)}`}
        placeholder="A1B-2C3D-4E5F"
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submitCode}
        error={save.error?.message}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <TextButton
        role="link"
        label="Get a code on GOV.UK"
        variant="bodyStrong"
        onPress={() => Linking.openURL(VERIFICATION_GUIDE_URL)}
      />
    </BottomSheet>
  );
}
