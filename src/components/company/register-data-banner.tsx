import type { ReactNode } from 'react';

import type { ApiError } from '@/api/errors';
import type { Retrieved } from '@/api/paged-resource';
import { SavedDataBanner } from '@/components/ui/saved-data-banner';
import { findOldestTimestamp } from '@/lib/company-text';

interface RegisterDataBannerProps {
  subject: string;
  /** The responses on screen. */
  responses: Retrieved[];
  error: ApiError | null;
  onRetry: () => unknown;
}

/** Dates the screen by its oldest response whenever any of them is a saved copy. */
export function RegisterDataBanner({
  responses,
  ...bannerProps
}: RegisterDataBannerProps): ReactNode {
  if (responses.length === 0) return null;
  return (
    <SavedDataBanner
      {...bannerProps}
      savedAt={findOldestTimestamp(responses.map((response) => response.retrieved_at))}
      isStale={responses.some((response) => response.is_stale)}
    />
  );
}
