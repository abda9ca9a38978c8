import { departmentSchema } from '@rigseat/domain';

import { departmentRoute, type Route } from '../../http/route';

export const departmentRoutes: Route[] = [
  departmentRoute({
    method: 'get',
    path: '/department',
    access: 'member',
    summary: "Reads the department's settings and qualifications",
    answer: departmentSchema,
    handle: async ({ tx }) => tx.department,
  }),
];
