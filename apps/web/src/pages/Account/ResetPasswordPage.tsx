import { zodResolver } from '@hookform/resolvers/zod';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useSearchParams } from 'react-router';

import { LinkButton } from '@/components/atoms';
import { PasswordField } from '@/components/molecules';
import { Form } from '@/components/organisms';
import { AccountLayout } from '@/components/templates';
import { refusalCodeOf } from '@/data/client';
import { useResetPassword } from '@/hooks/account/usePasswordReset';
import { LIMITS } from '@rigseat/domain';
import { resetPasswordBodySchema } from '@rigseat/domain/admin';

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
      <Form
        actions={
          <Button loading={reset.isPending} type="submit">
            Change password
          </Button>
        }
        form={form}
        write={reset}
      >
        <PasswordField
          autoComplete="new-password"
          control={form.control}
          description={`${LIMITS.shortestPassword} characters or more`}
          label="New password"
          name="password"
        />
      </Form>
    </AccountLayout>
  );
}
