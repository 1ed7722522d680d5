import { listSteps, resolveStep } from '@/lib/formation/steps';
import { buildOrder, buildPayment, buildSteps } from '@test/formation';

const PAID_AT = '2027-01-10T09:00:00Z';

it('resumes a draft at its first incomplete step', () => {
  expect(resolveStep(buildOrder({ first_incomplete_step: 'sic' }))).toBe('sic');
});

it('opens a paid order at the review', () => {
  expect(resolveStep(buildOrder({ paid_at: PAID_AT, first_incomplete_step: 'sic' }))).toBe(
    'review',
  );
});

it('offers no payment step for a paid order', () => {
  expect(listSteps({ paid_at: PAID_AT }).at(-1)).toBe('review');
});

it('stays on payment while an attempt is open', () => {
  expect(resolveStep(buildOrder({ payment: buildPayment({ status: 'pending' }) }), 'name')).toBe(
    'payment',
  );
});

it('sends an incomplete draft from payment to the review', () => {
  const steps = buildSteps({ sic: [{ person_id: null, field: 'sic_codes', message: 'Choose.' }] });

  expect(resolveStep(buildOrder({ steps }), 'payment')).toBe('review');
});

it('sends a draft with unsaved answers from payment to the review', () => {
  expect(resolveStep(buildOrder(), 'payment', true)).toBe('review');
});
