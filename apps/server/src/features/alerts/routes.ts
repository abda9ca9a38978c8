import { z } from 'zod';

import { alertPageSchema, idParamsSchema, syncSchema } from '@rigseat/domain';

import { accountRoute, departmentRoute, type Route } from '../../http/route';
import { markAllRead, markOneRead, readInbox } from './inbox';
import { readSync } from './readSync';

const cursorSchema = z.string().regex(/^\d{0,15}$/, "Give an earlier page's nextCursor");

export const alertRoutes: Route[] = [
  departmentRoute({
    method: 'get',
    path: '/alerts',
    access: 'member',
    summary: "Lists the caller's alerts, newest first",
    query: z.object({ cursor: cursorSchema.optional() }),
    answer: alertPageSchema,
    handle: ({ tx, caller, query }) => readInbox(tx, caller, query.cursor),
  }),
  departmentRoute({
    method: 'post',
    path: '/alerts/:id/read',
    access: 'member',
    summary: "Marks one of the caller's alerts as read",
    params: idParamsSchema,
    handle: ({ tx, caller, params }) => markOneRead(tx, caller, params.id),
  }),
  departmentRoute({
    method: 'post',
    path: '/alerts/read-all',
    access: 'member',
    summary: "Marks all the caller's alerts as read",
    handle: ({ tx, caller }) => markAllRead(tx, caller),
  }),
  accountRoute({
    method: 'get',
    path: '/me/sync',
    summary: 'Gives a phone the alerts that it may have missed, and the reminders to schedule',
    answer: syncSchema,
    handle: ({ services, session }) => readSync(services, session),
  }),
];
