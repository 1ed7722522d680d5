import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useWatchlist } from '@/api/watches';
import { AlertList } from '@/components/alerts/alert-list';
import { AlertsOffBanner } from '@/components/alerts/alerts-off-banner';
import { NotificationBanner } from '@/components/alerts/notification-banner';
import { EmptyView } from '@/components/ui/empty-view';
import { ErrorView } from '@/components/ui/error-view';
import { LoadingPlaceholder } from '@/components/ui/loading-placeholder';
import { SavedDataBanner } from '@/components/ui/saved-data-banner';
import { SignedOutView } from '@/components/ui/signed-out-view';
import { StateContainer } from '@/components/ui/state-container';
import { CheckDelayBanner } from '@/components/watchlist/check-delay-banner';
import { useAuth } from '@/context/auth';
import type { AlertFeed } from '@/lib/alerts/feed';

interface AlertsContentProps {
  query: UseInfiniteQueryResult<AlertFeed>;
}

export function AlertsContent({ query }: AlertsContentProps): ReactElement {
  const { user } = useAuth();
  const { data: watchlist } = useWatchlist();
  const { data: feed, dataUpdatedAt, error, refetch } = query;

  if (!user) {
    return (
      <StateContainer>
        <SignedOutView
          icon="notifications"
          title="Know when a company changes"
          message="Sign in and follow a company. Its status changes, filings and officer changes will appear here."
        />
      </StateContainer>
    );
  }
  if (!feed) {
    return (
      <StateContainer onRefresh={refetch}>
        {error ? (
          <ErrorView title="Couldn't load your alerts" error={error} onRetry={refetch} />
        ) : (
          <LoadingPlaceholder />
        )}
      </StateContainer>
    );
  }

  const hasAlertTypeOn = Object.values(user.alert_prefs).includes(true);
  const banners = (
    <>
      <SavedDataBanner
        subject="alerts"
        savedAt={dataUpdatedAt}
        error={query.isRefetchError ? error : null}
        onRetry={refetch}
      />
      {watchlist?.summary.is_behind && <CheckDelayBanner />}
      {hasAlertTypeOn ? <NotificationBanner /> : <AlertsOffBanner />}
    </>
  );
  if (feed.alerts.length === 0) {
    return (
      <StateContainer onRefresh={refetch}>
        {banners}
        <NoAlertsView isWatchlistEmpty={watchlist?.items.length === 0} />
      </StateContainer>
    );
  }
  return <AlertList query={query} banners={banners} />;
}

function NoAlertsView({ isWatchlistEmpty }: { isWatchlistEmpty: boolean }): ReactElement {
  return (
    <EmptyView
      icon="notifications"
      title="No alerts yet"
      message="When a company you follow changes status, files a document or changes its officers, you'll see it here."
      action={
        isWatchlistEmpty
          ? { label: 'Find a company', icon: 'search', onPress: () => router.navigate('/') }
          : undefined
      }
    />
  );
}
