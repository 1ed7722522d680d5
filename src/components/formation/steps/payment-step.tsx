import type { ReactElement, ReactNode } from 'react';

import type { Payment } from '@/api/generated';
import { IconLine } from '@/components/formation/icon-line';
import { PriceBreakdown } from '@/components/formation/payment/price-breakdown';
import { usePayment } from '@/components/formation/payment/use-payment';
import { StepScreen } from '@/components/formation/wizard/step-screen';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { ActionButton } from '@/components/ui/action-button';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { GradientHeader } from '@/components/ui/gradient-header';
import { Section } from '@/components/ui/section';
import { SurfaceCard } from '@/components/ui/surface-card';
import { formatPence } from '@/lib/format';
import { PACKAGE_NAMES } from '@/lib/formation/labels';
import { hasOpenPayment } from '@/lib/formation/steps';

const OPEN_PAYMENT_LABELS: Partial<Record<Payment['status'], string>> = {
  pending: 'Retry payment',
  action_required: 'Continue to checkout',
};

function PaymentStatusBanner({ payment }: { payment: Payment | null }): ReactNode {
  switch (payment?.status) {
    case 'pending':
      return (
        <Banner
          tone="warning"
          icon="time"
          message="We’re confirming your payment. You won’t be charged twice."
        />
      );
    case 'action_required':
      return <Banner icon="card" message="Finish your payment at the secure checkout." />;
    case 'declined':
      return (
        <Banner
          tone="error"
          message={`${payment.decline_reason || 'The payment was declined.'} You haven’t been charged.`}
        />
      );
    case 'cancelled':
      return (
        <Banner
          tone="neutral"
          message="The last payment was cancelled. You haven’t been charged."
        />
      );
    default:
      return null;
  }
}

export function PaymentStep(): ReactElement {
  const { order } = useWizard();
  const { activeAction, error, pay, cancel } = usePayment(order);
  const total = formatPence(order.price.amount_pence);
  const packageName = PACKAGE_NAMES[order.package];
  const label = (order.payment && OPEN_PAYMENT_LABELS[order.payment.status]) ?? `Pay ${total}`;

  const notice = (
    <>
      {error && <Banner tone="error" message={error.message} />}
      {!error && !activeAction && <PaymentStatusBanner payment={order.payment} />}
      {hasOpenPayment(order) && (
        <ActionButton
          label="Cancel payment"
          variant="secondary"
          disabled={activeAction === 'pay'}
          isLoading={activeAction === 'cancel'}
          onPress={cancel}
        />
      )}
    </>
  );

  return (
    <StepScreen
      mainAction={{
        label,
        icon: 'lock-closed',
        disabled: activeAction === 'cancel',
        isLoading: activeAction === 'pay',
        onPress: pay,
      }}
      notice={notice}
    >
      <GradientHeader>
        <AppText variant="detailStrong" color="onGradientSecondary">
          {packageName} formation
        </AppText>
        <AppText variant="title" color="onFill">
          {order.proposed_name}
        </AppText>
      </GradientHeader>
      <PriceBreakdown packageName={packageName} price={order.price} />
      <Section title="What happens next">
        <SurfaceCard>
          <IconLine
            icon="shield-checkmark"
            iconColor="accent"
            text="An agent checks your details and ID"
          />
          <IconLine icon="paper-plane" iconColor="accent" text="We file with Companies House" />
          <IconLine icon="ribbon" iconColor="accent" text="Your certificate arrives in the app" />
          <IconLine
            icon="arrow-undo"
            iconColor="accent"
            text="Full refund if you cancel before filing"
          />
        </SurfaceCard>
      </Section>
    </StepScreen>
  );
}
