import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { LinkButton } from '@/components/atoms';
import { PasswordField, TextField } from '@/components/molecules';
import { AccountLayout } from '@/components/templates';
import { useSignIn } from '@/hooks/account/useSignIn';
import { loginBodySchema } from '@rigseat/domain';
import type { WebLoginAnswer } from '@rigseat/domain/admin';

import { AccountForm } from './AccountForm';

type Props = {
  email: string;
  onChallenge: (challenge: { email: string; challengeId: string }) => void;
  onSignedIn: () => void;
};

export function PasswordStep({ email, onChallenge, onSignedIn }: Props): ReactNode {
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(loginBodySchema),
    defaultValues: { email, password: '' },
  });

  function goOn(answer: WebLoginAnswer): void {
    if (answer.status === 'signed_in') onSignedIn();
    else onChallenge({ email: form.getValues('email'), challengeId: answer.challengeId });
  }

  return (
    <AccountLayout footer="New here? Your department sends the invitation." title="Sign in">
      <AccountForm form={form} onDone={goOn} submitLabel="Sign in" write={signIn}>
        <TextField
          autoComplete="username"
          control={form.control}
          label="E-mail"
          name="email"
          placeholder="you@department.org"
          type="email"
        />
        <PasswordField
          autoComplete="current-password"
          control={form.control}
          label="Password"
          name="password"
        />
      </AccountForm>
      <LinkButton to="/forgot-password" variant="subtle">
        Forgot password?
      </LinkButton>
    </AccountLayout>
  );
}
