import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useLocation, useNavigate } from 'react-router';

import { CodeStep } from './CodeStep';
import { PasswordStep } from './PasswordStep';

/** Kept in the browser's history, since a phone may reload the page while its owner reads the mail. */
type Progress = { returnTo?: string; email?: string; challengeId?: string };

export function SignInPage(): ReactNode {
  const queryClient = useQueryClient();
  const navigate = useNavigate();
  const progress: Progress = useLocation().state ?? {};
  const { returnTo = '/', email = '', challengeId } = progress;

  function update(changes: Progress): void {
    void navigate('/sign-in', { replace: true, state: { ...progress, ...changes } });
  }

  function enter(): void {
    queryClient.removeQueries();
    void navigate(returnTo, { replace: true });
  }

  if (!challengeId) return <PasswordStep email={email} onChallenge={update} onSignedIn={enter} />;

  return (
    <CodeStep
      challengeId={challengeId}
      email={email}
      key={challengeId}
      onBack={() => update({ challengeId: undefined })}
      onResent={(answer) => update({ challengeId: answer.challengeId })}
      onSignedIn={enter}
    />
  );
}
