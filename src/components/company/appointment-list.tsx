import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAppointmentKey } from '@/api/companies';
import type { AppointmentPage } from '@/api/generated';
import type { PagedList } from '@/api/paged-resource';
import { CompanyItem } from '@/components/company/company-item';
import { Footnote } from '@/components/company/footnote';
import { PagedListFooter } from '@/components/company/paged-list-footer';
import { RegisterDataBanner } from '@/components/company/register-data-banner';
import { TitledRow } from '@/components/company/titled-row';
import { AppText } from '@/components/ui/app-text';
import { EmptyView } from '@/components/ui/empty-view';
import { GradientHeader } from '@/components/ui/gradient-header';
import { PullToRefresh } from '@/components/ui/pull-to-refresh';
import { SPACING } from '@/constants/theme';
import { useContentPadding } from '@/hooks/use-content-padding';
import { listTenureDates } from '@/lib/company-text';
import { EMPTY_SECTION_TITLES } from '@/lib/empty-section';
import { formatCount } from '@/lib/format';
import { groupItems, sortCurrentFirst } from '@/lib/grouped-rows';

interface AppointmentListProps {
  list: PagedList<AppointmentPage>;
  firstPage: AppointmentPage;
}

export function AppointmentList({ list, firstPage }: AppointmentListProps): ReactElement {
  const contentPadding = useContentPadding();
  const rows = groupItems(sortCurrentFirst(list.items), getAppointmentKey, (appointment) =>
    appointment.is_current ? 'Current' : 'Former',
  );
  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={({ item: row }) => (
        <TitledRow row={row}>
          <CompanyItem
            number={row.item.company_number}
            name={row.item.company_name}
            status={row.item.company_status}
            details={[row.item.role.label, ...listTenureDates(row.item), row.item.company_number]}
          />
        </TitledRow>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <RegisterDataBanner
            subject="appointments"
            responses={list.pages ?? []}
            error={list.error}
            onRetry={list.refresh}
          />
          <GradientHeader style={styles.card}>
            <AppText role="heading" variant="title" color="onFill">
              {firstPage.officer_name}
            </AppText>
            <AppText color="onGradientSecondary">
              {formatCount(firstPage.total_count, 'appointment')}
            </AppText>
          </GradientHeader>
        </View>
      }
      ListEmptyComponent={
        <EmptyView icon="briefcase" tone="neutral" title={EMPTY_SECTION_TITLES.none} />
      }
      ListFooterComponent={
        <View style={styles.footer}>
          <PagedListFooter list={list} />
          <Footnote text="The register can hold more than one record for a person, so there may be other appointments." />
        </View>
      }
      onEndReached={list.loadNextPage}
      refreshControl={<PullToRefresh onRefresh={list.refresh} />}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.xs },
  card: { gap: SPACING.xs },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
});
