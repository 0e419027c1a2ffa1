/** No response came from Sifon's API: a network error, a timeout, or another server's page. */
export class UnreachableError extends Error {
  name = 'UnreachableError';
  reason = 'no_connection';
}

/** The API responded with an error. */
export class ApiError extends Error {
  name = 'ApiError';

  constructor({ status, body }) {
    super(`HTTP ${status} ${body.reason}: ${body.message}`);
    this.status = status;
    this.reason = body.reason;
    this.body = body;
  }
}

export const isRequestError = (error) =>
  error instanceof ApiError || error instanceof UnreachableError;
