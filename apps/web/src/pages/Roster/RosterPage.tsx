import { Mail, Plus } from 'lucide-react';
import type { ReactNode } from 'react';

import { DialogButton } from '@/components/molecules';
import { InviteAllDialog } from '@/components/organisms';
import { Page, QueryView } from '@/components/templates';
import { useSession } from '@/context/SessionContext';
import { useMembers } from '@/hooks/members/useMembers';
import { needsInvitation } from '@/utils/needsInvitation';
import { countOf } from '@rigseat/domain';

import { MemberDialog } from './MemberDialog';
import { RosterList } from './RosterList';

export function RosterPage(): ReactNode {
  const { isAdmin } = useSession();
  const members = useMembers();
  const uninvited = members.data?.filter(needsInvitation).length ?? 0;

  const actions = (
    <>
      {uninvited > 0 && (
        <DialogButton
          dialog={(close) => <InviteAllDialog onClose={close} />}
          icon={Mail}
          variant="light"
        >
          Invite {countOf(uninvited, 'member')}
        </DialogButton>
      )}
      <DialogButton dialog={(close) => <MemberDialog onClose={close} />} icon={Plus}>
        Add member
      </DialogButton>
    </>
  );

  return (
    <Page
      actions={isAdmin && actions}
      description="Who is in the department, and what they can ride as."
      title="Roster"
    >
      <QueryView query={members}>{(roster) => <RosterList members={roster} />}</QueryView>
    </Page>
  );
}
