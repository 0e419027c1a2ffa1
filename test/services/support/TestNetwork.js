export const LOGIN_PAGE = {
  status: 200,
  headers: { 'content-type': 'text/html', date: 'Thu, 01 Jan 2015 00:00:00 GMT' },
  body: '<html><body>Accept the terms to use this Wi-Fi</body></html>',
};

export const createErrorResponse = (status, reason) => ({
  status,
  headers: {},
  body: { reason, message: reason },
});

export const isWrite = ({ headers }) => 'Idempotency-Key' in headers;
export const isFetch = ({ method }) => method === 'GET';
export const isRefresh = ({ path }) => path === '/auth/refresh';

/** An `httpClient` between one phone and the server that logs and manipulates requests. */
export default class TestNetwork {
  isOffline = false;
  /** Every request that the phone tried to send. */
  requests = [];
  /** If set, `interceptor(request, forward)` returns the response; `forward()` asks the server. */
  interceptor = null;

  #httpClient;
  #forwardedCount = 0;

  constructor(httpClient) {
    this.#httpClient = httpClient;
  }

  async send(request) {
    this.requests.push(request);
    if (this.isOffline) {
      throw new Error('Network Error');
    }
    const forward = () => this.#forwardRequest(request);
    return this.interceptor ? this.interceptor(request, forward) : forward();
  }

  /** Answers the matching requests with `response`, without asking the server. */
  stubResponses(isMatch, response) {
    this.interceptor = (request, forward) => (isMatch(request) ? response : forward());
  }

  /** Holds back the server's responses to the matching requests. Returns the release function. */
  holdResponses(isMatch) {
    let release;
    const released = new Promise((resolve) => {
      release = resolve;
    });
    this.interceptor = (request, forward) => forward().finally(() => isMatch(request) && released);
    return release;
  }

  /** Resolves when the app can do nothing more without a timer, a tap or a held response. */
  async waitUntilIdle() {
    do {
      await new Promise((resolve) => setTimeout(resolve, 1));
    } while (this.#forwardedCount > 0);
  }

  async #forwardRequest(request) {
    this.#forwardedCount += 1;
    try {
      return await this.#httpClient.send(request);
    } finally {
      this.#forwardedCount -= 1;
    }
  }
}
