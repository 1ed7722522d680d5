import type { ReactElement } from 'react';

import { useMessageImageLink } from '@/api/messages';
import { ImageViewer } from '@/components/ui/image-viewer';
import type { ChatRow } from '@/lib/chat/rows';
import { formatDay, formatTime } from '@/lib/format';

interface MessageImageViewerProps {
  row: ChatRow;
  onClose: () => void;
}

function describePhoto({ time }: ChatRow): string {
  return `Photo · ${formatDay(time)}, ${formatTime(time)}`;
}

export function MessageImageViewer({ row, onClose }: MessageImageViewerProps): ReactElement {
  const uri = row.image?.localUri;
  if (!uri) return <StoredImageViewer row={row} onClose={onClose} />;
  return <ImageViewer image={{ uri, label: describePhoto(row) }} onClose={onClose} />;
}

/** Mounting the query again renews a link that has gone stale since its thumbnail loaded. */
function StoredImageViewer({ row, onClose }: MessageImageViewerProps): ReactElement {
  const uri = useMessageImageLink(row.orderId, row.id).data?.url;
  return <ImageViewer image={uri ? { uri, label: describePhoto(row) } : null} onClose={onClose} />;
}
