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
      response.setHeader('Cache-Control', 'private, no-cache');

      const answer = await route.run({ services, request, response });
      if (route.send) route.send(response, answer);
      else if (route.answer) response.json(answer);
      else response.sendStatus(204);
    });
  }
}
