import { stationListSchema } from '@rigseat/domain';

import { departmentRoute, type Route } from '../../http/route';
import { listStations } from './queries';

export const stationRoutes: Route[] = [
  departmentRoute({
    method: 'get',
    path: '/stations',
    access: 'member',
    summary: 'Lists the stations',
    answer: stationListSchema,
    handle: async ({ tx }) => ({ stations: await listStations(tx) }),
  }),
];
