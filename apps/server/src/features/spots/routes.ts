import { assignBodySchema, idParamsSchema, shiftSchema } from '@rigseat/domain';

import { departmentRoute, type Route } from '../../http/route';
import { assignMember } from '../staffing/assignMember';
import { signUp } from './signUp';

export const spotRoutes: Route[] = [
  departmentRoute({
    method: 'post',
    path: '/spots/:id/assign',
    access: 'member',
    summary: 'Takes a spot or some of its hours. An officer may name another member',
    params: idParamsSchema,
    body: assignBodySchema,
    answer: shiftSchema,
    handle({ tx, caller, params, body }) {
      const isOwnSignUp = (body.memberId ?? caller.memberId) === caller.memberId && !body.override;
      return isOwnSignUp
        ? signUp(tx, caller, params.id, body)
        : assignMember(tx, caller, params.id, body);
    },
  }),
];
