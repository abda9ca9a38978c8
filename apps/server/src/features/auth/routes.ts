import {
  codeBodySchema,
  codeRequiredSchema,
  loginAnswerSchema,
  loginBodySchema,
  resendCodeBodySchema,
  signedInSchema,
} from '@rigseat/domain';

import { accountRoute, publicRoute, type Route } from '../../http/route';
import { deleteSession } from '../sessions/queries';
import { resendCode, verifyCode } from './secondStep';
import { signIn } from './signIn';

export const authRoutes: Route[] = [
  publicRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Signs in with a password, or mails an officer or admin a code',
    body: loginBodySchema,
    answer: loginAnswerSchema,
    handle: ({ services, request, body }) => signIn(services, body, request.ip),
  }),
  publicRoute({
    method: 'post',
    path: '/auth/mfa',
    summary: 'Finishes a sign-in with the mailed code',
    body: codeBodySchema,
    answer: signedInSchema,
    handle: ({ services, body }) => verifyCode(services, body),
  }),
  publicRoute({
    method: 'post',
    path: '/auth/mfa/resend',
    summary: 'Mails a new code in place of the last one',
    body: resendCodeBodySchema,
    answer: codeRequiredSchema,
    handle: ({ services, body }) => resendCode(services, body.challengeId),
  }),
  accountRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'Ends this session',
    handle: ({ services, session }) => deleteSession(services.db, session.id),
  }),
];
