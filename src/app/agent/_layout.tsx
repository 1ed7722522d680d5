import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { TopBar } from '@/components/navigation/top-bar';
import { EmptyView } from '@/components/ui/empty-view';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SignedOutView } from '@/components/ui/signed-out-view';
import { useAuth } from '@/context/auth';
import { FORMATION_ACTION } from '@/lib/orders/links';

const GUARD_TEXT = {
  icon: 'lock-closed',
  title: 'For formation agents only',
  message: 'You need an agent’s account to review applications.',
} as const;

export default function AgentLayout(): ReactElement {
  const { user } = useAuth();
  if (user?.role === 'agent') {
    return <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right' }} />;
  }
  return (
    <ScrollScreen header={<TopBar title="Agent queue" />}>
      {user ? (
        <EmptyView {...GUARD_TEXT} tone="neutral" action={FORMATION_ACTION} />
      ) : (
        <SignedOutView {...GUARD_TEXT} />
      )}
    </ScrollScreen>
  );
}
