import { z } from 'zod';

import { hoursOfMonth, idParamsSchema, monthSchema } from '@rigseat/domain';
import {
  latestPublicationSchema,
  publicationSchema,
  publishBodySchema,
  publishOutcomeSchema,
  shiftCrewsSchema,
} from '@rigseat/domain/admin';

import { departmentRoute, type Route } from '../../http/route';
import { previewPublication } from './preview';
import { getPublication, readPublication, startPublication } from './publish';
import { listShiftCrews } from './shiftQueries';

export const publishingRoutes: Route[] = [
  departmentRoute({
    method: 'post',
    path: '/publications/preview',
    access: 'admin',
    summary: 'Says what publishing would do, and changes nothing',
    body: publishBodySchema,
    answer: publishOutcomeSchema,
    handle: ({ tx, body }) => previewPublication(tx, body),
  }),
  departmentRoute({
    method: 'post',
    path: '/publications',
    access: 'admin',
    summary: 'Starts to publish patterns as shifts',
    body: publishBodySchema,
    answer: publicationSchema,
    handle: ({ tx, caller, body }) => startPublication(tx, caller, body),
  }),
  departmentRoute({
    method: 'get',
    path: '/publications/latest',
    access: 'officer',
    summary: 'Reads the publication that was started last',
    answer: latestPublicationSchema,
    handle: async ({ tx }) => ({ publication: await readPublication(tx) }),
  }),
  departmentRoute({
    method: 'get',
    path: '/publications/:id',
    access: 'officer',
    summary: 'Reads how far a publication has come, and its outcome',
    params: idParamsSchema,
    answer: publicationSchema,
    handle: ({ tx, params }) => getPublication(tx, params.id),
  }),
  departmentRoute({
    method: 'get',
    path: '/months/:month/crews',
    access: 'officer',
    summary: "Names the standing crew of each of a month's published shifts",
    params: z.object({ month: monthSchema }),
    answer: shiftCrewsSchema,
    handle: async ({ tx, params }) => ({
      crews: await listShiftCrews(tx, hoursOfMonth(params.month, tx.department.timezone)),
    }),
  }),
];
