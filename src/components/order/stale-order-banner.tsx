import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { SavedDataBanner } from '@/components/ui/saved-data-banner';

export function StaleOrderBanner({ query }: { query: UseQueryResult }): ReactElement {
  return (
    <SavedDataBanner
      subject="details"
      savedAt={query.dataUpdatedAt}
      error={query.error}
      onRetry={query.refetch}
    />
  );
}
