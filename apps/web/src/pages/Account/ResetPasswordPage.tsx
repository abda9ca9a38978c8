import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSearchParams } from 'react-router';

import { LinkButton } from '@/components/atoms';
import { PasswordField } from '@/components/molecules';
import { AccountLayout } from '@/components/templates';
import { refusalCodeOf } from '@/data/client';
import { useResetPassword } from '@/hooks/account/usePasswordReset';
import { LIMITS } from '@rigseat/domain';
import { resetPasswordBodySchema } from '@rigseat/domain/admin';

import { AccountForm } from './AccountForm';

export function ResetPasswordPage(): ReactNode {
  const [params] = useSearchParams();
  const reset = useResetPassword();
  const form = useForm({
    resolver: zodResolver(resetPasswordBodySchema),
    defaultValues: { token: params.get('token') ?? '', password: '' },
  });

  if (reset.isSuccess) {
    return (
      <AccountLayout
        description="Sign in again with the new one: in the phone app, or here if you are an officer."
        title="Your password is changed"
      >
        <LinkButton to="/sign-in">Sign in</LinkButton>
      </AccountLayout>
    );
  }

  if (refusalCodeOf(reset.error) === 'link_expired') {
    return (
      <AccountLayout description={reset.error?.message} title="This link no longer works">
        <LinkButton to="/forgot-password">Get a new link</LinkButton>
      </AccountLayout>
    );
  }

  return (
    <AccountLayout description="It signs you out everywhere else." title="Choose a new password">
      <AccountForm form={form} submitLabel="Change password" write={reset}>
        <PasswordField
          autoComplete="new-password"
          control={form.control}
          description={`${LIMITS.shortestPassword} characters or more`}
          label="New password"
          name="password"
        />
      </AccountForm>
    </AccountLayout>
  );
}
