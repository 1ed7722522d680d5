import { useEffect, useState, type ReactElement } from 'react';

import { CodeStep } from '@/components/account/code-step';
import { EmailStep } from '@/components/account/email-step';
import { useAuth } from '@/context/auth';
import { goBack } from '@/lib/navigation';

export default function SignInScreen(): ReactElement {
  const { user, takePendingAction } = useAuth();
  const [pendingAction] = useState(takePendingAction);
  const [email, setEmail] = useState('');
  const [recipient, setRecipient] = useState<string | null>(null);
  const isSignedIn = user !== null;

  useEffect(() => {
    if (!isSignedIn) return;
    goBack();
    pendingAction?.();
  }, [isSignedIn, pendingAction]);

  if (recipient === null) {
    return <EmailStep email={email} onEmailChange={setEmail} onCodeSent={setRecipient} />;
  }
  return <CodeStep email={recipient} onChangeEmail={() => setRecipient(null)} />;
}
