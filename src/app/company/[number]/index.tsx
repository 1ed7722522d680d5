import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { defineProfile } from '@/api/companies';
import { useSingleResource } from '@/api/single-resource';
import { ProfileView } from '@/components/company/profile-view';
import type { SectionSelection } from '@/components/company/section-tabs';
import { useRecordView } from '@/components/company/use-record-view';
import { TopBar } from '@/components/navigation/top-bar';
import { EmptyView } from '@/components/ui/empty-view';
import { ErrorView } from '@/components/ui/error-view';
import { LoadingPlaceholder } from '@/components/ui/loading-placeholder';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { parseCompanySection, type FilingCategory } from '@/lib/company-sections';

export default function CompanyScreen(): ReactElement {
  const { number, section } = useLocalSearchParams<{ number: string; section?: string }>();
  const { data: profile, error, retry, refresh } = useSingleResource(defineProfile(number));
  const [category, setCategory] = useState<FilingCategory>();
  useRecordView(profile);

  function selectSection(selection: SectionSelection): void {
    setCategory(selection.category);
    router.setParams({ section: selection.section });
  }

  if (profile) {
    return (
      <ProfileView
        profile={profile}
        error={error}
        selection={{ section: parseCompanySection(section), category }}
        onSelect={selectSection}
        onRefresh={refresh}
      />
    );
  }

  function renderPlaceholder(): ReactElement {
    if (!error) return <LoadingPlaceholder headerHeight={240} rowCount={4} />;
    if (error.status === 404) {
      return (
        <EmptyView
          icon="business"
          tone="neutral"
          title="Company not found"
          message="The register has no company with this number."
          action={{
            label: 'Search companies',
            icon: 'search',
            onPress: () => router.dismissTo('/'),
          }}
        />
      );
    }
    return <ErrorView title="Couldn't load this company" error={error} onRetry={retry} />;
  }

  return <ScrollScreen header={<TopBar />}>{renderPlaceholder()}</ScrollScreen>;
}
