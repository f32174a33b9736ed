import { attempt } from 'es-toolkit';

function parseUrl(text: string): URL | null {
  const [, url] = attempt(() => new URL(text.trim()));
  return url;
}

/** Returns the normalized URL, or null when `text` is not an https URL. */
export function toHttpsUrl(text: string): string | null {
  const url = parseUrl(text);
  return url?.protocol === 'https:' ? url.href : null;
}

export function getHostname(text: string): string {
  return parseUrl(text)?.hostname ?? '';
}

/** Pages create their own iframes as `about:blank` and `about:srcdoc`. */
export function isAllowedInBrowser(url: string): boolean {
  return url === 'about:blank' || url === 'about:srcdoc' || toHttpsUrl(url) !== null;
}
