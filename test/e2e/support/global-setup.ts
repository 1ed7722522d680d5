import { PREVIEW_URL, REGISTER_RATE_LIMIT } from './addresses';
import { sendRegisterCommand } from './register';

/** Requests the preview's bundle once, so that no journey's timeout includes bundling it. */
async function warmPreview() {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = html.match(/<script src="([^"]+)"/)![1].replaceAll('&amp;', '&');
  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`preview bundle failed with ${response.status}: ${body}`);
}

export default async function setUpJourneys() {
  await Promise.all([
    warmPreview(),
    sendRegisterCommand('enforce_quota', { limit: REGISTER_RATE_LIMIT }),
  ]);
}
