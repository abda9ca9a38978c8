import { z } from 'zod';

import { calendarLinkSchema, textSchema } from '@rigseat/domain';

import { accountRoute, publicRoute, type Route } from '../../http/route';
import { createLink, FEED_PATH, readLink } from './link';
import { deleteLink } from './queries';
import { readFeed } from './readFeed';

export const calendarRoutes: Route[] = [
  accountRoute({
    method: 'get',
    path: '/me/calendar',
    summary: "Reads the caller's private calendar link",
    answer: calendarLinkSchema,
    handle: ({ services, session }) => readLink(services, session.accountId),
  }),
  accountRoute({
    method: 'post',
    path: '/me/calendar',
    summary: 'Makes the caller a private calendar link, unless they have one',
    answer: calendarLinkSchema,
    handle: ({ services, session }) => createLink(services, session.accountId),
  }),
  accountRoute({
    method: 'delete',
    path: '/me/calendar',
    summary: "Revokes the caller's calendar link",
    answer: calendarLinkSchema,
    async handle({ services, session }) {
      await deleteLink(services.db, session.accountId);
      return { url: null };
    },
  }),
  publicRoute({
    method: 'get',
    path: FEED_PATH,
    summary: "Gives the shifts of a calendar link's owner, in all their departments, as iCalendar",
    query: z.object({ token: textSchema(100) }),
    answer: z.string(),
    handle: ({ services, query }) => readFeed(services, query.token),
    send: (response, feed) => response.type('text/calendar').send(feed),
  }),
];
