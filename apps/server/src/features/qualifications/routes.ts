import { qualificationSchema } from '@rigseat/domain';
import {
  qualificationBodySchema,
  qualificationChangesSchema,
  qualificationParamsSchema,
} from '@rigseat/domain/admin';

import { type Route, setUpRoute } from '../../http/route';
import { addQualification, editQualification, removeQualification } from './changeQualifications';

export const qualificationRoutes: Route[] = [
  setUpRoute({
    method: 'post',
    path: '/qualifications',
    summary: 'Adds a qualification',
    body: qualificationBodySchema,
    answer: qualificationSchema,
    handle: ({ tx, caller, body }) => addQualification(tx, caller, body),
  }),
  setUpRoute({
    method: 'patch',
    path: '/qualifications/:key',
    summary: 'Changes a qualification, and flags the assignees who are no longer eligible',
    params: qualificationParamsSchema,
    body: qualificationChangesSchema,
    answer: qualificationSchema,
    handle: ({ tx, caller, params, body }) => editQualification(tx, caller, params.key, body),
  }),
  setUpRoute({
    method: 'delete',
    path: '/qualifications/:key',
    summary: 'Deletes a qualification that no member, shift or template uses',
    params: qualificationParamsSchema,
    handle: ({ tx, caller, params }) => removeQualification(tx, caller, params.key),
  }),
];
