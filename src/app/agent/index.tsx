import { useState, type ReactElement } from 'react';

import { useAgentQueue, type QueueSegment } from '@/api/agent-queue';
import { QueueList } from '@/components/agent/queue-list';
import { QueueSegments } from '@/components/agent/queue-segments';
import { TopBar } from '@/components/navigation/top-bar';
import { ScreenLayout } from '@/components/ui/screen-layout';
import { useRefetchOnFocus } from '@/hooks/use-refetch-on-focus';

export default function AgentQueueScreen(): ReactElement {
  const [segment, setSegment] = useState<QueueSegment>('to_review');
  const query = useAgentQueue(segment);
  useRefetchOnFocus(query.refetch);

  return (
    <ScreenLayout header={<TopBar title="Agent queue" />}>
      <QueueSegments value={segment} counts={query.data?.counts} onChange={setSegment} />
      <QueueList key={segment} segment={segment} query={query} />
    </ScreenLayout>
  );
}
