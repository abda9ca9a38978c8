import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { LinkButton } from '@/components/atoms';
import { TextField } from '@/components/molecules';
import { AccountLayout } from '@/components/templates';
import { useAskForReset } from '@/hooks/account/usePasswordReset';
import { forgotPasswordBodySchema } from '@rigseat/domain';

import { AccountForm } from './AccountForm';

export function ForgotPasswordPage(): ReactNode {
  const ask = useAskForReset();
  const form = useForm({
    resolver: zodResolver(forgotPasswordBodySchema),
    defaultValues: { email: '' },
  });
  const wayBack = (
    <LinkButton to="/sign-in" variant="subtle">
      Back to sign-in
    </LinkButton>
  );

  if (ask.isSuccess) {
    return (
      <AccountLayout
        description={`If ${ask.variables.email} has an account, a link to choose a new password is on its way.`}
        footer="Nothing after a few minutes? Look in your spam folder."
        title="Check your e-mail"
      >
        {wayBack}
      </AccountLayout>
    );
  }

  return (
    <AccountLayout
      description="We'll mail you a link to choose a new one."
      title="Forgot your password?"
    >
      <AccountForm form={form} submitLabel="Send the link" write={ask}>
        <TextField
          autoComplete="username"
          control={form.control}
          label="E-mail"
          name="email"
          type="email"
        />
      </AccountForm>
      {wayBack}
    </AccountLayout>
  );
}
