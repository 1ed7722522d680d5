import type { Order, StepProblem, StepResult } from '@/api/generated';

export type Step = StepResult['step'];

export const STEPS = [
  'name',
  'office',
  'directors',
  'shareholders',
  'control',
  'sic',
  'identity',
  'review',
  'payment',
] as const satisfies Step[];

export function parseStep(text: string | undefined): Step | undefined {
  return STEPS.find((step) => step === text);
}

/** An order that is being resubmitted is already paid for, so it ends at the review. */
export function listSteps(order: Pick<Order, 'paid_at'>): Step[] {
  return STEPS.filter((step) => step !== 'payment' || order.paid_at === null);
}

export function listProblems(order: Order, steps: Step[]): StepProblem[] {
  return order.steps.filter(({ step }) => steps.includes(step)).flatMap(({ problems }) => problems);
}

export function hasOpenPayment({ payment }: Order): boolean {
  return payment?.status === 'pending' || payment?.status === 'action_required';
}

export function isReadyToSend(order: Order): boolean {
  return order.steps.every(({ step, is_complete }) => is_complete || step === 'payment');
}

/** Returns `requestedStep` if the order allows it, and otherwise the step to resume at. */
export function resolveStep(order: Order, requestedStep?: Step, hasUnsavedAnswers = false): Step {
  if (hasOpenPayment(order)) return 'payment';
  const isPaid = order.paid_at !== null;
  const step = requestedStep ?? (isPaid ? null : order.first_incomplete_step) ?? 'review';
  return step === 'payment' && (isPaid || hasUnsavedAnswers || !isReadyToSend(order))
    ? 'review'
    : step;
}
