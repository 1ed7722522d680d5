import type { ReactElement } from 'react';

import { useAccount } from '@/api/account';
import { ScreenTitle } from '@/components/navigation/screen-title';
import { AccountCard } from '@/components/settings/account-card';
import { AlertSection } from '@/components/settings/alert-section';
import { AppearanceSection } from '@/components/settings/appearance-section';
import { InformationSection } from '@/components/settings/information-section';
import { SecuritySection } from '@/components/settings/security-section';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { useAuth } from '@/context/auth';

export default function SettingsScreen(): ReactElement {
  const { user } = useAuth();
  const { refetch } = useAccount(user?.id);
  return (
    <ScrollScreen header={<ScreenTitle title="Settings" />} onRefresh={user ? refetch : undefined}>
      <AccountCard />
      <AppearanceSection />
      {user && <AlertSection preferences={user.alert_prefs} />}
      <SecuritySection />
      <InformationSection />
    </ScrollScreen>
  );
}
