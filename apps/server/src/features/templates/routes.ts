import { idParamsSchema } from '@rigseat/domain';
import { templateBodySchema, templateListSchema, templateSchema } from '@rigseat/domain/admin';

import { departmentRoute, type Route } from '../../http/route';
import { listTemplates } from './queries';
import { removeTemplate } from './removeTemplate';
import { saveTemplate } from './saveTemplate';

export const templateRoutes: Route[] = [
  departmentRoute({
    method: 'get',
    path: '/templates',
    access: 'officer',
    summary: 'Lists the shift templates',
    answer: templateListSchema,
    handle: async ({ tx }) => ({ templates: await listTemplates(tx) }),
  }),
  departmentRoute({
    method: 'post',
    path: '/templates',
    access: 'admin',
    summary: 'Adds a shift template',
    body: templateBodySchema,
    answer: templateSchema,
    handle: ({ tx, caller, body }) => saveTemplate(tx, caller, body),
  }),
  departmentRoute({
    method: 'put',
    path: '/templates/:id',
    access: 'admin',
    summary: 'Changes a shift template, for shifts that are published from now on',
    params: idParamsSchema,
    body: templateBodySchema,
    answer: templateSchema,
    handle: ({ tx, caller, params, body }) => saveTemplate(tx, caller, body, params.id),
  }),
  departmentRoute({
    method: 'delete',
    path: '/templates/:id',
    access: 'admin',
    summary: 'Deletes a shift template and its patterns, and keeps their shifts',
    params: idParamsSchema,
    handle: ({ tx, caller, params }) => removeTemplate(tx, caller, params.id),
  }),
];
