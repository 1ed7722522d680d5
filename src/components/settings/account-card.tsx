import type { ReactElement } from 'react';

import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { GradientHeader } from '@/components/ui/gradient-header';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { StatusBadge } from '@/components/ui/status-badge';
import { useAuth } from '@/context/auth';

export function AccountCard(): ReactElement {
  const { user, requireSignIn } = useAuth();

  if (!user) {
    return (
      <GradientHeader>
        <AppText role="heading" variant="title" color="onFill">
          Know when a company changes
        </AppText>
        <AppText color="onGradientSecondary">
          Sign in to follow companies, choose your alerts and form a company of your own.
        </AppText>
        <ActionButton label="Sign in" variant="gradientPrimary" onPress={() => requireSignIn()} />
      </GradientHeader>
    );
  }
  return (
    <GroupedList>
      <ListItem
        title={user.email}
        detail="Watchlist synced across your devices"
        leading={<IconTile name={user.email.charAt(0)} isRound />}
        badge={user.role === 'agent' && <StatusBadge label="Agent" tone="accent" />}
      />
    </GroupedList>
  );
}
