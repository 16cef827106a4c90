// One log line for each request. Headers, queries and bodies stay out of it.

import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

export const logRequests =
  (log: Logger): RequestHandler =>
  ({ method, path }, response, next) => {
    const startedAt = performance.now();
    response.on('close', () => {
      const ms = Math.round(performance.now() - startedAt);
      log.info(
        {
          method,
          path,
          status: response.statusCode,
          ms,
          userId: response.locals.userId,
        },
        'request'
      );
    });
    next();
  };
