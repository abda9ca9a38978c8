import { type ReactNode, useEffect } from 'react';
import { useBeforeUnload, useBlocker } from 'react-router';

import { confirmDiscard } from '@/utils/confirmDiscard';

/** While it is rendered, leaving the page asks first. */
export function UnsavedGuard(): ReactNode {
  useBeforeUnload((event) => event.preventDefault());

  const blocker = useBlocker(true);
  useEffect(() => {
    if (blocker.state !== 'blocked') return;
    if (confirmDiscard()) blocker.proceed();
    else blocker.reset();
  }, [blocker]);

  return null;
}
