import { FlashList } from '@shopify/flash-list';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { defineSearch, findLastSavedSearch } from '@/api/companies';
import { usePagedResource } from '@/api/paged-resource';
import { CompanyItem } from '@/components/company/company-item';
import { PagedListFooter } from '@/components/company/paged-list-footer';
import { RegisterDataBanner } from '@/components/company/register-data-banner';
import { TitledRow } from '@/components/company/titled-row';
import { Banner } from '@/components/ui/banner';
import { EmptyView } from '@/components/ui/empty-view';
import { ErrorView } from '@/components/ui/error-view';
import { LoadingPlaceholder } from '@/components/ui/loading-placeholder';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { SPACING } from '@/constants/theme';
import { useContentPadding } from '@/hooks/use-content-padding';
import { formatUnbrokenDate } from '@/lib/company-text';
import { formatCount, joinDetails } from '@/lib/format';
import { groupItems } from '@/lib/grouped-rows';

export function SearchResults({ text }: { text: string }): ReactElement {
  const queryClient = useQueryClient();
  const contentPadding = useContentPadding();
  const search = usePagedResource(defineSearch(text));
  // A new search cannot run without a connection, so the last saved one is shown under its own name.
  const savedText =
    !search.pages && search.error?.isOffline ? findLastSavedSearch(queryClient) : undefined;
  const savedSearch = usePagedResource(defineSearch(savedText ?? text), false);
  const list = savedText === undefined ? search : savedSearch;
  const firstPage = list.pages?.[0];

  if (!firstPage) {
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentPadding, styles.placeholder]}
      >
        {search.error ? (
          <ErrorView
            title="Couldn't search the register"
            error={search.error}
            onRetry={search.retry}
          />
        ) : (
          <LoadingPlaceholder rowCount={7} />
        )}
      </ScrollView>
    );
  }

  const title = formatCount(firstPage.total_count, 'company', 'companies');
  return (
    <FlashList
      testID="search-results"
      data={groupItems(
        list.items,
        (company) => company.number,
        () => title,
      )}
      keyExtractor={(row) => row.key}
      renderItem={({ item: row }) => (
        <TitledRow row={row}>
          <CompanyItem
            {...row.item}
            details={[
              joinDetails([
                row.item.number,
                row.item.incorporated_on && formatUnbrokenDate(row.item.incorporated_on),
              ]),
              row.item.town,
            ]}
          />
        </TitledRow>
      )}
      ListHeaderComponent={
        <RegisterDataBanner
          subject={savedText === undefined ? 'results' : `results for “${savedText}”`}
          responses={list.pages ?? []}
          error={search.error}
          onRetry={search.retry}
        />
      }
      ListEmptyComponent={
        <EmptyView
          icon="search"
          tone="neutral"
          title="No companies match"
          message="Check the spelling, use fewer words, or try the company number."
        />
      }
      ListFooterComponent={
        list.pages?.at(-1)?.is_truncated ? (
          <View style={styles.footer}>
            <Banner message="The register shows no more than this. Add a word to narrow your search." />
          </View>
        ) : (
          <PagedListFooter list={list} />
        )
      }
      onEndReached={list.loadNextPage}
      refreshControl={<PullToRefresh onRefresh={search.refresh} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { paddingTop: SPACING.md },
  footer: { paddingTop: SPACING.lg },
});
