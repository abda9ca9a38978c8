import { idParamsSchema } from '@rigseat/domain';
import {
  newTrackerKeySchema,
  trackerBatchSchema,
  trackerKeyBodySchema,
  trackerKeyListSchema,
  trackerResultSchema,
} from '@rigseat/domain/admin';

import { departmentRoute, type Route, setUpRoute, trackerRoute } from '../../http/route';
import { listKeys } from './keyQueries';
import { createKey, revokeKey } from './keys';
import { supplyCertifications } from './supplyCertifications';

export const trackerRoutes: Route[] = [
  trackerRoute({
    method: 'post',
    path: '/tracker/certifications',
    summary: 'Supplies or withdraws certifications. Sending a batch again changes nothing',
    body: trackerBatchSchema,
    answer: trackerResultSchema,
    handle: ({ tx, body }) => supplyCertifications(tx, body.certifications),
  }),
  departmentRoute({
    method: 'get',
    path: '/tracker/keys',
    access: 'admin',
    summary: "Lists the department's keys for the certification tracker",
    answer: trackerKeyListSchema,
    handle: async ({ tx }) => ({ keys: await listKeys(tx) }),
  }),
  setUpRoute({
    method: 'post',
    path: '/tracker/keys',
    summary: 'Creates a key, which is shown only in this answer',
    body: trackerKeyBodySchema,
    answer: newTrackerKeySchema,
    handle: ({ tx, caller, body }) => createKey(tx, caller, body.name),
  }),
  setUpRoute({
    method: 'delete',
    path: '/tracker/keys/:id',
    summary: 'Revokes a key. What it supplied stays',
    params: idParamsSchema,
    handle: ({ tx, caller, params }) => revokeKey(tx, caller, params.id),
  }),
];
