import { idParamsSchema, shiftSchema } from '@rigseat/domain';
import {
  cancelShiftQuerySchema,
  copyShiftBodySchema,
  editShiftQuerySchema,
  laterShiftsSchema,
  newShiftBodySchema,
  shiftEditSchema,
} from '@rigseat/domain/admin';

import { departmentRoute, type Route } from '../../http/route';
import { addShift, copyShift } from './addShift';
import { cancelShift } from './cancelShift';
import { listLaterShifts } from './editQueries';
import { editShift } from './editShift';
import { loadShift } from './wholeShifts';

export const shiftRoutes: Route[] = [
  departmentRoute({
    method: 'post',
    path: '/shifts',
    access: 'admin',
    summary: 'Adds a one-off shift',
    body: newShiftBodySchema,
    answer: shiftSchema,
    handle: ({ tx, caller, body }) => addShift(tx, caller, body),
  }),
  departmentRoute({
    method: 'patch',
    path: '/shifts/:id',
    access: 'admin',
    summary: 'Changes a shift, and tells its assignees',
    params: idParamsSchema,
    query: editShiftQuerySchema,
    body: shiftEditSchema,
    answer: shiftSchema,
    handle: ({ tx, caller, params, query, body }) =>
      editShift(tx, caller, { shiftId: params.id, scope: query.scope }, body),
  }),
  departmentRoute({
    method: 'delete',
    path: '/shifts/:id',
    access: 'admin',
    summary: 'Cancels a shift that nobody has worked, and tells its assignees',
    params: idParamsSchema,
    query: cancelShiftQuerySchema,
    handle: ({ tx, caller, params, query }) => cancelShift(tx, caller, params.id, query),
  }),
  departmentRoute({
    method: 'post',
    path: '/shifts/:id/copy',
    access: 'admin',
    summary: 'Copies a shift to another day, with its spots open',
    params: idParamsSchema,
    body: copyShiftBodySchema,
    answer: shiftSchema,
    handle: ({ tx, caller, params, body }) => copyShift(tx, caller, params.id, body.date),
  }),
  departmentRoute({
    method: 'get',
    path: '/shifts/:id/later',
    access: 'admin',
    summary: 'Counts the other shifts that scope=later would change',
    params: idParamsSchema,
    answer: laterShiftsSchema,
    async handle({ tx, params }) {
      const shift = await loadShift(tx, params.id);
      const later = await listLaterShifts(tx, shift.id);
      return { count: later.length, lastDate: later.at(-1)?.day ?? null };
    },
  }),
];
