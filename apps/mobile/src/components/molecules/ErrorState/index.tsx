import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from '@/components/atoms';
import { describeError, Unreachable } from '@/data/errors';

import { BlankSlate } from '../BlankSlate';

type Props = { error: Error; onRetry: () => void };

export function ErrorState({ error, onRetry }: Props): ReactNode {
  const isOffline = error instanceof Unreachable;

  return (
    <BlankSlate
      hint={describeError(error)}
      icon={isOffline ? CloudOff : TriangleAlert}
      title={isOffline ? "This isn't saved on your phone" : "This didn't load"}
    >
      <Button label="Try again" onPress={onRetry} variant="outlined" />
    </BlankSlate>
  );
}
