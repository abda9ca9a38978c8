import { idParamsSchema, myCertificationsSchema } from '@rigseat/domain';
import {
  certificationsBodySchema,
  memberBodySchema,
  memberChangesSchema,
  memberListSchema,
  memberSchema,
  removalPreviewSchema,
} from '@rigseat/domain/admin';

import { departmentRoute, type Route, setUpRoute } from '../../http/route';
import { readMyCertifications, setCertifications } from './certifications';
import { readMember, readMembers } from './readMembers';
import { previewRemoval, removeMember } from './removeMember';
import { addMember, editMember } from './saveMember';

export const memberRoutes: Route[] = [
  departmentRoute({
    method: 'get',
    path: '/me/certifications',
    access: 'member',
    summary: "Lists the caller's qualifications, with the expiry that counts for each",
    answer: myCertificationsSchema,
    handle: ({ tx, caller }) => readMyCertifications(tx, caller),
  }),
  departmentRoute({
    method: 'get',
    path: '/members',
    access: 'officer',
    summary: 'Lists the roster',
    answer: memberListSchema,
    handle: async ({ tx }) => ({ members: await readMembers(tx) }),
  }),
  departmentRoute({
    method: 'get',
    path: '/members/:id',
    access: 'officer',
    summary: 'Reads a member',
    params: idParamsSchema,
    answer: memberSchema,
    handle: ({ tx, params }) => readMember(tx, params.id),
  }),
  setUpRoute({
    method: 'post',
    path: '/members',
    summary: 'Adds a member, and invites them if they have an address',
    body: memberBodySchema,
    answer: memberSchema,
    handle: ({ tx, caller, body }) => addMember(tx, caller, body),
  }),
  setUpRoute({
    method: 'patch',
    path: '/members/:id',
    summary: 'Changes a member, and flags the spots that they are no longer eligible for',
    params: idParamsSchema,
    body: memberChangesSchema,
    answer: memberSchema,
    handle: ({ tx, caller, params, body }) => editMember(tx, caller, params.id, body),
  }),
  setUpRoute({
    method: 'put',
    path: '/members/:id/certifications',
    summary: "Replaces a member's certifications, except those from the tracker",
    params: idParamsSchema,
    body: certificationsBodySchema,
    answer: certificationsBodySchema,
    handle: ({ tx, caller, params, body }) => setCertifications(tx, caller, params.id, body),
  }),
  departmentRoute({
    method: 'get',
    path: '/members/:id/removal',
    access: 'admin',
    summary: 'Lists the spots that removing a member would open',
    params: idParamsSchema,
    answer: removalPreviewSchema,
    handle: ({ tx, params }) => previewRemoval(tx, params.id),
  }),
  setUpRoute({
    method: 'delete',
    path: '/members/:id',
    summary: 'Removes a member: their future spots open, their trades unwind, their past stays',
    params: idParamsSchema,
    handle: ({ tx, caller, params }) => removeMember(tx, caller, params.id),
  }),
];
