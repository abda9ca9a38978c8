import { z } from 'zod';

import { publicRoute, type Route } from '../../http/route';
import { pingDatabase } from './queries';

export const healthRoutes: Route[] = [
  publicRoute({
    method: 'get',
    path: '/health',
    summary: 'Answers 200 when the database does',
    answer: z.object({ status: z.string() }),
    async handle({ services }) {
      await pingDatabase(services.db);
      return { status: 'ok' };
    },
  }),
];
