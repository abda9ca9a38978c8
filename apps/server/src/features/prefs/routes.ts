import { prefsSchema } from '@rigseat/domain';

import { departmentRoute, type Route } from '../../http/route';
import { getPrefs, updatePrefs } from './queries';

export const prefsRoutes: Route[] = [
  departmentRoute({
    method: 'get',
    path: '/me/prefs',
    access: 'member',
    summary: "Reads the caller's alert switches and reminder lead time",
    answer: prefsSchema,
    handle: ({ tx, caller }) => getPrefs(tx, caller.memberId),
  }),
  departmentRoute({
    method: 'put',
    path: '/me/prefs',
    access: 'member',
    summary: "Sets the caller's alert switches and reminder lead time",
    body: prefsSchema,
    answer: prefsSchema,
    handle: ({ tx, caller, body }) => updatePrefs(tx, caller.memberId, body),
  }),
];
