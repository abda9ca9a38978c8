import { idParamsSchema } from '@rigseat/domain';
import {
  crewChoicesSchema,
  patternBodySchema,
  patternListSchema,
  patternSchema,
} from '@rigseat/domain/admin';

import { departmentRoute, type Route } from '../../http/route';
import { listCrewChoices } from './listCrewChoices';
import { listPatterns } from './queries';
import { removePattern } from './removePattern';
import { savePattern } from './savePattern';

export const patternRoutes: Route[] = [
  departmentRoute({
    method: 'get',
    path: '/patterns',
    access: 'officer',
    summary: 'Lists the patterns, with their standing crews',
    answer: patternListSchema,
    handle: async ({ tx }) => ({ patterns: await listPatterns(tx) }),
  }),
  departmentRoute({
    method: 'get',
    path: '/crew-choices',
    access: 'officer',
    summary: 'Lists the members who can be put in a standing crew',
    answer: crewChoicesSchema,
    handle: async ({ tx }) => ({ members: await listCrewChoices(tx) }),
  }),
  departmentRoute({
    method: 'post',
    path: '/patterns',
    access: 'admin',
    summary: 'Adds a pattern',
    body: patternBodySchema,
    answer: patternSchema,
    handle: ({ tx, caller, body }) => savePattern(tx, caller, body),
  }),
  departmentRoute({
    method: 'put',
    path: '/patterns/:id',
    access: 'admin',
    summary: 'Changes a pattern and its crews, for shifts that are published from now on',
    params: idParamsSchema,
    body: patternBodySchema,
    answer: patternSchema,
    handle: ({ tx, caller, params, body }) => savePattern(tx, caller, body, params.id),
  }),
  departmentRoute({
    method: 'delete',
    path: '/patterns/:id',
    access: 'admin',
    summary: 'Deletes a pattern, and keeps its shifts',
    params: idParamsSchema,
    handle: ({ tx, caller, params }) => removePattern(tx, caller, params.id),
  }),
];
