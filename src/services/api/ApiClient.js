import { REASON_STATUS } from '@sifon/rules';
import { ApiError, UnreachableError } from './errors.js';

const RULE_STATUSES = [409, 422];

// A newer server may add rules, so any reason counts with their statuses.
function isApiErrorResponse({ status, body }) {
  const hasErrorShape = typeof body?.reason === 'string' && typeof body.message === 'string';
  return hasErrorShape && (REASON_STATUS[body.reason] === status || RULE_STATUSES.includes(status));
}

/** Sends requests, and tells the API's own responses from a proxy's or a Wi-Fi login page's. */
export default class ApiClient {
  #device;
  #clock;

  constructor({ device, clock }) {
    this.#device = device;
    this.#clock = clock;
  }

  /**
   * @param {object} request `{ method, path, headers, body }`.
   * @param {(response: object) => boolean} request.isSuccess Recognizes this call's own response.
   * @throws {ApiError | UnreachableError}
   */
  async request({ isSuccess, headers, ...request }) {
    const sentAt = this.#clock.getSystemTime();
    const response = await this.#device.httpClient
      .send({ ...request, headers: { ...headers, 'X-Time-Zone': this.#device.getTimeZone() } })
      .catch((error) => {
        throw new UnreachableError(`${request.method} ${request.path} failed: ${error.message}`);
      });
    const isApiError = isApiErrorResponse(response);
    if (!isApiError && !isSuccess(response)) {
      throw new UnreachableError(
        `${request.method} ${request.path} got an HTTP ${response.status} that is not the API's`,
      );
    }
    if (response.headers.date) {
      await this.#clock.observeServerTime(Date.parse(response.headers.date), sentAt);
    }
    if (isApiError) {
      throw new ApiError(response);
    }
    return response;
  }
}
