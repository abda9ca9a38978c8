import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { useReportError } from '@/hooks/useReportError';
import { CrashScreen } from '@/screens/Crash/Crash';

type Props = { children: ReactNode };

export function CrashBoundary({ children }: Props): ReactNode {
  const report = useReportError();

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={report}>
      {children}
    </ErrorBoundary>
  );
}
