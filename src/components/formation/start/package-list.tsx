import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useRef, type ReactElement } from 'react';

import type { PackageOffer } from '@/api/generated';
import { useCreateOrder } from '@/api/orders';
import { usePackages } from '@/api/packages';
import { FormationGuide } from '@/components/formation/start/formation-guide';
import { PackageCard } from '@/components/formation/start/package-card';
import { EmptyView } from '@/components/ui/empty-view';
import { ErrorView } from '@/components/ui/error-view';
import { LoadingPlaceholder } from '@/components/ui/loading-placeholder';
import { useAuth } from '@/context/auth';
import { useSnackbar } from '@/context/snackbar';

type Package = PackageOffer['package'];

export function PackageList(): ReactElement {
  const packages = usePackages();
  const creation = useCreateOrder();
  const { requireSignIn } = useAuth();
  const showSnackbar = useSnackbar();
  // An ID is reused until its draft exists, so a retry after a lost reply creates no second one.
  const draftIds = useRef<Partial<Record<Package, string>>>({});

  function createDraft(packageKey: Package): void {
    const id = draftIds.current[packageKey] ?? randomUUID();
    draftIds.current[packageKey] = id;
    creation.mutate(
      { id, package: packageKey },
      {
        onSuccess: () => {
          draftIds.current = {};
          router.push({ pathname: '/orders/[id]/wizard', params: { id } });
        },
        onError: ({ message }) => showSnackbar({ message }),
      },
    );
  }

  if (packages.isPending) return <LoadingPlaceholder headerHeight={250} rowCount={3} />;
  if (packages.isLoadingError)
    return (
      <ErrorView
        title="Couldn’t load the packages"
        error={packages.error}
        onRetry={packages.refetch}
      />
    );
  if (!packages.data.is_available) {
    return (
      <EmptyView
        icon="business"
        tone="neutral"
        title="Formation isn’t available just now"
        message="We can’t take new applications at the moment. You can still search for and follow companies."
      />
    );
  }
  return (
    <>
      {packages.data.items.map((offer) => (
        <PackageCard
          key={offer.package}
          offer={offer}
          isLoading={creation.isPending && creation.variables.package === offer.package}
          onChoose={() => requireSignIn(() => createDraft(offer.package))}
        />
      ))}
      <FormationGuide />
    </>
  );
}
