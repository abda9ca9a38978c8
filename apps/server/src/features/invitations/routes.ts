import { idParamsSchema } from '@rigseat/domain';
import {
  acceptInvitationBodySchema,
  invitationSchema,
  inviteBodySchema,
  invitedSchema,
  linkQuerySchema,
  memberSchema,
} from '@rigseat/domain/admin';

import { publicRoute, type Route, setUpRoute } from '../../http/route';
import { acceptInvitation, readInvitation } from './acceptInvitation';
import { inviteMany, inviteOne } from './invite';

export const invitationRoutes: Route[] = [
  publicRoute({
    method: 'get',
    path: '/auth/invitation',
    summary: 'Says whose invitation a link is, and whether they have an account',
    query: linkQuerySchema,
    answer: invitationSchema,
    handle: ({ services, query }) => readInvitation(services, query.token),
  }),
  publicRoute({
    method: 'post',
    path: '/auth/invitation',
    summary: "Accepts an invitation, with a new password or the account's own",
    body: acceptInvitationBodySchema,
    handle: ({ services, request, body }) => acceptInvitation(services, body, request.ip),
  }),
  setUpRoute({
    method: 'post',
    path: '/members/:id/invite',
    summary: 'Invites a member, and voids their earlier link',
    params: idParamsSchema,
    answer: memberSchema,
    handle: ({ tx, caller, params }) => inviteOne(tx, caller, params.id),
  }),
  setUpRoute({
    method: 'post',
    path: '/invitations',
    summary: 'Invites those of these members who have an address and have not joined',
    body: inviteBodySchema,
    answer: invitedSchema,
    handle: ({ tx, caller, body }) => inviteMany(tx, caller, body.memberIds),
  }),
];
