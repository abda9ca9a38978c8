import {
  correctionBodySchema,
  idParamsSchema,
  markedOutSchema,
  memberChoicesSchema,
  moveBodySchema,
  releaseBodySchema,
  shiftSchema,
} from '@rigseat/domain';

import { departmentRoute, type Route } from '../../http/route';
import { correctTimes } from './correctTimes';
import { listMemberChoices } from './listMemberChoices';
import { markOut } from './markOut';
import { moveMember } from './moveMember';
import { release } from './release';

export const staffingRoutes: Route[] = [
  departmentRoute({
    method: 'post',
    path: '/spots/:id/release',
    access: 'member',
    summary: "Empties a spot: a member's undo or withdrawal, or an officer's release",
    params: idParamsSchema,
    body: releaseBodySchema,
    answer: shiftSchema,
    handle: ({ tx, caller, params, body }) => release(tx, caller, params.id, body),
  }),
  departmentRoute({
    method: 'post',
    path: '/spots/:id/mark-out',
    access: 'officer',
    summary: "Releases a spot's remaining hours, and keeps its member from being asked for them",
    params: idParamsSchema,
    body: releaseBodySchema,
    answer: markedOutSchema,
    handle: ({ tx, caller, params, body }) => markOut(tx, caller, params.id, body),
  }),
  departmentRoute({
    method: 'get',
    path: '/spots/:id/members',
    access: 'officer',
    summary: 'Lists who can take a spot, and the reason for each who cannot',
    params: idParamsSchema,
    answer: memberChoicesSchema,
    handle: async ({ tx, params }) => ({ members: await listMemberChoices(tx, params.id) }),
  }),
  departmentRoute({
    method: 'post',
    path: '/spots/:id/move',
    access: 'officer',
    summary: 'Moves a member to this spot from another',
    params: idParamsSchema,
    body: moveBodySchema,
    answer: shiftSchema,
    handle: ({ tx, caller, params, body }) => moveMember(tx, caller, params.id, body),
  }),
  departmentRoute({
    method: 'put',
    path: '/spots/:id/times',
    access: 'officer',
    summary: "Adds or corrects the assignee's clock-in or end time",
    params: idParamsSchema,
    body: correctionBodySchema,
    answer: shiftSchema,
    handle: ({ tx, caller, params, body }) => correctTimes(tx, caller, params.id, body),
  }),
];
