import { Check, Mail } from 'lucide-react';
import type { ReactNode } from 'react';

import { LinkButton } from '@/components/atoms';
import { DialogButton, EmptyState } from '@/components/molecules';
import { InviteAllDialog } from '@/components/organisms';
import { useSession } from '@/context/SessionContext';
import { useMembers } from '@/hooks/members/useMembers';
import { needsInvitation } from '@/utils/needsInvitation';
import { countOf } from '@rigseat/domain';
import { describeTally, type Imported } from '@rigseat/domain/admin';

type Props = { imported: Imported };

export function ImportedStep({ imported }: Props): ReactNode {
  const { enabled } = useSession().department;
  const uninvited = useMembers().data?.filter(needsInvitation).length ?? 0;
  const advice = uninvited > 0 ? 'Members can sign in once you invite them.' : '';

  const actions = (
    <>
      {uninvited > 0 && (
        <DialogButton dialog={(close) => <InviteAllDialog onClose={close} />} icon={Mail}>
          Invite {countOf(uninvited, 'member')}
        </DialogButton>
      )}
      <LinkButton
        to={enabled ? '/roster' : '/checklist'}
        variant={uninvited > 0 ? 'default' : 'filled'}
      >
        {enabled ? 'Open the roster' : 'On to the checklist'}
      </LinkButton>
    </>
  );

  return (
    <div role="status">
      <EmptyState
        actions={actions}
        description={`${describeTally(imported)}. ${advice}`}
        icon={Check}
        title="Roster imported"
        tone="success"
      />
    </div>
  );
}
