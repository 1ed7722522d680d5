import type { ReactElement } from 'react';

import { useAlertFeed } from '@/api/alerts';
import { AlertsContent } from '@/components/alerts/alerts-content';
import { MarkAllReadButton } from '@/components/alerts/mark-all-read-button';
import { ScreenTitle } from '@/components/navigation/screen-title';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { useMonitoringRefetch } from '@/hooks/use-monitoring-refetch';

export default function AlertsScreen(): ReactElement {
  const query = useAlertFeed();
  useMonitoringRefetch();

  const markAllReadButton = query.data && <MarkAllReadButton feed={query.data} />;
  return (
    <ScreenLayout header={<ScreenTitle title="Alerts" trailing={markAllReadButton} />}>
      <AlertsContent query={query} />
    </ScreenLayout>
  );
}
