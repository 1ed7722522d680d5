import type { ReactElement, ReactNode } from 'react';

import { useDeleteAccount, useDeletionPreview } from '@/api/privacy';
import { buildDeletionFacts } from '@/components/account/deletion-facts';
import { FactSection } from '@/components/settings/fact-section';
import { ActionButton } from '@/components/ui/action-button';
import { Banner } from '@/components/ui/banner';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { LoadingPlaceholder } from '@/components/ui/loading-placeholder';
import { useAuth } from '@/context/auth';
import { useSnackbar } from '@/context/snackbar';

interface DeleteAccountSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteAccountSheet({ isVisible, onClose }: DeleteAccountSheetProps): ReactElement {
  const { endSession } = useAuth();
  const showSnackbar = useSnackbar();
  const preview = useDeletionPreview(isVisible);
  const deletion = useDeleteAccount(async () => {
    await endSession();
    showSnackbar({ message: 'Your account has been deleted.' });
  });

  function closeSheet(): void {
    if (deletion.isPending) return;
    deletion.reset();
    onClose();
  }

  function renderConsequences(): ReactNode {
    if (preview.isPending) return <LoadingPlaceholder rowCount={2} />;
    if (preview.isError) {
      const action = { label: 'Retry', onPress: preview.refetch };
      return <Banner tone="error" message={preview.error.message} action={action} />;
    }
    return buildDeletionFacts(preview.data).map((group) => (
      <FactSection key={group.title} {...group} />
    ));
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title="Delete your account?"
      description="This can't be undone."
      onClose={closeSheet}
      footer={
        <>
          {deletion.isError && <Banner tone="error" message={deletion.error.message} />}
          <ActionButton
            label="Delete my account"
            variant="destructive"
            disabled={!deletion.isPending && (!preview.isSuccess || preview.isFetching)}
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate()}
          />
          <ActionButton
            label="Keep my account"
            variant="secondary"
            disabled={deletion.isPending}
            onPress={closeSheet}
          />
        </>
      }
    >
      {renderConsequences()}
    </BottomSheet>
  );
}
