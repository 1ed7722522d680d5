import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './render-app';

/** Presses the button that was rendered last with this name, and lets its effects finish. */
export async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await advanceTime(50);
  await advanceTime(50);
}
