import {
  idParamsSchema,
  timeAwayBodySchema,
  timeAwayListSchema,
  timeAwaySchema,
} from '@rigseat/domain';

import { departmentRoute, type Route } from '../../http/route';
import { addTimeAway, readTimeAway, removeTimeAway } from './timeAway';

export const timeAwayRoutes: Route[] = [
  departmentRoute({
    method: 'get',
    path: '/me/time-away',
    access: 'member',
    summary: 'Lists the dates and weekly hours when the caller is not free',
    answer: timeAwayListSchema,
    handle: ({ tx, caller }) => readTimeAway(tx, caller),
  }),
  departmentRoute({
    method: 'post',
    path: '/me/time-away',
    access: 'member',
    summary: 'Adds dates or weekly hours when the caller is not free',
    body: timeAwayBodySchema,
    answer: timeAwaySchema,
    handle: ({ tx, caller, body }) => addTimeAway(tx, caller, body),
  }),
  departmentRoute({
    method: 'delete',
    path: '/me/time-away/:id',
    access: 'member',
    summary: "Removes some of the caller's time away",
    params: idParamsSchema,
    handle: ({ tx, caller, params }) => removeTimeAway(tx, caller, params.id),
  }),
];
