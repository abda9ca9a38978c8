import { z } from 'zod';

import {
  idParamsSchema,
  monthQuerySchema,
  monthScheduleSchema,
  monthSchema,
  shiftDetailSchema,
} from '@rigseat/domain';

import { departmentRoute, type Route } from '../../http/route';
import { encodeMonth } from './encodeMonth';
import { readShiftDetail } from './readShift';
import { rowsOfMonth } from './rowsOfMonth';

export const scheduleRoutes: Route[] = [
  departmentRoute({
    method: 'get',
    path: '/months/:month',
    access: 'member',
    summary: 'Lists the shifts that start in a month or run into it',
    params: z.object({ month: monthSchema }),
    query: monthQuerySchema,
    answer: monthScheduleSchema,
    async handle({ tx, caller, params, query }) {
      const rows = await rowsOfMonth(tx, params.month, query.station);
      return encodeMonth(tx, caller, rows);
    },
  }),
  departmentRoute({
    method: 'get',
    path: '/shifts/:id',
    access: 'member',
    summary: 'Reads a shift, with the Home Shifts beside it',
    params: idParamsSchema,
    answer: shiftDetailSchema,
    handle: ({ tx, caller, params }) => readShiftDetail(tx, caller, params.id),
  }),
];
