import { BadgeCheck, Mail, Pause, Pencil, Play, Trash2 } from 'lucide-react';
import type { ReactNode } from 'react';

import { RowActions } from '@/components/molecules';
import type { Member } from '@rigseat/domain/admin';

import { ActiveDialog } from './ActiveDialog';
import { CertificationsDialog } from './CertificationsDialog';
import { InviteDialog } from './InviteDialog';
import { MemberDialog } from './MemberDialog';
import { RemoveMemberDialog } from './RemoveMemberDialog';

type Props = { member: Member };

export function MemberActions({ member }: Props): ReactNode {
  const { displayName, email, active, invitation, qualifications } = member;
  const canBeInvited = email !== null && invitation !== 'accepted';

  return (
    <RowActions
      actions={[
        {
          label: 'Edit',
          icon: Pencil,
          dialog: (close) => <MemberDialog member={member} onClose={close} />,
        },
        qualifications.length > 0 && {
          label: 'Certifications',
          icon: BadgeCheck,
          dialog: (close) => <CertificationsDialog member={member} onClose={close} />,
        },
        canBeInvited && {
          label: invitation === 'notInvited' ? 'Invite' : 'Invite again',
          icon: Mail,
          dialog: (close) => <InviteDialog member={member} onClose={close} />,
        },
        {
          label: active ? 'Deactivate' : 'Activate',
          icon: active ? Pause : Play,
          dialog: (close) => <ActiveDialog member={member} onClose={close} />,
        },
        {
          label: 'Remove',
          icon: Trash2,
          tone: 'danger',
          dialog: (close) => <RemoveMemberDialog member={member} onClose={close} />,
        },
      ]}
      subject={displayName}
    />
  );
}
