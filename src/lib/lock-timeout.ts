export const LOCK_TIMEOUT_MINUTES = 5;
export const LOCK_TIMEOUT_MS = LOCK_TIMEOUT_MINUTES * 60 * 1000;
/** Network time synchronisation moves the wall clock by less than this. */
const CLOCK_TOLERANCE_MS = 5000;

export interface ClockReading {
  /** Runs while the device sleeps, but the user can change it. */
  wallMs: number;
  /** Cannot be changed, but stops while the device sleeps. */
  monotonicMs: number;
}

export function readClocks(): ClockReading {
  return { wallMs: Date.now(), monotonicMs: performance.now() };
}

/** True if either clock advanced by `LOCK_TIMEOUT_MS`, or the wall clock was set back. */
export function hasLockTimedOut(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.wallMs - start.wallMs;
  const monotonicElapsedMs = end.monotonicMs - start.monotonicMs;
  const isClockSetBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
  return isClockSetBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= LOCK_TIMEOUT_MS;
}
