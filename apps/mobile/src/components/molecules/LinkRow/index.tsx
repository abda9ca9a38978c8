import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Icon } from '@/components/atoms';

import { ListRow } from '../ListRow';

type Props = { icon: LucideIcon; title: string; subtitle?: string; onPress: () => void };

/** A row that leads to another screen. */
export function LinkRow({ icon, ...row }: Props): ReactNode {
  return (
    <ListRow
      {...row}
      leading={<Icon icon={icon} tone="accent" />}
      trailing={<Icon icon={ChevronRight} />}
    />
  );
}
