import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';

import { useOrder } from '@/api/orders';
import { FormationWizard } from '@/components/formation/wizard/formation-wizard';
import { TopBar } from '@/components/navigation/top-bar';
import { ErrorView } from '@/components/ui/error-view';
import { LoadingPlaceholder } from '@/components/ui/loading-placeholder';
import { ScrollScreen } from '@/components/ui/scroll-screen';
import { SignedOutView } from '@/components/ui/signed-out-view';
import { useAuth } from '@/context/auth';
import { goBack } from '@/lib/navigation';

function renderPlaceholder(content: ReactNode): ReactElement {
  const header = (
    <TopBar title="Form a company" dismissKind="close" onDismiss={() => goBack('/formation')} />
  );
  return <ScrollScreen header={header}>{content}</ScrollScreen>;
}

function OrderWizard({ id }: { id: string }): ReactElement {
  const { data: order, error, isFetchedAfterMount, refetch } = useOrder(id);
  // Forms start from the order as it is on opening, so a cached copy waits for the fetch.
  if (!isFetchedAfterMount) return renderPlaceholder(<LoadingPlaceholder rowCount={4} />);
  if (!order) {
    return renderPlaceholder(
      <ErrorView title="Couldn’t open this application" error={error} onRetry={refetch} />,
    );
  }
  if (order.state !== 'draft' && order.state !== 'changes_requested')
    return <OrderStatusRedirect id={id} />;
  return <FormationWizard order={order} />;
}

/** Returns to Order Status if it opened the wizard, and otherwise replaces the wizard with it. */
function OrderStatusRedirect({ id }: { id: string }): null {
  useFocusEffect(
    useCallback(() => router.dismissTo({ pathname: '/orders/[id]', params: { id } }), [id]),
  );
  return null;
}

export default function WizardScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  if (useAuth().user) return <OrderWizard key={id} id={id} />;
  return renderPlaceholder(
    <SignedOutView
      icon="business"
      title="Sign in to continue"
      message="Your application is saved to your account."
    />,
  );
}
