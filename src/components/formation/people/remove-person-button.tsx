import type { ReactElement } from 'react';

import { useRemovePerson } from '@/api/orders';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { ActionButton } from '@/components/ui/action-button';
import { FieldError } from '@/components/ui/field-error';
import { useConfirmation } from '@/context/confirmation';

export function RemovePersonButton({ personId }: { personId: string }): ReactElement {
  const { order, queue, goToPrevious } = useWizard();
  const removal = useRemovePerson(order.id, personId);
  const requestConfirmation = useConfirmation();

  async function removePerson(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'person-remove',
      title: 'Remove this person?',
      message: 'Their details, shares and photos are removed from the application.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await queue.discardPerson(personId);
    if (order.people.some(({ id }) => id === personId)) {
      removal.mutate(undefined, { onSuccess: goToPrevious });
    } else {
      // Nothing waits for this request: it only covers a save whose reply was late or lost.
      removal.mutate();
      goToPrevious?.();
    }
  }

  return (
    <>
      <ActionButton
        label="Remove person"
        icon="trash-outline"
        variant="destructive"
        isLoading={removal.isPending}
        onPress={removePerson}
      />
      <FieldError message={removal.error?.message} />
    </>
  );
}
