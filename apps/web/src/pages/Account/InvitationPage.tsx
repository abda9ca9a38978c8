import type { ReactNode } from 'react';
import { useSearchParams } from 'react-router';

import { LinkButton } from '@/components/atoms';
import { AccountLayout, OpeningView } from '@/components/templates';
import { refusalCodeOf } from '@/data/client';
import { useInvitation } from '@/hooks/account/useInvitation';

import { InvitationForm } from './InvitationForm';

export function InvitationPage(): ReactNode {
  const [params] = useSearchParams();
  const token = params.get('token') ?? '';
  const invitation = useInvitation(token);

  if (invitation.data) return <InvitationForm invitation={invitation.data} token={token} />;
  if (refusalCodeOf(invitation.error) !== 'link_expired') return <OpeningView query={invitation} />;

  return (
    <AccountLayout
      description="If you have already joined, just sign in, here or in the phone app. Otherwise ask your department to invite you again."
      title="This invitation no longer works"
    >
      <LinkButton to="/sign-in">Sign in</LinkButton>
    </AccountLayout>
  );
}
