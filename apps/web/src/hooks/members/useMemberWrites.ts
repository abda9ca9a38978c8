import { useState } from 'react';

import { useSession } from '@/context/SessionContext';
import * as members from '@/data/services/members';
import { countOf } from '@rigseat/domain';
import {
  type CertificationsBody,
  type Invited,
  type Member,
  type MemberBody,
  type MemberChanges,
  memberChangesSchema,
} from '@rigseat/domain/admin';

import { useWrite, type Write } from '../useWrite';

/** Sending the rest too could give back a qualification that another admin has just taken away. */
function changesTo(before: MemberBody, after: MemberBody): MemberChanges {
  const fields = memberChangesSchema.keyof().options;
  const changed = fields.filter(
    (field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]),
  );
  return Object.fromEntries(changed.map((field) => [field, after[field]]));
}

/** Without a member it adds one. */
export function useSaveMember(member?: Member): Write<MemberBody, Member> {
  const [before] = useState(member);
  return useWrite({
    send: (api, body: MemberBody) =>
      before
        ? members.changeMember(api, before.id, changesTo(before, body))
        : members.addMember(api, body),
    success: ({ displayName }) => `${displayName} ${before ? 'saved' : 'is on the roster'}`,
  });
}

export function useSetActive(id: string): Write<boolean, Member> {
  return useWrite({
    send: (api, active: boolean) => members.changeMember(api, id, { active }),
    success: ({ displayName, active }) => `${displayName} is ${active ? 'active' : 'inactive'}`,
  });
}

export function useSaveCertifications(id: string): Write<CertificationsBody> {
  return useWrite({
    send: (api, body: CertificationsBody) => members.saveCertifications(api, id, body),
    success: 'Certifications saved',
  });
}

export function useRemoveMember(): Write<string> {
  return useWrite({ send: members.removeMember, success: 'Removed from the roster' });
}

function useInvitedNotice(): (count: number) => string {
  const { department } = useSession();
  const fate = department.enabled ? 'sent' : 'will go when you enable the department';
  return (count) => `${countOf(count, 'invitation')} ${fate}`;
}

export function useInviteMember(): Write<string> {
  const notice = useInvitedNotice();
  return useWrite({ send: members.inviteMember, success: notice(1) });
}

export function useInviteMembers(): Write<string[], Invited> {
  const notice = useInvitedNotice();
  return useWrite({ send: members.inviteMembers, success: ({ invited }) => notice(invited) });
}
