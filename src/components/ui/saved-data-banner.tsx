import type { ReactNode } from 'react';

import type { ApiError } from '@/api/errors';
import { Banner } from '@/components/ui/banner';
import { useIsOnline } from '@/hooks/use-is-online';
import { formatSavedTime } from '@/lib/format';

interface SavedDataBannerProps {
  /** What is on screen, as in "Showing results saved at 09:12". */
  subject: string;
  savedAt: string | number;
  /** The failure of the latest fetch, if any. */
  error: ApiError | null;
  /** The server answered from its own cache because the register did not answer. */
  isStale?: boolean;
  onRetry: () => unknown;
}

/** Says when the data on screen is a saved copy, and renders nothing while it is current. */
export function SavedDataBanner({
  subject,
  savedAt,
  error,
  isStale,
  onRetry,
}: SavedDataBannerProps): ReactNode {
  const isOnline = useIsOnline();
  const savedText = `Showing ${subject} saved ${formatSavedTime(savedAt)}.`;
  if (!isOnline) {
    return <Banner tone="warning" icon="cloud-offline" message={`You're offline. ${savedText}`} />;
  }
  if (!error && !isStale) return null;
  return (
    <Banner
      tone="warning"
      icon="time"
      message={`${error ? "Couldn't update." : "The register isn't answering."} ${savedText}`}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
