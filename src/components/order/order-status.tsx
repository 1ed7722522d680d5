import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactElement } from 'react';

import type { Order } from '@/api/generated';
import { useUnreadCount } from '@/api/messages';
import { TopBar } from '@/components/navigation/top-bar';
import { CancelOrderButton } from '@/components/order/cancel-order-button';
import { IncorporatedSummary } from '@/components/order/incorporated-summary';
import { MissingCodeCard } from '@/components/order/missing-code-card';
import { OrderDetails } from '@/components/order/order-details';
import { OrderHeader } from '@/components/order/order-header';
import { OrderTimeline } from '@/components/order/order-timeline';
import { PersonItem } from '@/components/order/person-item';
import { RefundCard } from '@/components/order/refund-card';
import { StaleOrderBanner } from '@/components/order/stale-order-banner';
import { StateNotice } from '@/components/order/state-notice';
import { WarningList } from '@/components/order/warning-list';
import { ActionButton } from '@/components/ui/action-button';
import { GroupedList } from '@/components/ui/grouped-list';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { Section } from '@/components/ui/section';
import { usePush } from '@/context/push';
import { formatCount } from '@/lib/format';
import { isClosed } from '@/lib/orders/labels';
import { openOrderScreen } from '@/lib/orders/links';

export const ORDER_STATUS_TITLE = 'Your application';

function useNotificationOffer(isEnabled: boolean): void {
  const { offerNotifications } = usePush();
  const showOffer = useEffectEvent(() => void offerNotifications('order'));
  useEffect(() => {
    if (isEnabled) showOffer();
  }, [isEnabled]);
}

function ChatButton({ orderId }: { orderId: string }): ReactElement {
  const unreadCount = useUnreadCount(orderId);
  const hasUnread = unreadCount > 0;
  return (
    <ActionButton
      label={
        hasUnread ? `Chat · ${formatCount(unreadCount, 'new message')}` : 'Chat with your agent'
      }
      icon="chatbubble-ellipses"
      variant={hasUnread ? 'primary' : 'secondary'}
      onPress={() => openOrderScreen('/orders/[id]/chat', orderId)}
    />
  );
}

interface OrderStatusProps {
  order: Order;
  query: UseQueryResult<Order>;
}

export function OrderStatus({ order, query }: OrderStatusProps): ReactElement {
  const isInProgress = !isClosed(order);
  useNotificationOffer(isInProgress);

  return (
    <ScrollScreen
      // Remounting scrolls to the top, where the outcome of a closed order is shown.
      key={String(isInProgress)}
      header={<TopBar title={ORDER_STATUS_TITLE} />}
      footer={order.paid_at && <ChatButton orderId={order.id} />}
      onRefresh={query.refetch}
    >
      <StaleOrderBanner query={query} />
      {order.company_number ? (
        <IncorporatedSummary order={order} companyNumber={order.company_number} />
      ) : (
        <OrderHeader order={order} />
      )}
      <StateNotice order={order} />
      <RefundCard payment={order.payment} />
      <MissingCodeCard order={order} />
      <WarningList warnings={order.warnings.filter(({ step }) => step === 'name')} />
      <Section title="Timeline">
        <OrderTimeline order={order} />
      </Section>
      {isInProgress && (
        <Section title="Identity checks">
          <GroupedList>
            {order.people.map((person) => (
              <PersonItem key={person.id} person={person} />
            ))}
          </GroupedList>
        </Section>
      )}
      <OrderDetails order={order} />
      <CancelOrderButton order={order} />
    </ScrollScreen>
  );
}
