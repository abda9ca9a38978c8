import cookieParser from 'cookie-parser';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { notFound } from '@rigseat/domain';

import { answerError } from './http/answerError';
import { compress } from './http/compress';
import { logRequests } from './http/logRequests';
import { mountRoutes } from './http/mountRoutes';
import { serveWebsite } from './http/serveWebsite';
import { Refused } from './refused';
import { routes } from './routes';
import type { Services } from './services';

/** `websiteDirectory` holds the website's build. Without one, the app is the API alone. */
export function buildApp(services: Services, websiteDirectory?: string): Express {
  const app = express();
  app.set('trust proxy', services.trustProxy ?? 0);
  app.use(logRequests(services.logger), helmet(), compress(), cookieParser());
  mountRoutes(app, services, routes);
  if (websiteDirectory) app.use(serveWebsite(websiteDirectory));
  app.use(() => {
    throw new Refused(notFound('address'));
  });
  app.use(answerError);
  return app;
}
