import type { Order } from '@/api/generated';
import { buildTimelineSteps } from '@/lib/orders/timeline';
import { buildTimeline } from '@test/orders';

const NOW = Date.parse('2027-01-10T12:00:00');

function buildSteps(states: Order['state'][], timeline = buildTimeline(states)) {
  return buildTimelineSteps({ state: states.at(-1)!, timeline }, NOW);
}

it.each<[Order['state'][], string[]]>([
  [['paid'], ['done', 'upcoming', 'upcoming', 'upcoming']],
  [
    ['paid', 'identity_review'],
    ['done', 'current', 'upcoming', 'upcoming'],
  ],
  [
    ['paid', 'identity_review', 'changes_requested'],
    ['done', 'done', 'blocked', 'upcoming', 'upcoming'],
  ],
  [
    ['paid', 'identity_review', 'awaiting_register'],
    ['done', 'done', 'current', 'upcoming'],
  ],
  [
    ['paid', 'identity_review', 'awaiting_register', 'incorporated'],
    ['done', 'done', 'done', 'done'],
  ],
  [
    ['paid', 'identity_review', 'awaiting_register', 'rejected'],
    ['done', 'done', 'done', 'failed'],
  ],
  [
    ['paid', 'cancelled'],
    ['done', 'cancelled'],
  ],
  [
    ['paid', 'identity_review', 'cancelled'],
    ['done', 'interrupted', 'cancelled'],
  ],
])('gives the history %j the statuses %j', (states, expected) => {
  expect(buildSteps(states).map(({ status }) => status)).toEqual(expected);
});

it('names a return to review as a resubmission', () => {
  const steps = buildSteps(['paid', 'identity_review', 'changes_requested', 'identity_review']);

  expect(steps[3].title).toBe('Resubmitted for review');
});

it('keeps the reason of an earlier request', () => {
  const timeline = [
    ...buildTimeline(['paid', 'changes_requested'], 'Retake the photo.'),
    ...buildTimeline(['identity_review']),
  ];

  expect(buildSteps(['identity_review'], timeline)[1].reason).toBe('Retake the photo.');
});

it('dates a past step', () => {
  expect(buildSteps(['paid'])[0].detail).toBe('Yesterday, 14:20');
});
