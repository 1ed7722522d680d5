import type { ReactElement } from 'react';

import { toApiError } from '@/api/errors';
import { EmptyView } from '@/components/ui/empty-view';
import { useIsOnline } from '@/hooks/use-is-online';

interface ErrorViewProps {
  /** What failed, as in "Couldn't load officers". */
  title: string;
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorView({ title, error, onRetry }: ErrorViewProps): ReactElement {
  const isOnline = useIsOnline();
  const { isOffline, message } = toApiError(error);
  const action = { label: 'Retry', icon: 'refresh', onPress: onRetry } as const;

  if (isOffline && !isOnline) {
    return (
      <EmptyView
        icon="cloud-offline"
        tone="warning"
        title="You're offline"
        message="Connect to the internet to see this."
        action={action}
      />
    );
  }
  return (
    <EmptyView icon="alert-circle" tone="error" title={title} message={message} action={action} />
  );
}
