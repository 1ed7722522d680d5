import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ORDER_LIST_KEY } from '@/api/orders';
import { PACKAGES_KEY } from '@/api/packages';
import { ApplicationList } from '@/components/formation/start/application-list';
import { PackageList } from '@/components/formation/start/package-list';
import { ScreenTitle } from '@/components/navigation/screen-title';
import { GroupedList } from '@/components/ui/grouped-list';
import { IconTile } from '@/components/ui/icon-tile';
import { ListItem } from '@/components/ui/list-item';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { useAuth } from '@/context/auth';

export default function FormationScreen(): ReactElement {
  const { user } = useAuth();
  const queryClient = useQueryClient();

  function refreshScreen(): Promise<unknown> {
    return Promise.all(
      [PACKAGES_KEY, ORDER_LIST_KEY].map((queryKey) => queryClient.invalidateQueries({ queryKey })),
    );
  }

  return (
    <ScrollScreen header={<ScreenTitle title="Form a company" />} onRefresh={refreshScreen}>
      {user?.role === 'agent' && (
        <GroupedList>
          <ListItem
            title="Agent queue"
            detail="Review and file applications"
            leading={<IconTile icon="file-tray-full" />}
            onPress={() => router.push('/agent')}
          />
        </GroupedList>
      )}
      {user && <ApplicationList />}
      <PackageList />
    </ScrollScreen>
  );
}
