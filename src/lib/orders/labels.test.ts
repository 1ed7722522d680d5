import { describePurchase, describeQueueEntry, mergeWarnings } from '@/lib/orders/labels';
import { buildPayment } from '@test/formation';
import { buildQueueEntry } from '@test/orders';

it.each([
  [null, 'Standard'],
  [buildPayment({ status: 'declined' }), 'Standard'],
  [buildPayment({ refund: { status: 'pending', refunded_at: null } }), 'Standard · £118 paid'],
  [
    buildPayment({ refund: { status: 'succeeded', refunded_at: '2027-01-10T12:00:00Z' } }),
    'Standard · £118 refunded',
  ],
])('describes purchase %#', (payment, expected) => {
  expect(describePurchase({ package: 'standard', payment })).toBe(expected);
});

it('names the state of an order that is queued only for a message', () => {
  const entry = buildQueueEntry({ state: 'incorporated', waiting_since: '2027-01-10T09:00:00Z' });

  expect(describeQueueEntry(entry, Date.parse('2027-01-10T09:25:00Z'))).toBe(
    'Incorporated · waiting 25 min',
  );
});

it('merges warnings that share a title', () => {
  const warning = {
    step: 'identity',
    status: 'warning',
    title: 'Code needed',
    person_id: null,
  } as const;

  const merged = mergeWarnings([
    { ...warning, detail: 'Sam' },
    { ...warning, detail: 'Jo' },
  ]);

  expect(merged).toEqual([{ title: 'Code needed', detail: 'Sam, Jo' }]);
});
