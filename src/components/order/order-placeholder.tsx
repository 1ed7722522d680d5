import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { TopBar } from '@/components/navigation/top-bar';
import { EmptyView } from '@/components/ui/empty-view';
import { ErrorView } from '@/components/ui/error-view';
import { LoadingPlaceholder } from '@/components/ui/loading-placeholder';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SignedOutView } from '@/components/ui/signed-out-view';
import { FORMATION_ACTION } from '@/lib/orders/links';

interface OrderPlaceholderProps {
  title: string;
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  headerHeight?: number;
}

/** A whole screen for an order that is loading, has failed to load or is not the user's to see. */
export function OrderPlaceholder({
  title,
  query: { error, refetch },
  headerHeight,
}: OrderPlaceholderProps): ReactElement {
  function renderContent(): ReactElement {
    if (!error) return <LoadingPlaceholder rowCount={4} headerHeight={headerHeight} />;
    if (error.status !== 404) {
      return <ErrorView title="Couldn’t load this application" error={error} onRetry={refetch} />;
    }
    return (
      <EmptyView
        icon="folder-open"
        tone="neutral"
        title="Application not found"
        message="It may have been deleted, or it isn’t available to this account."
        action={FORMATION_ACTION}
      />
    );
  }

  return <ScrollScreen header={<TopBar title={title} />}>{renderContent()}</ScrollScreen>;
}

export function SignedOutOrder({ title }: { title: string }): ReactElement {
  return (
    <ScrollScreen header={<TopBar title={title} />}>
      <SignedOutView
        icon="business"
        title="Sign in to see your application"
        message="Its progress and certificate are kept with your account."
      />
    </ScrollScreen>
  );
}
