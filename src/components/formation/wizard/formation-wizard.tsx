import { Stack } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import type { Order } from '@/api/generated';
import { PersonEditor } from '@/components/formation/people/person-editor';
import { ControlStep } from '@/components/formation/steps/control-step';
import { DirectorsStep } from '@/components/formation/steps/directors-step';
import { IdentityStep } from '@/components/formation/steps/identity-step';
import { NameStep } from '@/components/formation/steps/name-step';
import { OfficeStep } from '@/components/formation/steps/office-step';
import { PaymentStep } from '@/components/formation/steps/payment-step';
import { ReviewStep } from '@/components/formation/steps/review-step';
import { ShareholdersStep } from '@/components/formation/steps/shareholders-step';
import { SicStep } from '@/components/formation/steps/sic-step';
import { useAnswerQueue } from '@/components/formation/wizard/use-answer-queue';
import { useWizardNavigation } from '@/components/formation/wizard/use-wizard-navigation';
import { WizardContext } from '@/components/formation/wizard/wizard-context';
import type { Step } from '@/lib/formation/steps';

const STEP_COMPONENTS: Record<Step, ComponentType> = {
  name: NameStep,
  office: OfficeStep,
  directors: DirectorsStep,
  shareholders: ShareholdersStep,
  control: ControlStep,
  sic: SicStep,
  identity: IdentityStep,
  review: ReviewStep,
  payment: PaymentStep,
};

export function FormationWizard({ order }: { order: Order }): ReactNode {
  const loadedQueue = useAnswerQueue(order.id);
  const navigation = useWizardNavigation(order, Boolean(loadedQueue?.pendingAnswers.length));
  if (!loadedQueue) return null;

  const { step, personId } = navigation.location;
  const StepComponent = STEP_COMPONENTS[step];
  return (
    <WizardContext value={{ order, ...loadedQueue, ...navigation }}>
      {/* The iOS back swipe would close the whole wizard where the user expects one step back. */}
      <Stack.Screen options={{ gestureEnabled: !navigation.goToPrevious }} />
      {personId ? <PersonEditor key={personId} personId={personId} /> : <StepComponent />}
    </WizardContext>
  );
}
