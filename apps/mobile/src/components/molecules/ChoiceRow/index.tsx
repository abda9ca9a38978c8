import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { Icon } from '@/components/atoms';

import { ListRow } from '../ListRow';

type Props = { title: string; subtitle?: string; isChosen: boolean; onPress: () => void };

/** One of several options, of which one is chosen. */
export function ChoiceRow({ title, subtitle, isChosen, onPress }: Props): ReactNode {
  return (
    <TouchableRipple aria-checked={isChosen} onPress={() => onPress()} role="radio">
      <ListRow
        subtitle={subtitle}
        title={title}
        tone={isChosen ? 'accent' : 'text'}
        trailing={isChosen ? <Icon icon={CircleCheck} tone="accent" /> : <Icon icon={Circle} />}
      />
    </TouchableRipple>
  );
}
