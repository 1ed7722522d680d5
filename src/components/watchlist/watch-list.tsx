import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Watchlist } from '@/api/generated';
import { AppText } from '@/components/ui/app-text';
import { EmptyView } from '@/components/ui/empty-view';
import { GroupedRow } from '@/components/ui/grouped-row';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { SearchField } from '@/components/ui/search-field';
import { CheckDelayBanner } from '@/components/watchlist/check-delay-banner';
import { useWatchActions } from '@/components/watchlist/use-watch-actions';
import { WatchRow } from '@/components/watchlist/watch-row';
import { WatchlistSummaryCard } from '@/components/watchlist/watchlist-summary-card';
import { SPACING } from '@/constants/theme';
import { useContentPadding } from '@/hooks/use-content-padding';
import { useCurrentTime } from '@/hooks/use-current-time';
import { useIsCompact } from '@/hooks/use-is-compact';
import { filterWatches } from '@/lib/watchlist/filter';

const FILTER_LABEL = 'Filter your companies';

interface WatchListProps {
  watchlist: Watchlist;
  banner: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function WatchList({ watchlist, banner, onRefresh }: WatchListProps): ReactElement {
  const contentPadding = useContentPadding();
  const isCompact = useIsCompact();
  const now = useCurrentTime();
  const { removeWithUndo } = useWatchActions();
  const [query, setQuery] = useState('');
  const watches = filterWatches(watchlist.items, query);

  return (
    <FlashList
      data={watches}
      keyExtractor={(watch) => watch.company_number}
      renderItem={({ item: watch, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === watches.length - 1}>
          {/* The key keeps a recycled cell from inheriting another row's swipe. */}
          <WatchRow
            key={watch.company_number}
            watch={watch}
            now={now}
            onRemove={() => removeWithUndo(watch, watchlist.items.indexOf(watch))}
          />
        </GroupedRow>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {banner}
          {/* While filtering, the card gives its space to the matches above the keyboard. */}
          {query === '' && <WatchlistSummaryCard summary={watchlist.summary} now={now} />}
          {watchlist.summary.is_behind && <CheckDelayBanner />}
          <SearchField
            icon="funnel-outline"
            aria-label={FILTER_LABEL}
            placeholder={isCompact ? 'Filter' : FILTER_LABEL}
            returnKeyType="done"
            value={query}
            onChangeText={setQuery}
          />
        </View>
      }
      ListEmptyComponent={
        <EmptyView
          icon="funnel"
          tone="neutral"
          title="None of your companies match"
          message="Try another name, number or status."
        />
      }
      ListFooterComponent={
        watches.length > 0 ? (
          <AppText variant="detail" color="textTertiary" isCentered style={styles.hint}>
            Swipe a company left to remove it
          </AppText>
        ) : null
      }
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      // Anchoring the visible rows would push a row that sorts to the top out of view.
      maintainVisibleContentPosition={{ disabled: true }}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  hint: { paddingTop: SPACING.lg },
});
