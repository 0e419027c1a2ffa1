import express from 'express';
import { ApiError } from '../ApiError.js';

// Thousands of levels fit in 64 kB and overflow the stacks of JSON.stringify and PostgreSQL.
const MAX_DEPTH = 64;

// PostgreSQL can store neither NUL nor a lone surrogate. Replacing them keeps the rest of the write.
const sanitizeText = (text) => text.toWellFormed().replaceAll('\0', '\uFFFD');

function sanitizeJson(value, depth = 0) {
  if (depth > MAX_DEPTH) {
    throw new ApiError('malformed', { message: `The body is nested over ${MAX_DEPTH} levels.` });
  }
  if (typeof value === 'string') {
    return sanitizeText(value);
  }
  if (value === null || typeof value !== 'object') {
    return value;
  }
  if (Array.isArray(value)) {
    return value.map((item) => sanitizeJson(item, depth + 1));
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [sanitizeText(key), sanitizeJson(item, depth + 1)]),
  );
}

function sanitizeBody(request, response, next) {
  // The parser skips the body of a client that has disconnected. Judging that write as empty would
  // store the wrong response for its retry. `request.is` returns null only without a body.
  if (request.body === undefined && request.is('json') !== null) {
    throw new ApiError('unavailable', {
      message: 'The connection closed before the body was read.',
    });
  }
  if (Array.isArray(request.body)) {
    throw new ApiError('malformed', { message: 'The body must be a JSON object.' });
  }
  request.body = sanitizeJson(request.body ?? {});
  next();
}

/**
 * Sets `request.body` to an object that PostgreSQL can store. Content-Type is ignored: a skipped
 * body would finish an order without its remark.
 */
export const parseJsonBody = [express.json({ limit: '64kb', type: () => true }), sanitizeBody];
