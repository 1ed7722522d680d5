import { useState, type ReactElement } from 'react';

import { DeleteAccountSheet } from '@/components/account/delete-account-sheet';
import { LockToggle } from '@/components/settings/lock-toggle';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { Section } from '@/components/ui/section';
import { useAuth } from '@/context/auth';
import { useConfirmation } from '@/context/confirmation';
import { useSnackbar } from '@/context/snackbar';

export function SecuritySection(): ReactElement {
  const { user, signOut } = useAuth();
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  if (isDeletionOpen && !user) setIsDeletionOpen(false);

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'log-out-outline',
      title: 'Sign out?',
      message:
        'Alerts stop on this device, and unsent messages or edits are lost. Everything else stays in your account.',
      confirmLabel: 'Sign out',
    });
    if (!isConfirmed) return;
    await signOut().catch(() => showSnackbar({ message: "We couldn't sign you out. Try again." }));
  }

  return (
    <Section title={user ? 'Security and account' : 'Security'}>
      <GroupedList hasInsetDividers>
        <LockToggle />
        {user && (
          <ListItem
            title="Sign out"
            leading={<IconTile icon="log-out-outline" tone="neutral" />}
            onPress={confirmSignOut}
          />
        )}
        {user && (
          <ListItem
            title="Delete account"
            titleColor="error"
            leading={<IconTile icon="trash" tone="error" />}
            onPress={() => setIsDeletionOpen(true)}
          />
        )}
      </GroupedList>
      {user && (
        <DeleteAccountSheet isVisible={isDeletionOpen} onClose={() => setIsDeletionOpen(false)} />
      )}
    </Section>
  );
}
