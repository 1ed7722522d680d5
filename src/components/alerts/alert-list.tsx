import { FlashList } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { loadNextPage } from '@/api/next-page';
import { AlertRow } from '@/components/alerts/alert-row';
import { GroupedRow } from '@/components/ui/grouped-row';
import { NextPageFooter } from '@/components/ui/next-page-footer';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { SectionLabel } from '@/components/ui/section-label';
import { SPACING } from '@/constants/theme';
import { useContentPadding } from '@/hooks/use-content-padding';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useOpenAlert } from '@/hooks/use-open-alert';
import { buildFeedRows, type AlertFeed, type FeedRow } from '@/lib/alerts/feed';

interface AlertListProps {
  query: UseInfiniteQueryResult<AlertFeed>;
  banners: ReactNode;
}

export function AlertList({ query, banners }: AlertListProps): ReactElement {
  const contentPadding = useContentPadding();
  const now = useCurrentTime();
  const openAlert = useOpenAlert();

  function renderRow(row: FeedRow): ReactElement {
    if (row.type === 'day') return <SectionLabel title={row.label} />;
    return (
      <GroupedRow isFirst={row.isFirst} isLast={row.isLast}>
        <AlertRow alert={row.alert} onPress={() => openAlert(row.alert)} />
      </GroupedRow>
    );
  }

  return (
    <FlashList
      data={buildFeedRows(query.data?.alerts ?? [], now)}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item }) => renderRow(item)}
      ListHeaderComponent={<View style={styles.banners}>{banners}</View>}
      ListFooterComponent={
        <NextPageFooter
          isLoading={query.isFetchingNextPage}
          hasFailed={query.isFetchNextPageError}
          onRetry={() => query.fetchNextPage()}
        />
      }
      onEndReached={() => loadNextPage(query)}
      refreshControl={<PullToRefresh onRefresh={query.refetch} />}
      // Anchoring the visible rows would put a new alert above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({ banners: { gap: SPACING.sm } });
