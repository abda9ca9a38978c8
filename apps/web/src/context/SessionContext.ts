import { createContext, use } from 'react';

import type { Department, Me, Membership } from '@rigseat/domain';

type Session = { me: Me; membership: Membership; department: Department; isAdmin: boolean };

export const SessionContext = createContext<Session | null>(null);

/** Who is signed in, and the department that they are working in. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a signed-in page');
  return session;
}
