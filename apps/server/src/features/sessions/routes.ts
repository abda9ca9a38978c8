import { meSchema } from '@rigseat/domain';

import { accountRoute, type Route } from '../../http/route';

export const sessionRoutes: Route[] = [
  accountRoute({
    method: 'get',
    path: '/me',
    summary: 'Says whose token this is, and which departments they may enter',
    answer: meSchema,
    async handle({ session }) {
      const memberships = session.memberships.map(({ setUpVersion, ...membership }) => membership);
      return { id: session.accountId, email: session.email, memberships };
    },
  }),
];
