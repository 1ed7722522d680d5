import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useRequestCode } from '@/api/account';
import { SignInLayout } from '@/components/account/sign-in-layout';
import { ActionButton } from '@/components/ui/action-button';
import { Banner } from '@/components/ui/banner';
import { FormField } from '@/components/ui/form-field';
import { Logo } from '@/components/ui/logo';
import { TextButton } from '@/components/ui/text-button';
import { CODE_LENGTH } from '@/lib/sign-in-code';

interface EmailStepProps {
  email: string;
  onEmailChange: (email: string) => void;
  onCodeSent: (recipient: string) => void;
}

export function EmailStep({ email, onEmailChange, onCodeSent }: EmailStepProps): ReactElement {
  const request = useRequestCode();
  const { error } = request;
  const fieldError = error?.fieldErrors.email;
  const isBlank = email.trim() === '';
  const enterCodeAction = { label: 'I have a code', onPress: () => onCodeSent(email.trim()) };

  function handleChange(text: string): void {
    if (error) request.reset();
    onEmailChange(text);
  }

  function sendCode(): void {
    if (isBlank || request.isPending) return;
    request.mutate(email, { onSuccess: (recipient) => onCodeSent(recipient.email) });
  }

  return (
    <SignInLayout
      emblem={<Logo size={72} />}
      title="Sign in to Duly"
      description="New here? The same steps create your account."
      footer={
        <>
          {error && !fieldError && (
            <Banner
              tone={error.isOffline ? 'warning' : 'error'}
              icon={error.isOffline ? 'cloud-offline' : undefined}
              message={error.message}
              action={error.code === 'too_many_codes' ? enterCodeAction : undefined}
            />
          )}
          <ActionButton
            label="Send code"
            disabled={isBlank}
            isLoading={request.isPending}
            onPress={sendCode}
          />
        </>
      }
    >
      <FormField
        label="Email address"
        hint={`We'll email you a ${CODE_LENGTH}-digit code. No password needed.`}
        placeholder="name@example.com"
        value={email}
        error={fieldError}
        onChangeText={handleChange}
        onSubmitEditing={sendCode}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        textContentType="emailAddress"
        inputMode="email"
        enterKeyHint="send"
        submitBehavior="submit"
      />
      <TextButton label="How we use your data" onPress={() => router.push('/privacy')} />
    </SignInLayout>
  );
}
