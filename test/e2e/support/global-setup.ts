import { PREVIEW_URL, REGISTER_RATE_LIMIT, REGISTER_URL } from './addresses';

/** Requests the preview's bundle once, so that no journey's timeout includes bundling it. */
async function warmPreview() {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = html.match(/<script src="([^"]+)"/)![1].replaceAll('&amp;', '&');
  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`preview bundle failed with ${response.status}: ${body}`);
}

async function raiseRegisterQuota() {
  await fetch(`${REGISTER_URL}/_control/enforce_quota`, {
    method: 'POST',
    body: JSON.stringify({ limit: REGISTER_RATE_LIMIT }),
  });
}

export default async function setUpJourneys() {
  await Promise.all([warmPreview(), raiseRegisterQuota()]);
}
