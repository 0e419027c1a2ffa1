import { ApiError } from '../ApiError.js';

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

/** Resolves the bearer token into `response.locals.caller`. */
export function requireCaller(authService) {
  return async (request, response, next) => {
    const accessToken = request.get('Authorization')?.match(BEARER_PATTERN)?.[1];
    if (!accessToken) {
      throw new ApiError('token_invalid');
    }
    response.locals.caller = await authService.findCaller(accessToken, request.get('X-Time-Zone'));
    next();
  };
}
