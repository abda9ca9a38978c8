import { zodResolver } from '@hookform/resolvers/zod';
import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { InlineRefusal, TextField } from '@/components/molecules';
import { AccountLayout } from '@/components/templates';
import { useResendCode, useVerifyCode } from '@/hooks/account/useSignIn';
import { codeBodySchema, type CodeRequired } from '@rigseat/domain';

import { AccountForm } from './AccountForm';

type Props = {
  email: string;
  challengeId: string;
  onResent: (answer: CodeRequired) => void;
  onBack: () => void;
  onSignedIn: () => void;
};

export function CodeStep({ email, challengeId, onResent, onBack, onSignedIn }: Props): ReactNode {
  const verify = useVerifyCode();
  const resend = useResendCode();
  const form = useForm({
    resolver: zodResolver(codeBodySchema),
    defaultValues: { challengeId, code: '' },
  });

  return (
    <AccountLayout
      description={`We sent a six-digit code to ${email}. It lasts 10 minutes.`}
      footer="Officers and admins sign in with two steps."
      title="Check your e-mail"
    >
      <AccountForm form={form} onDone={onSignedIn} submitLabel="Verify" write={verify}>
        <TextField
          autoComplete="one-time-code"
          autoFocus
          control={form.control}
          inputMode="numeric"
          label="Code"
          name="code"
        />
      </AccountForm>
      <InlineRefusal error={resend.error} />
      <Group gap={0} justify="space-between">
        <Button onClick={onBack} px="sm" variant="subtle">
          Back
        </Button>
        <Button
          loading={resend.isPending}
          onClick={() => resend.mutate(challengeId, { onSuccess: onResent })}
          px="sm"
          variant="subtle"
        >
          Send a new code
        </Button>
      </Group>
    </AccountLayout>
  );
}
