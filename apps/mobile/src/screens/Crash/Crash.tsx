import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/atoms';
import { WelcomeScreen } from '@/components/templates';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <WelcomeScreen subtitle="Your shifts and report drafts are safe." title="Something went wrong">
      <Button label="Back to Rigseat" onPress={() => resetErrorBoundary()} />
    </WelcomeScreen>
  );
}
