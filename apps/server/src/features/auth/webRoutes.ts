import { codeBodySchema, loginBodySchema } from '@rigseat/domain';
import { webLoginAnswerSchema, webSignedInSchema } from '@rigseat/domain/admin';

import { publicRoute, type Route } from '../../http/route';
import { requireWebsite, setSessionCookie } from '../../http/sessionCookie';
import { verifyCode } from './secondStep';
import { signIn } from './signIn';

export const webAuthRoutes: Route[] = [
  publicRoute({
    method: 'post',
    path: '/auth/web/login',
    summary: 'As /auth/login, for the website: the session goes into a cookie',
    body: loginBodySchema,
    answer: webLoginAnswerSchema,
    async handle({ services, request, response, body }) {
      requireWebsite(request);
      const answer = await signIn(services, body, request.ip);
      if (answer.status === 'mfa_required') return answer;

      setSessionCookie(response, services.publicUrl, answer.token);
      return { status: answer.status };
    },
  }),
  publicRoute({
    method: 'post',
    path: '/auth/web/mfa',
    summary: 'As /auth/mfa, for the website: the session goes into a cookie',
    body: codeBodySchema,
    answer: webSignedInSchema,
    async handle({ services, request, response, body }) {
      requireWebsite(request);
      const { status, token } = await verifyCode(services, body);
      setSessionCookie(response, services.publicUrl, token);
      return { status };
    },
  }),
];
