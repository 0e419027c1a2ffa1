import { Router } from 'express';
import { parseJsonBody } from '../middleware/jsonBody.js';
import { parseCredentials, parseRefreshToken } from '../validation/requests.js';

export function createAuthRouter({ authService }) {
  return Router()
    .post('/auth/login', parseJsonBody, async (request, response) => {
      response.json(await authService.signIn(parseCredentials(request.body), request.ip));
    })
    .post('/auth/refresh', parseJsonBody, async (request, response) => {
      response.json(await authService.refreshSession(parseRefreshToken(request.body)));
    })
    .post('/auth/logout', parseJsonBody, async (request, response) => {
      await authService.signOut(parseRefreshToken(request.body));
      response.json({});
    });
}
