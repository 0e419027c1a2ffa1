const HINT = 'Set it in .env or in the environment, for example to https://sifon.example.com';

/**
 * Returns the API's base URL without a trailing slash. The build and the app both check with it.
 * @param {string | undefined} setting The value of `SIFON_API_URL`.
 * @param {{isDevelopment: boolean}} options Only development accepts `http:`.
 */
export default function parseApiUrl(setting, { isDevelopment }) {
  const text = setting?.trim();
  if (!text) {
    throw new Error(`SIFON_API_URL is not set. ${HINT}`);
  }
  const protocols = isDevelopment ? ['https:', 'http:'] : ['https:'];
  const url = URL.canParse(text) ? new URL(text) : null;
  if (!protocols.includes(url?.protocol)) {
    const prefixes = protocols.map((protocol) => `${protocol}//`).join(' or ');
    throw new Error(`SIFON_API_URL must be a URL that starts with ${prefixes}. ${HINT}`);
  }
  if (url.username || url.password || url.search || url.hash) {
    throw new Error(`SIFON_API_URL must have no credentials, query or fragment. ${HINT}`);
  }
  return url.origin + url.pathname.replace(/\/+$/, '');
}
