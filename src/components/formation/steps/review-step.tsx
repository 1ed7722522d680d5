import { useEffect, type ReactElement, type ReactNode } from 'react';

import { useCheckOrderName, useResubmitOrder } from '@/api/orders';
import { ApplicationSummary } from '@/components/formation/review/application-summary';
import { ComplianceChecks } from '@/components/formation/review/compliance-checks';
import { LegalStatements } from '@/components/formation/review/legal-statements';
import { PackageChoice } from '@/components/formation/review/package-choice';
import { StepScreen } from '@/components/formation/wizard/step-screen';
import { useWizard } from '@/components/formation/wizard/wizard-context';
import { AppText } from '@/components/ui/app-text';
import { Banner } from '@/components/ui/banner';
import { isReadyToSend } from '@/lib/formation/steps';

export function ReviewStep(): ReactElement {
  const { order, pendingAnswers, goToNext } = useWizard();
  const { mutate: checkName } = useCheckOrderName(order.id);
  const resubmission = useResubmitOrder(order.id);
  const isPaid = order.paid_at !== null;
  const hasFailure =
    pendingAnswers.length > 0 || order.compliance_checks.some(({ status }) => status === 'failed');
  const isReady = !hasFailure && isReadyToSend(order);

  useEffect(() => checkName(), [checkName, order.proposed_name]);

  function renderNotice(): ReactNode {
    if (resubmission.error) return <Banner tone="error" message={resubmission.error.message} />;
    if (isReady) return null;
    return (
      <AppText variant="detail" color="textSecondary" isCentered>
        {hasFailure
          ? 'Fix the failed checks to go on.'
          : 'Confirm the statements at the end to go on.'}
      </AppText>
    );
  }

  const action = isPaid
    ? { label: 'Resubmit', isLoading: resubmission.isPending, onPress: () => resubmission.mutate() }
    : { label: 'Continue to payment', onPress: goToNext };
  return (
    <StepScreen mainAction={{ ...action, disabled: !isReady }} notice={renderNotice()}>
      <ComplianceChecks />
      <ApplicationSummary />
      {!isPaid && <PackageChoice />}
      <LegalStatements />
    </StepScreen>
  );
}
