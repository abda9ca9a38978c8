import { idParamsSchema, stationListSchema, stationSchema } from '@rigseat/domain';
import { stationBodySchema } from '@rigseat/domain/admin';

import { departmentRoute, type Route, setUpRoute } from '../../http/route';
import { addStation, removeStation, renameStation } from './changeStations';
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
  setUpRoute({
    method: 'post',
    path: '/stations',
    summary: 'Adds a station, or brings back a removed one of that name',
    body: stationBodySchema,
    answer: stationSchema,
    handle: ({ tx, caller, body }) => addStation(tx, caller, body.name),
  }),
  setUpRoute({
    method: 'patch',
    path: '/stations/:id',
    summary: 'Renames a station',
    params: idParamsSchema,
    body: stationBodySchema,
    answer: stationSchema,
    handle: ({ tx, caller, params, body }) => renameStation(tx, caller, params.id, body.name),
  }),
  setUpRoute({
    method: 'delete',
    path: '/stations/:id',
    summary: 'Removes a station that has no shifts to come. Its past stays',
    params: idParamsSchema,
    handle: ({ tx, caller, params }) => removeStation(tx, caller, params.id),
  }),
];
