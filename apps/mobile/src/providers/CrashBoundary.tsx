import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useRecordError } from '@/hooks/useRecordError';
import { CrashScreen } from '@/screens/Crash/Crash';

type Props = { children: ReactNode };

export function CrashBoundary({ children }: Props): ReactNode {
  const recordError = useRecordError();

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={recordError}>
      {children}
    </ErrorBoundary>
  );
}
