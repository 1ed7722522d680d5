import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { toApiError } from '@/api/errors';
import { useDeleteOrder } from '@/api/orders';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { useAuth } from '@/context/auth';
import { useConfirmation } from '@/context/confirmation';
import { useSnackbar } from '@/context/snackbar';
import { getAnswerStorageKey } from '@/lib/formation/answer-queue';

export function DeleteDraftButton({
  orderId,
  name,
}: {
  orderId: string;
  name: string;
}): ReactElement {
  const { accountStorage } = useAuth();
  const deletion = useDeleteOrder(orderId);
  const requestConfirmation = useConfirmation();
  const showSnackbar = useSnackbar();

  async function deleteDraft(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash',
      title: 'Delete this draft?',
      message: `The answers and photos for ${name} are deleted for good.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletion.mutateAsync().then(
      () => accountStorage.removeItem(getAnswerStorageKey(orderId)),
      (error: unknown) => showSnackbar({ message: toApiError(error).message }),
    );
  }

  return (
    <IconButton
      icon="trash-outline"
      label={`Delete the draft of ${name}`}
      size={20}
      color="textSecondary"
      disabled={deletion.isPending}
      onPress={deleteDraft}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: SPACING.sm } });
