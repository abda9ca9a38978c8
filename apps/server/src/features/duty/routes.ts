import { z } from 'zod';

import {
  assignmentListSchema,
  assignmentPageSchema,
  clockInSchema,
  idParamsSchema,
  instantSchema,
  monthHoursSchema,
  reportBodySchema,
  shiftReportSchema,
} from '@rigseat/domain';

import { departmentRoute, type Route } from '../../http/route';
import { clockIn } from './clockIn';
import { fileReport, readReport } from './fileReport';
import { readMonthHours, readPastShifts, readUpcomingShifts } from './myShifts';

export const dutyRoutes: Route[] = [
  departmentRoute({
    method: 'post',
    path: '/spots/:id/clock-in',
    access: 'member',
    summary: "Clocks the caller in, at the server's time",
    params: idParamsSchema,
    answer: clockInSchema,
    handle: ({ tx, caller, params }) => clockIn(tx, caller, params.id),
  }),
  departmentRoute({
    method: 'post',
    path: '/spots/:id/report',
    access: 'member',
    summary: "Files the caller's shift report",
    params: idParamsSchema,
    body: reportBodySchema,
    answer: shiftReportSchema,
    handle: ({ tx, caller, params, body }) => fileReport(tx, caller, params.id, body),
  }),
  departmentRoute({
    method: 'get',
    path: '/spots/:id/report',
    access: 'member',
    summary: "Reads a spot's report, for its author or an officer",
    params: idParamsSchema,
    answer: shiftReportSchema,
    handle: ({ tx, caller, params }) => readReport(tx, caller, params.id),
  }),
  departmentRoute({
    method: 'get',
    path: '/me/shifts',
    access: 'member',
    summary: "Lists the caller's spots that have not ended, or whose report is still due",
    answer: assignmentListSchema,
    handle: ({ tx, caller }) => readUpcomingShifts(tx, caller),
  }),
  departmentRoute({
    method: 'get',
    path: '/me/shifts/past',
    access: 'member',
    summary: "Lists the caller's spots that have ended, newest first",
    query: z.object({ cursor: instantSchema.optional() }),
    answer: assignmentPageSchema,
    handle: ({ tx, caller, query }) => readPastShifts(tx, caller, query.cursor),
  }),
  departmentRoute({
    method: 'get',
    path: '/me/hours',
    access: 'member',
    summary: "Adds up the caller's spots that start this month",
    answer: monthHoursSchema,
    handle: ({ tx, caller }) => readMonthHours(tx, caller),
  }),
];
