const VISIBLE_MS = 4000;

/** Stands in for the maps app and the dialer: shows the URL that a phone would open. */
export default async function showOpenedUrl(url) {
  const output = document.createElement('output');
  output.textContent = url;
  output.dataset.testid = 'opened-url';
  output.style.cssText = `position: fixed; inset: 8px 8px auto; padding: 12px; border-radius: 8px;
    background: black; color: white; font: 14px monospace; overflow-wrap: anywhere;
    pointer-events: none`;
  document.body.append(output);
  setTimeout(() => output.remove(), VISIBLE_MS);
}
