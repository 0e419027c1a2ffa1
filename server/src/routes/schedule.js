import { hash } from 'node:crypto';
import { Router } from 'express';
import { requireCaller } from '../middleware/authentication.js';
import { parseScheduleDate } from '../validation/requests.js';

export function createScheduleRouter({ authService, scheduleService }) {
  return Router().get('/schedule', requireCaller(authService), async (request, response) => {
    const date = parseScheduleDate(request.query);
    const body = Buffer.from(await scheduleService.getScheduleJson(response.locals.caller, date));
    const etag = `"${hash('sha256', body, 'base64url')}"`;
    response.set('ETag', etag);

    // Express's own check never matches with Cache-Control: no-cache, which HTTP stacks add to a
    // conditional request. `includes` also accepts the W/ prefix that a compressing proxy adds.
    if (request.get('If-None-Match')?.includes(etag)) {
      response.status(304).end();
    } else {
      response.type('json').send(body);
    }
  });
}
