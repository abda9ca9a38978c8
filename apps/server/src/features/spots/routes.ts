import { assignBodySchema, idParamsSchema, shiftSchema } from '@rigseat/domain';

import { departmentRoute, type Route } from '../../http/route';
import { signUp } from './signUp';

export const spotRoutes: Route[] = [
  departmentRoute({
    method: 'post',
    path: '/spots/:id/assign',
    access: 'member',
    summary: 'Signs the caller up for a spot, or for some of its hours',
    params: idParamsSchema,
    body: assignBodySchema,
    answer: shiftSchema,
    handle: ({ tx, caller, params, body }) => signUp(tx, caller, params.id, body),
  }),
];
