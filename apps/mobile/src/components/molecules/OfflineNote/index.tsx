import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useIsOffline } from '@/hooks/connection/useIsOffline';

import { IconLine } from '../IconLine';

/** A sheet covers the offline banner, so it says for itself why its buttons are grey. */
export function OfflineNote(): ReactNode {
  const isOffline = useIsOffline();
  return isOffline && <IconLine icon={WifiOff} text="Changes need a connection" tone="warning" />;
}
