import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';

import { useRecordRejection, useRequestChanges } from '@/api/agent-orders';
import type { AgentOrder } from '@/api/generated';
import { AgentChatButton } from '@/components/agent/agent-chat-button';
import { AgentOrderHeader } from '@/components/agent/agent-order-header';
import { PersonReview } from '@/components/agent/person-review';
import { ReasonSheet } from '@/components/agent/reason-sheet';
import { useConfirmFiling } from '@/components/agent/use-confirm-filing';
import { useVersionedSheet } from '@/components/agent/use-versioned-sheet';
import { TopBar } from '@/components/navigation/top-bar';
import { CompanyDetails } from '@/components/order/company-details';
import { OrderTimeline } from '@/components/order/order-timeline';
import { RefundCard } from '@/components/order/refund-card';
import { StaleOrderBanner } from '@/components/order/stale-order-banner';
import { WarningList } from '@/components/order/warning-list';
import { ActionButton } from '@/components/ui/action-button';
import { ButtonRow } from '@/components/ui/button-row';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { Section } from '@/components/ui/section';
import { formatPence } from '@/lib/format';
import { openOrderScreen } from '@/lib/orders/links';

export const AGENT_ORDER_TITLE = 'Application';

interface AgentOrderDetailProps {
  order: AgentOrder;
  query: UseQueryResult<AgentOrder>;
}

export function AgentOrderDetail({ order, query }: AgentOrderDetailProps): ReactElement {
  const changeRequest = useRequestChanges(order.id);
  const rejection = useRecordRejection(order.id);
  const filing = useConfirmFiling(order.id);
  const changeSheet = useVersionedSheet(order.version);
  const [isRejectionSheetVisible, setIsRejectionSheetVisible] = useState(false);

  function renderActions(): ReactNode {
    if (order.allowed_actions.includes('request_changes')) {
      return (
        <ButtonRow>
          <ActionButton label="Request changes" variant="secondary" onPress={changeSheet.open} />
          <ActionButton
            label="Mark as filed"
            accessibilityHint="Available once every person is verified"
            disabled={!order.allowed_actions.includes('mark_filed')}
            isLoading={filing.isPending}
            onPress={() => filing.confirmFiling(order)}
          />
        </ButtonRow>
      );
    }
    if (!order.allowed_actions.includes('upload_certificate')) return null;
    return (
      <ButtonRow>
        <ActionButton
          label="Record rejection"
          variant="destructive"
          onPress={() => setIsRejectionSheetVisible(true)}
        />
        <ActionButton
          label="Upload certificate"
          onPress={() => openOrderScreen('/agent/[id]/certificate', order.id)}
        />
      </ButtonRow>
    );
  }

  const chatButton = order.has_founder_account && <AgentChatButton orderId={order.id} />;
  const filingSheetAction = {
    label: 'Filing sheet',
    onPress: () => openOrderScreen('/agent/[id]/filing-sheet', order.id),
  };
  return (
    <ScrollScreen
      header={<TopBar title={AGENT_ORDER_TITLE} trailing={chatButton} />}
      footer={renderActions()}
      onRefresh={query.refetch}
    >
      <StaleOrderBanner query={query} />
      <AgentOrderHeader order={order} />
      <RefundCard payment={order.payment} />
      <WarningList warnings={order.warnings} />
      {order.people.map((person) => (
        <PersonReview key={person.id} order={order} person={person} />
      ))}
      <Section title="Company" action={filingSheetAction}>
        <CompanyDetails order={order} />
      </Section>
      <Section title="Timeline">
        <OrderTimeline order={order} />
      </Section>
      <ReasonSheet
        isVisible={changeSheet.isVisible}
        title="Request changes"
        description="Say what the founder needs to change. The application returns to the queue when they resubmit it."
        submitLabel="Send to founder"
        onSubmit={(reason) => changeRequest.mutateAsync({ version: changeSheet.version, reason })}
        onClose={changeSheet.close}
      />
      <ReasonSheet
        isVisible={isRejectionSheetVisible}
        title="Record a rejection"
        description={`Give the register’s reason. The founder sees it and is refunded ${formatPence(order.price.amount_pence)}. This can’t be undone.`}
        submitLabel="Record and refund"
        isDestructive
        onSubmit={(reason) => rejection.mutateAsync({ reason })}
        onClose={() => setIsRejectionSheetVisible(false)}
      />
    </ScrollScreen>
  );
}
