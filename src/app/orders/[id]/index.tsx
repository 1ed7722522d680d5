import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useOrder } from '@/api/orders';
import { OrderPlaceholder, SignedOutOrder } from '@/components/order/order-placeholder';
import { ORDER_STATUS_TITLE, OrderStatus } from '@/components/order/order-status';
import { useAuth } from '@/context/auth';

const HEADER_HEIGHT = 116;

function OwnOrder({ id }: { id: string }): ReactElement {
  const query = useOrder(id);
  const order = query.data;
  if (!order) {
    return (
      <OrderPlaceholder title={ORDER_STATUS_TITLE} query={query} headerHeight={HEADER_HEIGHT} />
    );
  }
  if (order.state === 'draft') {
    return <Redirect href={{ pathname: '/orders/[id]/wizard', params: { id } }} />;
  }
  return <OrderStatus order={order} query={query} />;
}

export default function OrderStatusScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useAuth();
  return user ? <OwnOrder key={id} id={id} /> : <SignedOutOrder title={ORDER_STATUS_TITLE} />;
}
