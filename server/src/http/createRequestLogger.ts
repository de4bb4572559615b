import type { RequestHandler } from 'express';
import type { Logger } from '../logger';

/** Logs the route pattern of each request, never its URL, headers or client address. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      logger.info(
        {
          method: request.method,
          route: (request.route as { path: string } | undefined)?.path,
          status: response.headersSent ? response.statusCode : undefined,
          durationMs: Math.round(performance.now() - startTime),
        },
        response.headersSent ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}
