import { zodResolver } from '@hookform/resolvers/zod';
import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';

import { LinkButton } from '@/components/atoms';
import { PasswordField } from '@/components/molecules';
import { AccountLayout } from '@/components/templates';
import { useAcceptInvitation } from '@/hooks/account/useInvitation';
import { useSignIn } from '@/hooks/account/useSignIn';
import { isOfficer, LIMITS } from '@rigseat/domain';
import {
  acceptInvitationBodySchema,
  type Invitation,
  type WebLoginAnswer,
} from '@rigseat/domain/admin';

import { AccountForm } from './AccountForm';
import { PhoneSteps } from './PhoneSteps';

type Props = { invitation: Invitation; token: string };

const newPassword = {
  label: 'Choose a password',
  description: `${LIMITS.shortestPassword} characters or more`,
  autoComplete: 'new-password',
};
const knownPassword = {
  label: 'Your password',
  description: 'You already have an account, so use the password that you have.',
  autoComplete: 'current-password',
};

export function InvitationForm({ invitation, token }: Props): ReactNode {
  const { displayName, email, role, departmentName, hasAccount } = invitation;
  const navigate = useNavigate();
  const accept = useAcceptInvitation();
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(acceptInvitationBodySchema),
    defaultValues: { token, password: '' },
  });

  function openSignIn(answer: WebLoginAnswer | undefined): void {
    const challengeId = answer?.status === 'mfa_required' ? answer.challengeId : undefined;
    void navigate('/sign-in', { replace: true, state: { email, challengeId } });
  }

  // An officer has just typed their password, so they go straight to the second step.
  function goOn(): void {
    if (isOfficer(role))
      signIn.mutate({ email, password: form.getValues('password') }, { onSettled: openSignIn });
  }

  if (accept.isSuccess && !isOfficer(role)) {
    return (
      <AccountLayout
        description={`You have joined ${departmentName}. Your shifts are in the Rigseat app.`}
        title="Go on in the phone app"
      >
        <PhoneSteps email={email} />
      </AccountLayout>
    );
  }

  return (
    <AccountLayout
      description={`Welcome, ${displayName}. Your department runs its shifts on Rigseat.`}
      title={`Join ${departmentName}`}
    >
      <AccountForm
        form={form}
        onDone={goOn}
        submitLabel="Accept invitation"
        write={{ ...accept, isPending: accept.isPending || signIn.isPending }}
      >
        <TextInput autoComplete="username" label="E-mail" readOnly value={email} variant="filled" />
        <PasswordField
          {...(hasAccount ? knownPassword : newPassword)}
          control={form.control}
          name="password"
        />
      </AccountForm>
      {hasAccount && (
        <LinkButton to="/forgot-password" variant="subtle">
          Forgot password?
        </LinkButton>
      )}
    </AccountLayout>
  );
}
