import type { ReactElement, ReactNode } from 'react';

import type { Order } from '@/api/generated';
import { NoticeCard } from '@/components/order/notice-card';
import { ActionButton } from '@/components/ui/action-button';
import { Banner } from '@/components/ui/banner';
import { isUnderReview } from '@/lib/orders/labels';
import { openOrderScreen, returnToFormation } from '@/lib/orders/links';
import { getLatestReason } from '@/lib/orders/timeline';

function renderIdentityFailures({ people }: Order): ReactElement[] {
  return people
    .filter(({ id_status }) => id_status === 'failed')
    .map(({ id, full_name, id_failure_reason }) => (
      <Banner key={id} tone="error" message={`${full_name}: ${id_failure_reason}`} />
    ));
}

/** What an agent or the register has asked or decided, with the founder's next step. */
export function StateNotice({ order }: { order: Order }): ReactNode {
  const identityFailures = renderIdentityFailures(order);

  if (order.state === 'changes_requested') {
    return (
      <NoticeCard
        icon="create"
        tone="warning"
        isUrgent
        title="Your agent asked for a change"
        message={getLatestReason(order)}
      >
        {identityFailures}
        <ActionButton
          label="Make changes"
          onPress={() => openOrderScreen('/orders/[id]/wizard', order.id)}
        />
      </NoticeCard>
    );
  }
  if (order.state === 'rejected') {
    return (
      <NoticeCard
        icon="close-circle"
        tone="error"
        title="The register rejected your application"
        message={getLatestReason(order)}
      >
        <ActionButton
          label="Start a new application"
          variant="secondary"
          onPress={returnToFormation}
        />
      </NoticeCard>
    );
  }
  if (!isUnderReview(order) || identityFailures.length === 0) return null;
  return (
    <NoticeCard
      icon="id-card"
      tone="warning"
      title="We couldn’t verify everyone"
      message="You can put this right once your agent has finished checking and sends the application back."
    >
      {identityFailures}
    </NoticeCard>
  );
}
