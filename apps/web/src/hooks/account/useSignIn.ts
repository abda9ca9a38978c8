import { resendCode, signIn, verifyCode } from '@/data/services/account';
import type { CodeBody, CodeRequired, LoginBody } from '@rigseat/domain';
import type { WebLoginAnswer } from '@rigseat/domain/admin';

import { useWrite, type Write } from '../useWrite';

export function useSignIn(): Write<LoginBody, WebLoginAnswer> {
  return useWrite({ send: signIn, refreshes: false });
}

export function useVerifyCode(): Write<CodeBody> {
  return useWrite({ send: verifyCode, refreshes: false });
}

export function useResendCode(): Write<string, CodeRequired> {
  return useWrite({ send: resendCode, success: 'We sent a new code', refreshes: false });
}
