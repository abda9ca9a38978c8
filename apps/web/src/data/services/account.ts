import type { CodeBody, CodeRequired, ForgotPasswordBody, LoginBody, Me } from '@rigseat/domain';
import type {
  AcceptInvitationBody,
  Invitation,
  ResetPasswordBody,
  WebLoginAnswer,
} from '@rigseat/domain/admin';

import { type Api, refusalCodeOf } from '../client';

export async function fetchMe(api: Api): Promise<Me | null> {
  try {
    return (await api.get<Me>('/me')).data;
  } catch (error) {
    if (refusalCodeOf(error) === 'not_signed_in') return null;
    throw error;
  }
}

export async function signIn(api: Api, body: LoginBody): Promise<WebLoginAnswer> {
  return (await api.post<WebLoginAnswer>('/auth/web/login', body)).data;
}

export async function verifyCode(api: Api, body: CodeBody): Promise<void> {
  await api.post('/auth/web/mfa', body);
}

export async function resendCode(api: Api, challengeId: string): Promise<CodeRequired> {
  return (await api.post<CodeRequired>('/auth/mfa/resend', { challengeId })).data;
}

export async function signOut(api: Api): Promise<void> {
  await api.post('/auth/logout');
}

export async function fetchInvitation(api: Api, token: string): Promise<Invitation> {
  return (await api.get<Invitation>('/auth/invitation', { params: { token } })).data;
}

export async function acceptInvitation(api: Api, body: AcceptInvitationBody): Promise<void> {
  await api.post('/auth/invitation', body);
}

export async function askForReset(api: Api, body: ForgotPasswordBody): Promise<void> {
  await api.post('/auth/forgot-password', body);
}

export async function resetPassword(api: Api, body: ResetPasswordBody): Promise<void> {
  await api.post('/auth/reset-password', body);
}
