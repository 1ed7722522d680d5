import type { ReactNode } from 'react';

import type { Order } from '@/api/generated';
import { useCancelOrder } from '@/api/order-actions';
import { ActionButton } from '@/components/ui/action-button';
import { useConfirmation } from '@/context/confirmation';
import { useSnackbar } from '@/context/snackbar';
import { formatPence } from '@/lib/format';

export function CancelOrderButton({ order }: { order: Order }): ReactNode {
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();
  const cancellation = useCancelOrder(order.id);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'close-circle',
      title: 'Cancel this application?',
      message: `We won’t file it, and we’ll refund ${formatPence(order.price.amount_pence)} to your card. This can’t be undone.`,
      confirmLabel: 'Cancel and refund',
      cancelLabel: 'Keep application',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    cancellation.mutate(undefined, { onError: ({ message }) => showSnackbar({ message }) });
  }

  if (!order.allowed_actions.includes('cancel')) return null;
  return (
    <ActionButton
      label="Cancel application"
      variant="destructive"
      isLoading={cancellation.isPending}
      onPress={confirmCancellation}
    />
  );
}
