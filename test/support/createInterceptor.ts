import type { RequestHandler } from 'express';

/** Creates middleware that records a stand-in's traffic and lets a test answer in its place. */
export function createInterceptor() {
  const interceptor = {
    requestPaths: [] as string[],
    responses: [] as { path: string; status: number }[],
    /** While set, receives each request before the stand-in. */
    handler: undefined as RequestHandler | undefined,
    countRequests: (pathPart: string) =>
      interceptor.requestPaths.filter((path) => path.includes(pathPart)).length,
    reset() {
      Object.assign(interceptor, { requestPaths: [], responses: [], handler: undefined });
    },
    middleware: ((request, response, next) => {
      const path = request.originalUrl;
      interceptor.requestPaths.push(path);
      response.on('finish', () => interceptor.responses.push({ path, status: response.statusCode }));
      if (interceptor.handler) void interceptor.handler(request, response, next);
      else next();
    }) as RequestHandler,
  };
  return interceptor;
}
