import { useEffect, useState, type ReactElement } from 'react';

import { CodeStep } from '@/components/account/code-step';
import { EmailStep } from '@/components/account/email-step';
import { TopBar } from '@/components/navigation/top-bar';
import { ScrollScreen } from '@/components/ui/scroll-screen';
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

  return (
    <ScrollScreen header={<TopBar dismissKind="close" onDismiss={() => goBack()} />}>
      {recipient === null ? (
        <EmailStep email={email} onEmailChange={setEmail} onCodeSent={setRecipient} />
      ) : (
        <CodeStep email={recipient} onChangeEmail={() => setRecipient(null)} />
      )}
    </ScrollScreen>
  );
}
