import type { Page } from '@playwright/test';

/** Answers the simulated system prompts in turn; true passes. Any further prompt fails. */
export function answerUnlockPrompts(page: Page, answers: boolean[]) {
  const remainingAnswers = [...answers];
  page.on('dialog', (dialog) => (remainingAnswers.shift() ? dialog.accept() : dialog.dismiss()));
}

function setVisibility(visibilityState: string) {
  Object.defineProperty(document, 'visibilityState', {
    configurable: true,
    value: visibilityState,
  });
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Sends the app to the background and back. Needs `page.clock.install()` before the page loads. */
export async function leaveApp(page: Page, minutes: number) {
  await page.evaluate(setVisibility, 'hidden');
  await page.clock.fastForward(minutes * 60_000);
  await page.evaluate(setVisibility, 'visible');
}
