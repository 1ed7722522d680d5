import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequestCode, useVerifyCode } from '@/api/account';
import { toApiError } from '@/api/errors';
import { CodeInput } from '@/components/account/code-input';
import { SignInLayout } from '@/components/account/sign-in-layout';
import { useCountdown } from '@/components/account/use-countdown';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { FieldError } from '@/components/ui/field-error';
import { IconEmblem } from '@/components/ui/icon-emblem';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { useAuth } from '@/context/auth';
import { playHaptic } from '@/lib/haptics';
import { CODE_LENGTH } from '@/lib/sign-in-code';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const [code, setCode] = useState('');
  const verification = useVerifyCode(useAuth().startSession);
  const resend = useRequestCode();
  const { remainingSeconds, restart } = useCountdown(RESEND_DELAY_SECONDS);
  const verificationError = verification.error && toApiError(verification.error);
  const isCodeRefused = verificationError?.status === 400;

  function verifyCode(completeCode: string): void {
    if (resend.isError) resend.reset();
    verification.mutate({ email, code: completeCode }, { onError: () => playHaptic('error') });
  }

  function handleCodeChange(nextCode: string): void {
    if (verification.isPending || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verifyCode(nextCode);
    else verification.reset();
  }

  function resendCode(): void {
    verification.reset();
    resend.mutate(email, {
      onSuccess: () => {
        setCode('');
        restart();
      },
    });
  }

  return (
    <SignInLayout
      emblem={<IconEmblem icon="mail-unread" />}
      title="Check your email"
      description={
        <>
          We sent a {resend.isSuccess ? 'new' : `${CODE_LENGTH}-digit`} code to{'\n'}
          <AppText variant="bodyStrong">{email}</AppText>
        </>
      }
    >
      <CodeInput code={code} isInvalid={isCodeRefused} onChange={handleCodeChange} />
      <View style={styles.error}>
        <FieldError message={(resend.error ?? verificationError)?.message} />
      </View>
      <ActionButton
        label="Sign in"
        disabled={code.length < CODE_LENGTH || isCodeRefused}
        isLoading={verification.isPending}
        onPress={() => verifyCode(code)}
      />
      <View style={styles.links}>
        {remainingSeconds > 0 ? (
          <AppText variant="detail" color="textSecondary" isCentered isTabular>
            Send a new code in 0:{String(remainingSeconds).padStart(2, '0')}
          </AppText>
        ) : (
          <TextButton label="Send a new code" disabled={resend.isPending} onPress={resendCode} />
        )}
        <TextButton label="Change email" onPress={onChangeEmail} />
      </View>
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  error: { alignItems: 'center', minHeight: 18 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.xl,
  },
});
