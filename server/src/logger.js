import { pino } from 'pino';
import { pinoHttp } from 'pino-http';

// Allowlists: headers hold tokens, and a database error holds its parameters and the failing row.
const serializers = {
  req: (request) => ({ method: request.method, path: request.originalUrl.split('?')[0] }),
  res: (response) => ({ statusCode: response.statusCode }),
  err: (error) => ({ code: error.code, stack: error.stack }),
};

export const createLogger = (level) => pino({ level, serializers });

export const logRequests = (logger) =>
  pinoHttp({
    logger,
    serializers,
    wrapSerializers: false,
    customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
  });
