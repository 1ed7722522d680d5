import type { Order, TimelineEntry } from '@/api/generated';
import { formatDay, formatTime } from '@/lib/format';
import { isClosed } from '@/lib/orders/labels';

type OrderState = Order['state'];

export type TimelineOrder = Pick<Order, 'state' | 'timeline'>;
export type StepStatus =
  'done' | 'current' | 'blocked' | 'failed' | 'cancelled' | 'interrupted' | 'upcoming';

export interface TimelineStep {
  title: string;
  detail: string;
  status: StepStatus;
  /** Empty on the latest step, whose reason the screen shows above the timeline. */
  reason: string;
}

const STEP_TITLES: Record<OrderState, string> = {
  draft: 'Started',
  paid: 'Paid',
  identity_review: 'Identity review',
  changes_requested: 'Changes requested',
  awaiting_register: 'With the register',
  incorporated: 'Incorporated',
  rejected: 'Rejected by the register',
  cancelled: 'Cancelled',
};

/** The status of a step while the order is in its state. */
const ENTRY_STATUSES: Record<OrderState, StepStatus> = {
  draft: 'current',
  paid: 'done',
  identity_review: 'current',
  changes_requested: 'blocked',
  awaiting_register: 'current',
  incorporated: 'done',
  rejected: 'failed',
  cancelled: 'cancelled',
};

const EXPECTED_STEPS: { state: OrderState; detail: string }[] = [
  { state: 'identity_review', detail: 'An agent checks everyone’s details' },
  { state: 'awaiting_register', detail: 'Usually 1 to 2 working days' },
  { state: 'incorporated', detail: 'The certificate arrives here' },
];

function getStepTitle(entry: TimelineEntry, previousEntry: TimelineEntry | undefined): string {
  const isResubmission =
    entry.state === 'identity_review' && previousEntry?.state === 'changes_requested';
  return isResubmission ? 'Resubmitted for review' : STEP_TITLES[entry.state];
}

function getStepStatus(entry: TimelineEntry, nextEntry: TimelineEntry | undefined): StepStatus {
  const status = ENTRY_STATUSES[entry.state];
  if (!nextEntry || status === 'done') return status;
  return nextEntry.state === 'cancelled' ? 'interrupted' : 'done';
}

function listPastSteps({ timeline }: TimelineOrder, now: number): TimelineStep[] {
  return timeline.map((entry, index) => {
    const isLatest = index === timeline.length - 1;
    return {
      title: getStepTitle(entry, timeline[index - 1]),
      detail: `${formatDay(entry.occurred_at, now)}, ${formatTime(entry.occurred_at)}`,
      status: getStepStatus(entry, timeline[index + 1]),
      reason: isLatest ? '' : entry.reason,
    };
  });
}

function listUpcomingSteps(order: TimelineOrder): TimelineStep[] {
  if (isClosed(order)) return [];
  const reachedStates = order.timeline.map(({ state }) => state);
  return EXPECTED_STEPS.filter(({ state }) => !reachedStates.includes(state)).map(
    ({ state, detail }) => ({ title: STEP_TITLES[state], detail, status: 'upcoming', reason: '' }),
  );
}

/** Returns the order's history, oldest first, followed by the steps that it has yet to reach. */
export function buildTimelineSteps(order: TimelineOrder, now: number): TimelineStep[] {
  return [...listPastSteps(order, now), ...listUpcomingSteps(order)];
}

/** Returns why the order entered its current state, or an empty string. */
export function getLatestReason({ timeline }: TimelineOrder): string {
  return timeline.at(-1)?.reason ?? '';
}
