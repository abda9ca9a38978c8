import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactNode } from 'react';

import { Button } from '@/components/atoms';
import { useIsOffline } from '@/hooks/connection/useIsOffline';
import { useNow } from '@/hooks/time/useNow';
import type { OpenSheet } from '@/utils/spots/spotActions';
import type { SpotSummary } from '@rigseat/domain';

type Props = { spot: SpotSummary; onOpen: OpenSheet };

export function RequestHelpButton({ spot, onOpen }: Props): ReactNode {
  const isOffline = useIsOffline();
  const now = useNow();
  if (spot.end <= now) return null;

  return (
    <Button
      accessibilityHint={spot.label}
      disabled={isOffline}
      icon={Megaphone}
      label="Request help"
      onPress={() => onOpen({ name: 'help', spot })}
      variant="outlined"
    />
  );
}
