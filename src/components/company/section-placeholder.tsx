import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Page, PagedList } from '@/api/paged-resource';
import { EmptyView } from '@/components/ui/empty-view';
import { ErrorView } from '@/components/ui/error-view';
import type { IconName } from '@/components/ui/icon';
import { LoadingPlaceholder } from '@/components/ui/loading-placeholder';
import { SPACING } from '@/constants/theme';
import type { CompanySection } from '@/lib/company-sections';
import { EMPTY_SECTION_TITLES, type EmptyReason } from '@/lib/empty-section';

type ListSection = Exclude<CompanySection, 'overview'>;

const SECTIONS: Record<ListSection, { icon: IconName; subject: string }> = {
  officers: { icon: 'people', subject: 'officers' },
  filings: { icon: 'document-text', subject: 'filings' },
  charges: { icon: 'lock-open', subject: 'mortgages or charges' },
  insolvency: { icon: 'shield-checkmark', subject: 'insolvency cases' },
};

interface EmptySectionProps {
  section: ListSection;
  isFiltered: boolean;
  emptyReason: EmptyReason;
}

function EmptySection({ section, isFiltered, emptyReason }: EmptySectionProps): ReactElement {
  const { icon, subject } = SECTIONS[section];
  const viewProps = (
    {
      none: {
        icon,
        tone: 'neutral',
        message: `The register lists no ${subject} ${isFiltered ? 'in this category' : 'for this company'}.`,
      },
      held_elsewhere: {
        icon: 'help-circle',
        tone: 'neutral',
        message: "Another registrar keeps this body's records.",
      },
      no_case_details: {
        icon: 'warning',
        tone: 'warning',
        message: 'The register lists no case. The insolvency filings may say more.',
      },
    } as const
  )[emptyReason];
  return <EmptyView title={EMPTY_SECTION_TITLES[emptyReason]} {...viewProps} />;
}

interface SectionPlaceholderProps extends EmptySectionProps {
  list: PagedList<Page>;
}

/** What a section shows in place of rows: that it is loading, failed to load, or is empty. */
export function SectionPlaceholder({
  section,
  list,
  ...emptyProps
}: SectionPlaceholderProps): ReactElement {
  if (list.pages) return <EmptySection section={section} {...emptyProps} />;
  if (list.error)
    return <ErrorView title={`Couldn't load ${section}`} error={list.error} onRetry={list.retry} />;
  return (
    <View style={styles.loading}>
      <LoadingPlaceholder rowCount={6} />
    </View>
  );
}

const styles = StyleSheet.create({ loading: { paddingTop: SPACING.lg } });
