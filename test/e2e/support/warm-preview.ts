import { PREVIEW_URL } from './addresses';

/** Requests the preview's bundle once, so that no journey's timeout includes bundling it. */
export default async function warmPreview() {
  const html = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = html.match(/<script src="([^"]+)"/)![1].replaceAll('&amp;', '&');
  const response = await fetch(new URL(bundlePath, PREVIEW_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`preview bundle failed with ${response.status}: ${body}`);
}
