import {
  appliedPlanSchema,
  applyPlanBodySchema,
  coverPlansSchema,
  gapListSchema,
  idParamsSchema,
} from '@rigseat/domain';

import { departmentRoute, type Route } from '../../http/route';
import { applyPlan } from './applyPlan';
import { listGaps } from './listGaps';
import { listPlans } from './listPlans';

export const coverRoutes: Route[] = [
  departmentRoute({
    method: 'get',
    path: '/gaps',
    access: 'officer',
    summary: "Lists the next 14 days' empty required spots and flagged assignees",
    answer: gapListSchema,
    handle: async ({ tx }) => ({ gaps: await listGaps(tx) }),
  }),
  departmentRoute({
    method: 'get',
    path: '/spots/:id/cover',
    access: 'officer',
    summary: 'Finds plans that fill an empty spot, best first',
    params: idParamsSchema,
    answer: coverPlansSchema,
    handle: async ({ tx, params }) => ({ plans: await listPlans(tx, params.id) }),
  }),
  departmentRoute({
    method: 'post',
    path: '/spots/:id/cover',
    access: 'officer',
    summary: "Makes all of a plan's moves, or none",
    params: idParamsSchema,
    body: applyPlanBodySchema,
    answer: appliedPlanSchema,
    handle: ({ tx, caller, params, body }) => applyPlan(tx, caller, params.id, body),
  }),
];
