import { useState } from 'react';

import { useSession } from '@/context/SessionContext';
import { localDate, toInstant } from '@rigseat/domain';

/** The date in the department's zone when the page was opened. */
export function useToday(): string {
  const { department } = useSession();
  const [openedAt] = useState(() => toInstant(Date.now()));
  return localDate(openedAt, department.timezone);
}
