import { departmentSchema } from '@rigseat/domain';
import { checklistSchema, departmentChangesSchema } from '@rigseat/domain/admin';

import { departmentRoute, type Route, setUpRoute } from '../../http/route';
import { changeSettings } from './changeSettings';
import { readChecklist } from './queries';

export const departmentRoutes: Route[] = [
  departmentRoute({
    method: 'get',
    path: '/department',
    access: 'member',
    summary: "Reads the department's settings and qualifications",
    answer: departmentSchema,
    handle: async ({ tx }) => tx.department,
  }),
  setUpRoute({
    method: 'patch',
    path: '/department',
    summary: 'Changes settings. Enabling the department mails the invitations that waited',
    body: departmentChangesSchema,
    answer: departmentSchema,
    handle: ({ tx, caller, body }) => changeSettings(tx, caller, body),
  }),
  departmentRoute({
    method: 'get',
    path: '/department/checklist',
    access: 'admin',
    summary: 'Says how far the first set-up has come',
    answer: checklistSchema,
    handle: ({ tx }) => readChecklist(tx),
  }),
];
