import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { AgentQueue, QueueSegment } from '@/api/agent-queue';
import { loadNextPage } from '@/api/next-page';
import { QueueRow } from '@/components/agent/queue-row';
import { EmptyView } from '@/components/ui/empty-view';
import { ErrorView } from '@/components/ui/error-view';
import { GroupedRow } from '@/components/ui/grouped-row';
import type { IconName } from '@/components/ui/icon';
import { LoadingPlaceholder } from '@/components/ui/loading-placeholder';
import { NextPageFooter } from '@/components/ui/next-page-footer';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { SavedDataBanner } from '@/components/ui/saved-data-banner';
import { SectionLabel } from '@/components/ui/section-label';
import { StateContainer } from '@/components/ui/state-container';
import { useContentPadding } from '@/hooks/use-content-padding';
import { useCurrentTime } from '@/hooks/use-current-time';
import { groupItems } from '@/lib/grouped-rows';

const EMPTY_STATES: Record<QueueSegment, { icon: IconName; title: string; message: string }> = {
  to_review: {
    icon: 'checkmark-done',
    title: 'Nothing to review',
    message: 'Paid applications and founders’ messages appear here as they arrive.',
  },
  with_register: {
    icon: 'paper-plane',
    title: 'Nothing with the register',
    message: 'An application waits here from filing until you record the outcome.',
  },
  with_founder: {
    icon: 'create',
    title: 'Nothing with founders',
    message: 'An application waits here after you request changes.',
  },
};

interface QueueListProps {
  segment: QueueSegment;
  query: UseInfiniteQueryResult<AgentQueue>;
}

export function QueueList({ segment, query }: QueueListProps): ReactElement {
  const contentPadding = useContentPadding();
  const now = useCurrentTime();
  const { data: queue, error, refetch } = query;

  if (!queue || query.isPlaceholderData) {
    return (
      <StateContainer onRefresh={refetch}>
        {error ? (
          <ErrorView title="Couldn’t load the queue" error={error} onRetry={refetch} />
        ) : (
          <LoadingPlaceholder />
        )}
      </StateContainer>
    );
  }

  const banner = (
    <SavedDataBanner
      subject="the queue"
      savedAt={query.dataUpdatedAt}
      error={query.isRefetchError ? error : null}
      onRetry={refetch}
    />
  );
  if (queue.entries.length === 0) {
    return (
      <StateContainer onRefresh={refetch}>
        {banner}
        <EmptyView {...EMPTY_STATES[segment]} />
      </StateContainer>
    );
  }

  const rows = groupItems(
    queue.entries,
    (entry) => entry.id,
    (entry) => (entry.package === 'pro' ? 'Priority' : 'Oldest first'),
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={({ item: row }) => (
        <>
          {row.title && <SectionLabel title={row.title} />}
          <GroupedRow isFirst={row.isFirst} isLast={row.isLast}>
            <QueueRow entry={row.item} now={now} />
          </GroupedRow>
        </>
      )}
      ListHeaderComponent={banner}
      ListFooterComponent={
        <NextPageFooter
          isLoading={query.isFetchingNextPage}
          hasFailed={query.isFetchNextPageError}
          onRetry={() => query.fetchNextPage()}
        />
      }
      onEndReached={() => loadNextPage(query)}
      refreshControl={<PullToRefresh onRefresh={refetch} />}
      // Anchoring the visible rows would put a new Pro order above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
    />
  );
}
