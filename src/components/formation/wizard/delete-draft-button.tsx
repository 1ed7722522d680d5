import type { ReactElement } from 'react';

import { useDeleteOrder } from '@/api/orders';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { IconButton } from '@/components/ui/icon-button';
import { useConfirmation } from '@/context/confirmation';
import { useSnackbar } from '@/context/snackbar';
import { goBack } from '@/lib/navigation';

export function DeleteDraftButton(): ReactElement {
  const { order, queue } = useWizard();
  const deletion = useDeleteOrder(order.id);
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();

  function leaveWizard(): void {
    queue.clear();
    showSnackbar({ message: 'Draft deleted' });
    goBack('/formation');
  }

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: 'Delete this draft?',
      message: 'Its answers and photos are deleted for good.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (isConfirmed)
      deletion.mutate(undefined, {
        onSuccess: leaveWizard,
        onError: ({ message }) => showSnackbar({ message }),
      });
  }

  return (
    <IconButton
      icon="trash-outline"
      label="Delete draft"
      size={22}
      disabled={deletion.isPending}
      onPress={deleteDraft}
    />
  );
}
