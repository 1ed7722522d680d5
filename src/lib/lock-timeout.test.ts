import { hasLockTimedOut } from '@/lib/lock-timeout';

const MINUTE_MS = 60_000;
const START = { wallMs: 1_800_000_000_000, monotonicMs: 5000 };

it.each([
  ['just under 5 minutes', 5 * MINUTE_MS - 1, 5 * MINUTE_MS - 1, false],
  ['5 minutes', 5 * MINUTE_MS, 5 * MINUTE_MS, true],
  ['4 minutes of device sleep', 4 * MINUTE_MS, 1000, false],
  ['6 minutes of device sleep', 6 * MINUTE_MS, 1000, true],
  ['6 minutes with the clock set back by 5', MINUTE_MS, 6 * MINUTE_MS, true],
  ['device sleep with the clock set back before the start', -MINUTE_MS, 1000, true],
  ['a minute with a 2-second time correction', MINUTE_MS - 2000, MINUTE_MS, false],
])('decides on %s', (_description, wallElapsedMs, monotonicElapsedMs, expected) => {
  const end = {
    wallMs: START.wallMs + wallElapsedMs,
    monotonicMs: START.monotonicMs + monotonicElapsedMs,
  };

  expect(hasLockTimedOut(START, end)).toBe(expected);
});
