import { ApiError } from '../ApiError.js';

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parser mark the client's errors with a 4xx status.
  if (error.status === 413) {
    return new ApiError('too_large');
  }
  return new ApiError(error.status >= 400 && error.status < 500 ? 'malformed' : 'unavailable');
}

export function rejectUnknownRoute() {
  throw new ApiError('not_found');
}

export function sendError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, body } = convertToApiError(error);
  if (body.reason === 'unavailable') {
    // pino-http logs `response.err` with the request.
    response.err = error;
  }
  if (body.retryAfterSeconds) {
    response.set('Retry-After', body.retryAfterSeconds);
  }
  response.status(status).json(body);
}
