import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { defineAppointments } from '@/api/companies';
import { usePagedResource } from '@/api/paged-resource';
import { AppointmentList } from '@/components/company/appointment-list';
import { TopBar } from '@/components/navigation/top-bar';
import { EmptyView } from '@/components/ui/empty-view';
import { ErrorView } from '@/components/ui/error-view';
import { LoadingPlaceholder } from '@/components/ui/loading-placeholder';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { ScrollScreen } from '@/components/ui/scroll-screen';

export default function OfficerScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const list = usePagedResource(defineAppointments(id));
  const firstPage = list.pages?.[0];
  const header = <TopBar title="Appointments" />;

  if (firstPage) {
    return (
      <ScreenLayout header={header}>
        <AppointmentList list={list} firstPage={firstPage} />
      </ScreenLayout>
    );
  }

  function renderPlaceholder(): ReactElement {
    if (!list.error) return <LoadingPlaceholder headerHeight={96} rowCount={4} />;
    if (list.error.status === 404) {
      return (
        <EmptyView
          icon="person"
          tone="neutral"
          title="Officer not found"
          message="The register may have merged this record with another. Go back and refresh the company."
        />
      );
    }
    return <ErrorView title="Couldn't load appointments" error={list.error} onRetry={list.retry} />;
  }

  return <ScrollScreen header={header}>{renderPlaceholder()}</ScrollScreen>;
}
