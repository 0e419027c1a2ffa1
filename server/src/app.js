import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { logRequests } from './logger.js';
import { rejectUnknownRoute, sendError } from './middleware/errors.js';
import { setCommonHeaders } from './middleware/headers.js';
import { createAuthRouter } from './routes/auth.js';
import { createHealthRouter } from './routes/health.js';
import { createScheduleRouter } from './routes/schedule.js';
import { createWriteRouter } from './routes/writes.js';

const CORS_OPTIONS = { exposedHeaders: ['Date', 'ETag', 'Retry-After'], maxAge: 7200 };

/** Creates the Express app. Without `corsOrigins` it sends no CORS headers. */
export function createApp({ services, clock, logger, trustedProxyCount, corsOrigins }) {
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);

  app.use(logRequests(logger), helmet(), setCommonHeaders(clock));
  if (corsOrigins) {
    app.use(cors({ ...CORS_OPTIONS, origin: corsOrigins }));
  }
  app.use(
    createScheduleRouter(services),
    createWriteRouter(services),
    createAuthRouter(services),
    createHealthRouter(services),
  );
  app.use(rejectUnknownRoute, sendError);
  return app;
}
