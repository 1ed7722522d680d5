// Reanimated skips springs and timings by default while Reduce Motion is on.

export const DURATIONS_MS = { short: 120, medium: 240, long: 380 } as const;

export const SPRINGS = {
  press: { damping: 20, stiffness: 340, mass: 0.6 },
  indicator: { damping: 26, stiffness: 280, mass: 0.8 },
} as const;

export const PRESSED_SCALES = { button: 0.97, row: 0.99, icon: 0.9 } as const;
