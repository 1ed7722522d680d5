import type { ReactNode } from 'react';

import { useMarkAlertsRead } from '@/api/alerts';
import { TextButton } from '@/components/ui/text-button';
import { useSnackbar } from '@/context/snackbar';
import type { AlertFeed } from '@/lib/alerts/feed';

export function MarkAllReadButton({ feed }: { feed: AlertFeed }): ReactNode {
  const showSnackbar = useSnackbar();
  const { mutate: markRead } = useMarkAlertsRead();
  const [newestAlert] = feed.alerts;
  if (feed.unreadCount === 0 || !newestAlert) return null;

  // `until` leaves unread any alert that arrived after the list was fetched.
  function markReadUntil(until: string): void {
    markRead(
      { until },
      { onError: (error) => showSnackbar({ message: `Couldn't mark as read. ${error.message}` }) },
    );
  }

  return (
    <TextButton
      label="Mark all read"
      haptic="selection"
      onPress={() => markReadUntil(newestAlert.detected_at)}
    />
  );
}
