import type { ReactNode } from 'react';

import type { Payment } from '@/api/generated';
import { NoticeCard } from '@/components/order/notice-card';
import { formatDate, formatPence } from '@/lib/format';

/** Renders nothing unless the payment is being, or has been, refunded. */
export function RefundCard({ payment }: { payment: Payment | null }): ReactNode {
  if (!payment?.refund) return null;
  const amount = formatPence(payment.amount_pence);
  const { refunded_at } = payment.refund;

  if (refunded_at === null) {
    return (
      <NoticeCard
        icon="time"
        tone="warning"
        title={`Refund of ${amount} pending`}
        message="It will go back to the card that paid. There’s nothing you need to do."
      />
    );
  }
  return (
    <NoticeCard
      icon="card"
      tone="success"
      title={`${amount} refunded`}
      message={`Sent on ${formatDate(refunded_at)} to the card that paid. It can take a few days to appear.`}
    />
  );
}
