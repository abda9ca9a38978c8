import type {
  CodeBody,
  CodeRequired,
  ForgotPasswordBody,
  LoginAnswer,
  LoginBody,
  Me,
  SignedIn,
} from '@rigseat/domain';

import type { Api } from '../client';

export async function sendPassword(api: Api, body: LoginBody): Promise<LoginAnswer> {
  return (await api.post<LoginAnswer>('/auth/login', body)).data;
}

export async function sendCode(api: Api, body: CodeBody): Promise<SignedIn> {
  return (await api.post<SignedIn>('/auth/mfa', body)).data;
}

export async function requestNewCode(api: Api, challengeId: string): Promise<CodeRequired> {
  return (await api.post<CodeRequired>('/auth/mfa/resend', { challengeId })).data;
}

export async function requestPasswordReset(api: Api, body: ForgotPasswordBody): Promise<void> {
  await api.post('/auth/forgot-password', body);
}

export async function revokeSession(api: Api): Promise<void> {
  await api.post('/auth/logout');
}

export async function fetchMe(api: Api): Promise<Me> {
  return (await api.get<Me>('/me')).data;
}
