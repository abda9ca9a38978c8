import {
  codeBodySchema,
  codeRequiredSchema,
  forgotPasswordBodySchema,
  loginAnswerSchema,
  loginBodySchema,
  resendCodeBodySchema,
  signedInSchema,
} from '@rigseat/domain';
import { resetPasswordBodySchema } from '@rigseat/domain/admin';

import { accountRoute, publicRoute, type Route } from '../../http/route';
import { clearSessionCookie } from '../../http/sessionCookie';
import { deleteSession } from '../sessions/queries';
import { requestReset, resetPassword } from './passwordReset';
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
    async handle({ services, response, session }) {
      await deleteSession(services.db, session.id);
      clearSessionCookie(response, services.publicUrl);
    },
  }),
  publicRoute({
    method: 'post',
    path: '/auth/forgot-password',
    summary: 'Mails a reset link. An unknown address gets the same answer',
    body: forgotPasswordBodySchema,
    handle: ({ services, request, body }) => requestReset(services, body.email, request.ip),
  }),
  publicRoute({
    method: 'post',
    path: '/auth/reset-password',
    summary: "Sets a new password, and ends all of the account's sessions",
    body: resetPasswordBodySchema,
    handle: ({ services, request, body }) => resetPassword(services, body, request.ip),
  }),
];
