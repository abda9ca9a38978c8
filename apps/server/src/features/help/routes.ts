import {
  helpBodySchema,
  helpPreviewSchema,
  helpRequestSchema,
  idParamsSchema,
} from '@rigseat/domain';

import { departmentRoute, type Route } from '../../http/route';
import { previewHelp } from './previewHelp';
import { requestHelp } from './requestHelp';
import { sayCant } from './sayCant';

export const helpRoutes: Route[] = [
  departmentRoute({
    method: 'get',
    path: '/spots/:id/help',
    access: 'officer',
    summary: 'Lists whom a help request would reach, in the order to call them',
    params: idParamsSchema,
    answer: helpPreviewSchema,
    handle: ({ tx, params }) => previewHelp(tx, params.id),
  }),
  departmentRoute({
    method: 'post',
    path: '/spots/:id/help',
    access: 'officer',
    summary: 'Alerts every member who could take an empty required spot',
    params: idParamsSchema,
    body: helpBodySchema,
    answer: helpRequestSchema,
    handle: ({ tx, caller, params, body }) => requestHelp(tx, caller, params.id, body.message),
  }),
  departmentRoute({
    method: 'post',
    path: '/spots/:id/help/cant',
    access: 'member',
    summary: 'Answers a help request with "Can\'t"',
    params: idParamsSchema,
    handle: ({ tx, caller, params }) => sayCant(tx, caller, params.id),
  }),
];
