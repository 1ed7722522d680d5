import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useAgentOrder } from '@/api/agent-orders';
import { AGENT_ORDER_TITLE, AgentOrderDetail } from '@/components/agent/agent-order-detail';
import { OrderPlaceholder } from '@/components/order/order-placeholder';

export default function AgentOrderScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useAgentOrder(id);
  if (!query.data) return <OrderPlaceholder title={AGENT_ORDER_TITLE} query={query} />;
  return <AgentOrderDetail key={id} order={query.data} query={query} />;
}
