import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Watchlist } from '@/api/generated';
import { EmptyView } from '@/components/ui/empty-view';
import { ErrorView } from '@/components/ui/error-view';
import { LoadingPlaceholder } from '@/components/ui/loading-placeholder';
import { SavedDataBanner } from '@/components/ui/saved-data-banner';
import { SignedOutView } from '@/components/ui/signed-out-view';
import { StateContainer } from '@/components/ui/state-container';
import { WatchList } from '@/components/watchlist/watch-list';
import { useAuth } from '@/context/auth';

const EMPTY_TITLE = 'Follow a company to get alerts';
const SUMMARY_CARD_HEIGHT = 156;

export function WatchlistContent({ query }: { query: UseQueryResult<Watchlist> }): ReactElement {
  const { user } = useAuth();
  const { data: watchlist, dataUpdatedAt, error, refetch } = query;

  if (!user) {
    return (
      <StateContainer>
        <SignedOutView
          icon="bookmark"
          title={EMPTY_TITLE}
          message="Sign in to keep an eye on partners, customers and competitors from any device."
        />
      </StateContainer>
    );
  }
  if (!watchlist) {
    return (
      <StateContainer onRefresh={refetch}>
        {error ? (
          <ErrorView title="Couldn't load your watchlist" error={error} onRetry={refetch} />
        ) : (
          <LoadingPlaceholder headerHeight={SUMMARY_CARD_HEIGHT} />
        )}
      </StateContainer>
    );
  }

  const banner = (
    <SavedDataBanner subject="the list" savedAt={dataUpdatedAt} error={error} onRetry={refetch} />
  );
  if (watchlist.items.length === 0) {
    return (
      <StateContainer onRefresh={refetch}>
        {banner}
        <EmptyView
          icon="bookmark"
          title={EMPTY_TITLE}
          message="We'll tell you when its status changes, it files a document, or an officer joins or leaves."
          action={{ label: 'Find a company', icon: 'search', onPress: () => router.navigate('/') }}
        />
      </StateContainer>
    );
  }
  return <WatchList watchlist={watchlist} banner={banner} onRefresh={refetch} />;
}
