const HTTPS_URL_PATTERN = /^https:\/\/[a-z0-9.-]+(:\d{1,5})?(\/[^\s?#]*)?$/i;

/** Completes typed text to an HTTPS base URL. Returns null for any other kind of address. */
export function parseServerUrl(text) {
  const address = text.trim();
  const url = address.includes('://') ? address : `https://${address}`;
  return HTTPS_URL_PATTERN.test(url)
    ? url.replace(/^https/i, 'https').replace(/\/+$/, '')
    : null;
}
