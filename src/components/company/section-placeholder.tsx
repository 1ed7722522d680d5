import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Page, PagedList } from '@/api/paged-resource';
import { EmptyView } from '@/components/ui/empty-view';
import { ErrorView } from '@/components/ui/error-view';
import type { IconName } from '@/components/ui/icon';
import { LoadingPlaceholder } from '@/components/ui/loading-placeholder';
import { SPACING } from '@/constants/theme';
import type { CompanySection } from '@/lib/company-sections';
import { describeEmptySection } from '@/lib/company-text';

type ListSection = Exclude<CompanySection, 'overview'>;

const SECTIONS: Record<ListSection, { icon: IconName; subject: string }> = {
  officers: { icon: 'people', subject: 'officers' },
  filings: { icon: 'document-text', subject: 'filings' },
  charges: { icon: 'lock-open', subject: 'mortgages or charges' },
  insolvency: { icon: 'shield-checkmark', subject: 'insolvency cases' },
};

interface SectionPlaceholderProps {
  section: ListSection;
  list: PagedList<Page>;
  isFiltered: boolean;
  isHeldElsewhere: boolean;
}

/** What a section shows in place of rows: that it is loading, failed to load, or is empty. */
export function SectionPlaceholder({
  section,
  list,
  isFiltered,
  isHeldElsewhere,
}: SectionPlaceholderProps): ReactElement {
  const { icon, subject } = SECTIONS[section];
  if (list.pages) {
    const message = isHeldElsewhere
      ? "Another registrar keeps this body's records."
      : `The register lists no ${subject} ${isFiltered ? 'in this category' : 'for this company'}.`;
    return (
      <EmptyView
        icon={isHeldElsewhere ? 'help-circle' : icon}
        tone="neutral"
        title={describeEmptySection(isHeldElsewhere)}
        message={message}
      />
    );
  }
  if (list.error)
    return <ErrorView title={`Couldn't load ${section}`} error={list.error} onRetry={list.retry} />;
  return (
    <View style={styles.loading}>
      <LoadingPlaceholder rowCount={6} />
    </View>
  );
}

const styles = StyleSheet.create({ loading: { paddingTop: SPACING.lg } });
