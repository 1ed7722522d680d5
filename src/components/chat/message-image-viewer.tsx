import type { ReactElement } from 'react';

import { useMessageImageLink } from '@/api/messages';
import { ImageViewer } from '@/components/ui/image-viewer';
import type { ChatRow } from '@/lib/chat/rows';
import { formatDay, formatTime } from '@/lib/format';

interface MessageImageViewerProps {
  row: ChatRow;
  onClose: () => void;
}

/** One modal shows the local and then the stored photo: iOS cannot swap two modals at once. */
export function MessageImageViewer({ row, onClose }: MessageImageViewerProps): ReactElement {
  const localUri = row.image?.localUri;
  const link = useMessageImageLink(row.orderId, row.id, { isEnabled: !localUri });
  // A link that is being renewed may have expired since its thumbnail loaded.
  const storedUri = link.isFetching ? undefined : link.data?.url;
  const image = {
    uri: localUri ?? storedUri,
    label: `Photo · ${formatDay(row.time)}, ${formatTime(row.time)}`,
    hasFailed: link.isError && !link.isFetching,
  };
  return <ImageViewer image={image} onClose={onClose} />;
}
