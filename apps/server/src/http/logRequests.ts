import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs no headers, query or body: that is where passwords, codes and tokens travel. */
export function logRequests(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    serializers: {
      req: (request: Request) => ({ method: request.method, path: request.url.split('?')[0] }),
      res: (response: Response) => ({ status: response.statusCode }),
    },
  });
}
