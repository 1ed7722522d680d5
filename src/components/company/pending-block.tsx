import type { ReactElement } from 'react';

import type { ApiError } from '@/api/errors';
import { Banner } from '@/components/ui/banner';
import { LoadingPlaceholder } from '@/components/ui/loading-placeholder';

interface PendingBlockProps {
  failureTitle: string;
  error: ApiError | null;
  rowCount: number;
  onRetry: () => unknown;
}

/** Stands in for a block of the overview while it loads, or after it failed to. */
export function PendingBlock({
  failureTitle,
  error,
  rowCount,
  onRetry,
}: PendingBlockProps): ReactElement {
  if (!error) return <LoadingPlaceholder rowCount={rowCount} />;
  return (
    <Banner
      tone="warning"
      message={`${failureTitle} ${error.message}`}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
