import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { notFound } from '@rigseat/domain';

import { answerError } from './http/answerError';
import { logRequests } from './http/logRequests';
import { mountRoutes } from './http/mountRoutes';
import { Refused } from './refused';
import { routes } from './routes';
import type { Services } from './services';

export function buildApp(services: Services): Express {
  const app = express();
  app.use(logRequests(services.logger), helmet(), compression());
  mountRoutes(app, services, routes);
  app.use(() => {
    throw new Refused(notFound('address'));
  });
  app.use(answerError);
  return app;
}
