import type { ReactElement } from 'react';

import { useWatchlist } from '@/api/watches';
import { ScreenTitle } from '@/components/navigation/screen-title';
import { AppText } from '@/components/ui/app-text';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { WatchlistContent } from '@/components/watchlist/watchlist-content';
import { useMonitoringRefetch } from '@/hooks/use-monitoring-refetch';

export default function WatchlistScreen(): ReactElement {
  const query = useWatchlist();
  const { data: watchlist } = query;
  useMonitoringRefetch();

  const followCount = watchlist && watchlist.items.length > 0 && (
    <AppText variant="detail" color="textSecondary" isTabular>
      {`${watchlist.items.length} of ${watchlist.follow_limit}`}
    </AppText>
  );
  return (
    <ScreenLayout header={<ScreenTitle title="Watchlist" trailing={followCount} />}>
      <WatchlistContent query={query} />
    </ScreenLayout>
  );
}
