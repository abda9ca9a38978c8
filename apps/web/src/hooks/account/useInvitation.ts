import { queryKeys } from '@/data/queryKeys';
import { acceptInvitation, fetchInvitation } from '@/data/services/account';
import type { AcceptInvitationBody, Invitation } from '@rigseat/domain/admin';

import { type Read, useRead } from '../useRead';
import { useWrite, type Write } from '../useWrite';

export function useInvitation(token: string): Read<Invitation> {
  return useRead({
    queryKey: queryKeys.invitation(token),
    read: (api) => fetchInvitation(api, token),
    // Accepting uses the link up, so a second look would call it dead.
    staleTime: 'static',
  });
}

export function useAcceptInvitation(): Write<AcceptInvitationBody> {
  return useWrite({ send: acceptInvitation, refreshes: false });
}
