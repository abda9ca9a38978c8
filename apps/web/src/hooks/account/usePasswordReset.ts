import { askForReset, resetPassword } from '@/data/services/account';
import type { ForgotPasswordBody } from '@rigseat/domain';
import type { ResetPasswordBody } from '@rigseat/domain/admin';

import { useWrite, type Write } from '../useWrite';

export function useAskForReset(): Write<ForgotPasswordBody> {
  return useWrite({ send: askForReset, refreshes: false });
}

export function useResetPassword(): Write<ResetPasswordBody> {
  return useWrite({ send: resetPassword, refreshes: false });
}
