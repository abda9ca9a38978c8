import express, { type Express } from 'express';

import type { Services } from '../services';
import type { Route } from './route';

// Any content type, so that a body that is not JSON is refused and not ignored.
const readJson = express.json({ limit: '1mb', type: () => true });

export function mountRoutes(app: Express, services: Services, routes: Route[]): void {
  for (const route of routes) {
    app[route.method](route.path, route.readBody ?? readJson, async (request, response) => {
      // Phones set their clock by the Date header.
      response.setHeader('Date', new Date(services.clock.now()).toUTCString());
      // Signing out cannot clear a phone's or a browser's own cache, so nothing goes into it.
      response.setHeader('Cache-Control', 'no-store');
      // fetch() sends "no-cache" with every If-None-Match, and Express then never answers 304.
      delete request.headers['cache-control'];

      const answer = await route.run({ services, request, response });
      if (route.send) route.send(response, answer);
      else if (Buffer.isBuffer(answer)) response.type('json').send(answer);
      else if (route.answer) response.json(answer);
      else response.sendStatus(204);
    });
  }
}
