import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CompanyItem } from '@/components/company/company-item';
import { SEARCH_PROMPT } from '@/components/search/search-header';
import { StartCompanyItem } from '@/components/search/start-company-item';
import { EmptyView } from '@/components/ui/empty-view';
import { GroupedList } from '@/components/ui/grouped-list';
import { Section } from '@/components/ui/section';
import { SPACING } from '@/constants/theme';
import { useSnackbar } from '@/context/snackbar';
import { useContentPadding } from '@/hooks/use-content-padding';
import { useRecentCompanies, useUpdateRecentCompanies } from '@/hooks/use-recent-companies';
import { joinDetails } from '@/lib/format';
import { mergeRecentCompanies, type RecentCompany } from '@/lib/recent-companies';

function RecentCompanies({ companies }: { companies: RecentCompany[] }): ReactElement {
  const updateRecentCompanies = useUpdateRecentCompanies();
  const showSnackbar = useSnackbar();

  function clearCompanies(): void {
    updateRecentCompanies(() => []);
    showSnackbar({
      message: 'Recently viewed cleared',
      action: {
        label: 'Undo',
        onPress: () => updateRecentCompanies((current) => mergeRecentCompanies(current, companies)),
      },
    });
  }

  return (
    <Section
      title="Recently viewed"
      action={{
        label: 'Clear',
        accessibilityLabel: 'Clear recently viewed',
        onPress: clearCompanies,
      }}
    >
      <GroupedList>
        {companies.map(({ number, name, status, town }) => (
          <CompanyItem
            key={number}
            number={number}
            name={name}
            status={status}
            details={[joinDetails([number, town])]}
          />
        ))}
      </GroupedList>
    </Section>
  );
}

/** What the Search tab shows under an empty field. */
export function SearchHome(): ReactElement {
  const contentPadding = useContentPadding();
  const companies = useRecentCompanies();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[contentPadding, styles.content]}
    >
      {companies?.length === 0 && (
        <EmptyView
          icon="search"
          title={SEARCH_PROMPT}
          message="See who runs a company, what it has filed and whether anything is wrong."
        />
      )}
      {companies && companies.length > 0 && <RecentCompanies companies={companies} />}
      {companies && <StartCompanyItem />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm },
});
