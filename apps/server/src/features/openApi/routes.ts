import { z } from 'zod';

import { publicRoute, type Route } from '../../http/route';
import { describeApi } from './describeApi';

/** Takes a function, because the list that it describes holds this route too. */
export function openApiRoute(listRoutes: () => Route[]): Route {
  let document: object | undefined;
  return publicRoute({
    method: 'get',
    path: '/openapi.json',
    summary: 'Describes every call, as OpenAPI 3.1',
    answer: z.unknown(),
    async handle({ services }) {
      document ??= describeApi(listRoutes(), services.publicUrl);
      return document;
    },
  });
}
