import type { ReactElement } from 'react';

import { EmptyView } from '@/components/ui/empty-view';
import type { IconName } from '@/components/ui/icon';
import { useAuth } from '@/context/auth';

interface SignedOutViewProps {
  icon: IconName;
  title: string;
  message: string;
}

export function SignedOutView(props: SignedOutViewProps): ReactElement {
  const { requireSignIn } = useAuth();
  return <EmptyView {...props} action={{ label: 'Sign in', onPress: () => requireSignIn() }} />;
}
