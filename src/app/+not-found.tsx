import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { TopBar } from '@/components/navigation/top-bar';
import { EmptyView } from '@/components/ui/empty-view';
import { ScrollScreen } from '@/components/ui/scroll-screen';

export default function NotFoundScreen(): ReactElement {
  return (
    <ScrollScreen header={<TopBar />}>
      <EmptyView
        icon="compass"
        title="That link doesn't open anything"
        message="It may be mistyped or out of date."
        action={{ label: 'Search companies', icon: 'search', onPress: () => router.replace('/') }}
      />
    </ScrollScreen>
  );
}
