import axios from 'axios';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The transport to the API. Its one method is the interface that a test double implements. */
export default class HttpClient {
  #axios;

  constructor(baseURL, timeoutMs = REQUEST_TIMEOUT_MS) {
    this.#axios = axios.create({ baseURL, timeout: timeoutMs, validateStatus: null });
  }

  /**
   * Resolves for any HTTP status, and rejects on a network error or a timeout.
   * @returns {Promise<{status: number, headers: object, body: unknown}>} Header names are lowercase.
   */
  async send({ method, path, headers, body }) {
    const response = await this.#axios.request({ method, url: path, headers, data: body });
    return { status: response.status, headers: response.headers, body: response.data };
  }
}
