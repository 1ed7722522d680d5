const BANNER_DURATION_MS = 8000;
const BANNER_STYLE = `
  position: fixed; z-index: 1000; top: 8px; left: 50%; transform: translateX(-50%);
  display: grid; gap: 2px; width: min(100% - 16px, 420px); padding: 12px 16px;
  border: 0; border-radius: 18px; background: #2b2f3d; color: white; cursor: pointer;
  box-shadow: 0 8px 24px rgb(0 0 0 / 35%); font: 14px/20px system-ui; text-align: left`;

/** Imitates a phone's notification banner. */
export function showPushBanner(title: string, body: string, onTap: () => void): void {
  const banner = document.createElement('button');
  banner.style.cssText = BANNER_STYLE;
  banner.ariaLabel = `Notification: ${title}, ${body}`;
  banner.append(Object.assign(document.createElement('b'), { textContent: title }), body);
  banner.onclick = () => {
    banner.remove();
    onTap();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
