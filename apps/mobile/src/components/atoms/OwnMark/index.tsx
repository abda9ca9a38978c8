import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { Icon } from '../Icon';

export function OwnMark(): ReactNode {
  return <Icon filled icon={Star} size={10} tone="accent" />;
}
